import { ApiError } from '@tenlo/domain/errors';

const REASONS_BY_EXCEPTION = {
  NotAllowedError: 'passkey_cancelled',
  NotSupportedError: 'passkey_unsupported',
  InvalidStateError: 'passkey_exists',
};

async function serializeCredential(credentialPromise) {
  try {
    return (await credentialPromise).toJSON();
  } catch (error) {
    throw new ApiError(REASONS_BY_EXCEPTION[error.name] ?? 'passkey_invalid', error.message);
  }
}

export const browserPasskeys = {
  isSupported: () => Boolean(globalThis.PublicKeyCredential?.parseCreationOptionsFromJSON),

  createCredential(options) {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(options);
    return serializeCredential(navigator.credentials.create({ publicKey }));
  },

  getCredential(options) {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(options);
    return serializeCredential(navigator.credentials.get({ publicKey }));
  },
};
