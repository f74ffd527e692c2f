import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

// Bits of the authenticator data's flags (WebAuthn, section 6.1).
const USER_PRESENT_AND_VERIFIED = 0x05;
const HAS_CREDENTIAL_DATA = 0x40;

const hashSha256 = (data) => hash('sha256', data, 'buffer');
const encodeBase64Url = (bytes) => Buffer.from(bytes).toString('base64url');

/** A software authenticator with one ES256 passkey, whose responses claim to come from `origin`. */
export function createAuthenticator(origin) {
  const credentialId = randomBytes(16);
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  function buildClientData(type, { challenge }) {
    return Buffer.from(JSON.stringify({ type, challenge, origin }));
  }

  function buildCredential(response) {
    const id = encodeBase64Url(credentialId);
    return { id, rawId: id, type: 'public-key', clientExtensionResults: {}, response };
  }

  return {
    /** The response to registration options. */
    createCredential(options) {
      const authData = Buffer.concat([
        buildAuthenticatorData(options.rp.id, USER_PRESENT_AND_VERIFIED | HAS_CREDENTIAL_DATA),
        buildCredentialData(credentialId, publicKey),
      ]);
      const attestation = new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData }));
      return buildCredential({
        clientDataJSON: encodeBase64Url(buildClientData('webauthn.create', options)),
        attestationObject: encodeBase64Url(isoCBOR.encode(attestation)),
      });
    },

    /** The response to authentication options. */
    getAssertion(options) {
      const clientData = buildClientData('webauthn.get', options);
      const authenticatorData = buildAuthenticatorData(options.rpId, USER_PRESENT_AND_VERIFIED);
      const signedData = Buffer.concat([authenticatorData, hashSha256(clientData)]);
      return buildCredential({
        clientDataJSON: encodeBase64Url(clientData),
        authenticatorData: encodeBase64Url(authenticatorData),
        signature: encodeBase64Url(sign('sha256', signedData, privateKey)),
      });
    },
  };
}

function buildAuthenticatorData(relyingPartyId, flags) {
  const signatureCount = Buffer.alloc(4);
  return Buffer.concat([hashSha256(relyingPartyId), Buffer.from([flags]), signatureCount]);
}

function buildCredentialData(credentialId, publicKey) {
  const aaguid = Buffer.alloc(16);
  const credentialIdLength = Buffer.from([0, credentialId.length]);
  const { x, y } = publicKey.export({ format: 'jwk' });
  // A COSE key (RFC 9053): type EC2, algorithm ES256, curve P-256, then the two coordinates.
  const coseKey = new Map([
    [1, 2],
    [3, -7],
    [-1, 1],
    [-2, Buffer.from(x, 'base64url')],
    [-3, Buffer.from(y, 'base64url')],
  ]);
  return Buffer.concat([aaguid, credentialIdLength, credentialId, isoCBOR.encode(coseKey)]);
}
