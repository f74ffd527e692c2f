export function createAccountService(http) {
  return {
    getAccess: () => http.get('/me'),
    updatePreferences: (preferences) => http.patch('/me', preferences),
    recordConsent: (consent) => http.post('/consents', consent),
    revokeFaceConsent: () => http.delete('/me/face'),
    requestDeletion: () => http.post('/me/deletion'),
    listPasskeys: async () => (await http.get('/me/passkeys')).passkeys,
    getPasskeyOptions: () => http.post('/me/passkeys/options'),
    addPasskey: (body) => http.post('/me/passkeys', body),
    removePasskey: (passkeyId) => http.delete(`/me/passkeys/${passkeyId}`),
  };
}
