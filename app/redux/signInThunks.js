import { accessReceived } from './slices/session';

function startSession({ token, ...access }) {
  return async (dispatch, getState, { credentialStore }) => {
    await credentialStore.saveToken(token);
    dispatch(accessReceived(access));
  };
}

export function signInWithEmailCode(body) {
  return async (dispatch, getState, { authService, credentialStore }) => {
    const installationId = await credentialStore.getInstallationId();
    await dispatch(startSession(await authService.verifyEmailCode({ ...body, installationId })));
  };
}

/** With a `registration` it creates a passkey; otherwise it uses one that the phone holds. */
export function signInWithPasskey(registration) {
  return async (dispatch, getState, { authService, credentialStore, passkeys }) => {
    const { challengeId, options } = await authService.getPasskeyOptions(registration);
    const credential = registration
      ? await passkeys.createCredential(options)
      : await passkeys.getCredential(options);
    const installationId = await credentialStore.getInstallationId();
    const body = { challengeId, credential, installationId, ...registration };
    await dispatch(startSession(await authService.verifyPasskey(body)));
  };
}
