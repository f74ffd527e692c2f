/** Gives the page a platform authenticator that creates passkeys and signs without a prompt. */
export async function addVirtualAuthenticator(page, { isUserVerified = true } = {}) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified,
    },
  });
}
