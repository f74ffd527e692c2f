import { ApiError } from '@tenlo/domain/errors';
import { Passkey } from 'react-native-passkey';

const REASONS_BY_NATIVE_ERROR = {
  UserCancelled: 'passkey_cancelled',
  Interrupted: 'passkey_cancelled',
  NoCredentials: 'passkey_missing',
  TimedOut: 'passkey_cancelled',
  NotSupported: 'passkey_unsupported',
  NoCreateOption: 'passkey_unsupported',
  CredentialAlreadyExists: 'passkey_exists',
};

function throwPasskeyError({ error, message }) {
  throw new ApiError(REASONS_BY_NATIVE_ERROR[error] ?? 'passkey_invalid', `${error}: ${message}`);
}

/**
 * Options and credentials are in WebAuthn's JSON form. The `PlatformKey` calls keep iOS from
 * offering a hardware security key as well.
 */
export const passkeys = {
  isSupported: () => Passkey.isSupported(),
  createCredential: (options) => Passkey.createPlatformKey(options).catch(throwPasskeyError),
  getCredential: (options) => Passkey.getPlatformKey(options).catch(throwPasskeyError),
};
