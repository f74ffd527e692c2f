export function createAccountService(http) {
  return {
    getAccess: () => http.get('/me'),
    updatePreferences: (preferences) => http.patch('/me', preferences),
    recordConsent: (consent) => http.post('/consents', consent),
    revokeFaceConsent: () => http.delete('/me/face'),
    requestDeletion: () => http.post('/me/deletion'),
  };
}
