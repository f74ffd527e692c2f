// The WebAuthn ceremonies. `audience` is `app` or `back_office`: a challenge or a passkey of one
// audience is unknown to the other.
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import { LIFETIMES_MS, getExpiry } from '@tenlo/domain/durations';
import { ApiError } from '@tenlo/domain/errors';
import { recordAuditEvent } from '../audit/auditService.js';
import {
  deleteChallenge,
  findPasskey,
  insertChallenge,
  insertPasskey,
  updatePasskeyUsage,
} from './passkeyQueries.js';

// COSE identifiers of ES256, EdDSA and RS256.
const ALGORITHM_IDS = [-7, -8, -257];

/** An authenticator keeps one passkey per `userHandle`, so each audience needs its own handle. */
export async function createRegistrationOptions(context, audience, account) {
  const { userHandle, email, name, existingPasskeys = [] } = account;
  const options = await generateRegistrationOptions({
    rpName: 'Tenlo',
    rpID: context.config.relyingPartyId,
    userID: Buffer.from(userHandle),
    userName: email,
    userDisplayName: name ?? email,
    excludeCredentials: existingPasskeys.map(({ credentialId }) => ({ id: credentialId })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    supportedAlgorithmIDs: ALGORITHM_IDS,
  });
  return saveChallenge(context, { audience, userHandle, options });
}

export async function createAuthenticationOptions(context, audience) {
  const options = await generateAuthenticationOptions({
    rpID: context.config.relyingPartyId,
    userVerification: 'required',
  });
  return saveChallenge(context, { audience, userHandle: null, options });
}

/** Returns the verified passkey, for `savePasskey`. */
export async function verifyRegistration(
  context,
  audience,
  { challengeId, credential, userHandle },
) {
  const expectations = await consumeChallenge(context, { challengeId, audience, userHandle });
  const { registrationInfo } = await requireVerified(
    verifyRegistrationResponse({
      ...expectations,
      response: credential,
      supportedAlgorithmIDs: ALGORITHM_IDS,
    }),
  );
  const { id, publicKey, counter } = registrationInfo.credential;
  return { audience, credentialId: id, publicKey: Buffer.from(publicKey), signatureCount: counter };
}

export async function savePasskey(transaction, owner, verifiedPasskey, now) {
  const passkey = await insertPasskey(transaction, owner.userId, verifiedPasskey, now);
  if (!passkey) throw new ApiError('passkey_invalid', 'credential.id is already registered');
  await recordAuditEvent(transaction, owner, {
    action: 'passkey.added',
    targetId: owner.userId,
    details: { audience: verifiedPasskey.audience },
    at: now,
  });
  return passkey;
}

/** Returns `{ id, companyId }` of the user who owns the passkey. */
export async function verifyAuthentication(context, audience, { challengeId, credential }) {
  const { database, clock } = context;
  const expectations = await consumeChallenge(context, { challengeId, audience, userHandle: null });
  const passkey = await findPasskey(database, audience, credential.id);
  if (!passkey) throw new ApiError('passkey_invalid', 'credential.id is not registered');

  const { authenticationInfo } = await requireVerified(
    verifyAuthenticationResponse({
      ...expectations,
      response: credential,
      credential: {
        id: credential.id,
        publicKey: passkey.publicKey,
        counter: passkey.signatureCount,
      },
    }),
  );
  await updatePasskeyUsage(database, passkey.id, authenticationInfo.newCounter, clock.now());
  return { id: passkey.userId, companyId: passkey.companyId };
}

async function saveChallenge({ database, clock }, { audience, userHandle, options }) {
  const { id } = await insertChallenge(database, {
    audience,
    userHandle,
    challenge: options.challenge,
    expiresAt: getExpiry(clock.now(), LIFETIMES_MS.passkeyChallenge),
  });
  return { challengeId: id, options };
}

/** Runs outside a transaction, so a challenge is spent even when its response is invalid. */
async function consumeChallenge({ database, clock, config }, key) {
  const row = await deleteChallenge(database, key, clock.now());
  if (!row) throw new ApiError('passkey_invalid', 'challengeId is unknown, used or expired');
  return {
    expectedChallenge: row.challenge,
    expectedOrigin: config.passkeyOrigins[key.audience],
    expectedRPID: config.relyingPartyId,
  };
}

async function requireVerified(pendingVerification) {
  const verification = await pendingVerification.catch((error) => {
    throw new ApiError('passkey_invalid', `credential is invalid: ${error.message}`);
  });
  if (!verification.verified) {
    throw new ApiError('passkey_invalid', 'credential has a wrong signature');
  }
  return verification;
}
