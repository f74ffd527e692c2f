export function createAuthService(http) {
  return {
    redeemInvitation: (code) => http.post('/invitations/redeem', { code }),
    requestEmailCode: (body) => http.post('/auth/otp/request', body),
    verifyEmailCode: (body) => http.post('/auth/otp/verify', body),
    getPasskeyOptions: (body) => http.post('/auth/passkey/options', body),
    verifyPasskey: (body) => http.post('/auth/passkey', body),
    deleteSession: () => http.delete('/auth/session'),
  };
}
