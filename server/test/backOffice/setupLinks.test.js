import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  advanceClock,
  createAccount,
  readEmails,
  signInAs,
} from '@tenlo/dev/testing/accountFactories.js';
import {
  adoptSession,
  createBackOfficeClient,
  createSetupLink,
  signInAdministrator,
} from '@tenlo/dev/testing/backOfficeFactories.js';
import { createAuthenticator } from '@tenlo/dev/testing/createAuthenticator.js';
import { requireSuccess } from '@tenlo/dev/testing/createHttpClient.js';
import { assertError, countStatuses, sendConcurrently } from '@tenlo/dev/testing/responses.js';
import { DAY_MS } from '@tenlo/domain/durations';
import { readBody, updateEmployee } from '../support/backOfficeRequests.js';
import {
  buildRegistration,
  completeSetup,
  requestSetupToken,
} from '../support/passkeyFactories.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();

const anonymousClient = createBackOfficeClient(server);

test('describes the owner of a setup link without consuming it', async () => {
  const { token, email } = await createSetupLink(server);
  await anonymousClient.post('/setup/lookup', { token });

  const { body } = await anonymousClient.post('/setup/lookup', { token });

  assert.deepEqual(body, { companyName: 'Móvil Norte', name: 'Ana Ruiz', email, locale: 'es' });
});

test('signs the administrator in after the passkey is registered', async () => {
  const { token, email } = await createSetupLink(server);

  const administrator = await adoptSession(server, completeSetup(server, token));

  assert.equal((await readBody(administrator, '/session')).user.email, email);
});

test('accepts one of several concurrent uses of a link', async () => {
  const { token } = await createSetupLink(server);
  const registrations = await sendConcurrently(4, () => buildRegistration(server, token));

  const responses = await Promise.all(
    registrations.map((body) => anonymousClient.post('/setup', body)),
  );

  assert.deepEqual(countStatuses(responses), { 200: 1, 410: 3 });
});

test('keeps the link after a registration from another origin fails', async () => {
  const { token } = await createSetupLink(server);

  const response = await completeSetup(server, token, createAuthenticator('https://example.com'));

  assertError(response, 401, 'passkey_invalid');
  assert.equal((await anonymousClient.post('/setup/lookup', { token })).status, 200);
});

test('refuses a link after 24 hours', async () => {
  const { token } = await createSetupLink(server);

  await advanceClock(server, DAY_MS);

  assertError(await anonymousClient.post('/setup/options', { token }), 410, 'setup_link_invalid');
});

test('replaces a link with a newer one', async () => {
  const administrator = await signInAdministrator(server);
  const token = await requestSetupToken(administrator, administrator);

  await requestSetupToken(administrator, administrator);

  assertError(await anonymousClient.post('/setup/lookup', { token }), 410, 'setup_link_invalid');
});

test('does not restore the link of an administrator who is disabled and enabled again', async () => {
  const administrator = await signInAdministrator(server);
  const owner = await signInAdministrator(server);
  const token = await requestSetupToken(administrator, owner);
  await requireSuccess(updateEmployee(administrator, owner, { status: 'disabled' }));

  await requireSuccess(updateEmployee(administrator, owner, { status: 'active' }));

  assertError(await anonymousClient.post('/setup/lookup', { token }), 410, 'setup_link_invalid');
});

test('ends a link when the administrator who created it is disabled', async () => {
  const creator = await signInAdministrator(server);
  const owner = await signInAdministrator(server);
  const token = await requestSetupToken(creator, owner);

  await requireSuccess(updateEmployee(owner, creator, { status: 'disabled' }));

  assertError(await anonymousClient.post('/setup/lookup', { token }), 410, 'setup_link_invalid');
});

test('emails the owner of a link when its passkey is registered', async () => {
  const { token, email } = await createSetupLink(server, { companyIndex: 1 });

  await requireSuccess(completeSetup(server, token));

  const [{ subject }] = await readEmails(server, email);
  assert.equal(subject, 'A passkey was added for the Tenlo back office');
});

test('creates no link for a supervisor', async () => {
  const administrator = await signInAdministrator(server);
  const { user } = await createAccount(server, 'supervisor');

  const response = await administrator.post(`/employees/${user.id}/setup-link`);

  assertError(response, 422, 'invalid_transition');
});

test("uses a user handle that differs from the app passkey's", async () => {
  const employee = await signInAs(server, 'admin');
  const token = await requestSetupToken(await signInAdministrator(server), employee);
  const appCeremony = await requireSuccess(employee.post('/me/passkeys/options'));

  const { options } = await requireSuccess(anonymousClient.post('/setup/options', { token }));

  assert.notEqual(options.user.id, appCeremony.options.user.id);
});
