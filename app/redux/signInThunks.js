import { accessReceived, codeRequested, invitationAccepted } from './slices/session';

// In each thunk, `registration` is `{ invitationCode, name }` when the sign-in creates the account.

function startSession(verifyProof, proof, registration) {
  return async (dispatch, getState, { credentialStore }) => {
    const installationId = await credentialStore.getInstallationId();
    const { token, ...access } = await verifyProof({ ...proof, ...registration, installationId });
    await credentialStore.saveToken(token);
    if (registration) dispatch(invitationAccepted(registration.invitationCode));
    dispatch(accessReceived(access));
  };
}

export function requestEmailCode({ email, registration, locale }) {
  return async (dispatch, getState, { authService }) => {
    const invitationCode = registration?.invitationCode;
    await authService.requestEmailCode({ email, invitationCode, locale });
    dispatch(codeRequested({ email, registration }));
  };
}

export function signInWithEmailCode({ email, code, registration }) {
  return (dispatch, getState, { authService }) =>
    dispatch(startSession(authService.verifyEmailCode, { email, code }, registration));
}

/** With a `registration` it creates a passkey; otherwise it uses one that the phone holds. */
export function signInWithPasskey(registration) {
  return async (dispatch, getState, { authService, passkeys }) => {
    const { challengeId, options } = await authService.getPasskeyOptions(registration);
    const credential = registration
      ? await passkeys.createCredential(options)
      : await passkeys.getCredential(options);
    const proof = { challengeId, credential };
    await dispatch(startSession(authService.verifyPasskey, proof, registration));
  };
}
