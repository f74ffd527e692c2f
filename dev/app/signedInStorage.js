export const SECURE_STORE_PREFIX = 'secureStore:';

/** What the app has stored after a sign-in, so that a test can start there. */
export function createSignedInStorage({ token, installationId, access }) {
  const { storeSession } = access;
  const store = storeSession && { id: storeSession.storeId, name: storeSession.storeName };
  const session = { access: JSON.stringify(access), store: JSON.stringify(store) };

  return {
    secureItems: { token, installationId },
    keyValueItems: { 'tenlo:session': JSON.stringify(session) },
  };
}
