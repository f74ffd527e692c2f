const TOKEN_KEY = 'token';
const INSTALLATION_ID_KEY = 'installationId';

/** Keeps the bearer token and the installation id in secure store, and the token in memory too. */
export function createCredentialStore({ secureStore, createId }) {
  let token = null;

  // A value restored from an Android backup cannot be decrypted, which equals having none.
  const readItem = (key) => secureStore.getItem(key).catch(() => null);

  return {
    getToken: () => token,

    async loadToken() {
      token = await readItem(TOKEN_KEY);
      return token;
    },

    async saveToken(value) {
      await secureStore.setItem(TOKEN_KEY, value);
      token = value;
    },

    /** A token that cannot be deleted is never used again: a launch also needs its Access. */
    async clearToken() {
      token = null;
      await secureStore.deleteItem(TOKEN_KEY).catch(() => {});
    },

    async getInstallationId() {
      const storedId = await readItem(INSTALLATION_ID_KEY);
      if (storedId) return storedId;
      const installationId = createId();
      await secureStore.setItem(INSTALLATION_ID_KEY, installationId);
      return installationId;
    },
  };
}
