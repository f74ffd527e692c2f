import { createBackOfficeClient, readSetupToken } from '@tenlo/dev/testing/backOfficeFactories.js';
import { createAuthenticator } from '@tenlo/dev/testing/createAuthenticator.js';
import { requireSuccess } from '@tenlo/dev/testing/createHttpClient.js';

export async function requestSetupToken(administrator, { user }) {
  const { url } = await requireSuccess(administrator.post(`/employees/${user.id}/setup-link`));
  return readSetupToken(url);
}

/** The body of `POST /setup`. */
export async function buildRegistration(
  server,
  token,
  authenticator = createAuthenticator(server.url),
) {
  const { challengeId, options } = await requireSuccess(
    createBackOfficeClient(server).post('/setup/options', { token }),
  );
  return { token, challengeId, credential: authenticator.createCredential(options) };
}

export async function completeSetup(server, token, authenticator) {
  return createBackOfficeClient(server).post(
    '/setup',
    await buildRegistration(server, token, authenticator),
  );
}

/** Returns the authenticator that holds the administrator's new back-office passkey. */
export async function addBackOfficePasskey(server, administrator) {
  const authenticator = createAuthenticator(server.url);
  const token = await requestSetupToken(administrator, administrator);
  await requireSuccess(completeSetup(server, token, authenticator));
  return authenticator;
}

/** Returns the employee's new app `passkey` and the `authenticator` that holds it. */
export async function addAppPasskey(server, employee) {
  const authenticator = createAuthenticator(server.url);
  const { challengeId, options } = await requireSuccess(employee.post('/me/passkeys/options'));
  const credential = authenticator.createCredential(options);
  const passkey = await requireSuccess(employee.post('/me/passkeys', { challengeId, credential }));
  return { authenticator, passkey };
}
