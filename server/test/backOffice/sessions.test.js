import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { advanceClock, signInAs } from '@tenlo/dev/testing/accountFactories.js';
import {
  createBackOfficeClient,
  findRole,
  signInAdministrator,
  signInToNewCompany,
} from '@tenlo/dev/testing/backOfficeFactories.js';
import { createHttpClient, requireSuccess } from '@tenlo/dev/testing/createHttpClient.js';
import { assertError } from '@tenlo/dev/testing/responses.js';
import { HOUR_MS } from '@tenlo/domain/durations';
import { readBody, updateEmployee } from '../support/backOfficeRequests.js';
import { STORE_FIELDS } from '../support/companyFactories.js';
import { addAppPasskey, addBackOfficePasskey } from '../support/passkeyFactories.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();

const anonymousClient = createBackOfficeClient(server);

async function signInWithPasskey(authenticator) {
  const { challengeId, options } = await requireSuccess(anonymousClient.post('/session/options'));
  return anonymousClient.post('/session', {
    challengeId,
    credential: authenticator.getAssertion(options),
  });
}

async function removePasskey(administrator, { user }) {
  const { backOfficePasskeys } = await readBody(administrator, `/employees/${user.id}`);
  await requireSuccess(
    administrator.delete(`/employees/${user.id}/passkeys/${backOfficePasskeys[0].id}`),
  );
}

test('signs in with a back-office passkey and sets an HttpOnly, SameSite cookie', async () => {
  const administrator = await signInAdministrator(server);
  const authenticator = await addBackOfficePasskey(server, administrator);

  const { body, headers } = await signInWithPasskey(authenticator);

  assert.equal(body.user.id, administrator.user.id);
  assert.match(headers['set-cookie'][0], /; Path=\/admin; HttpOnly; SameSite=Strict$/);
});

test('marks the cookie Secure when the public address is https', async (t) => {
  const authenticator = await addBackOfficePasskey(server, await signInAdministrator(server));
  const { config } = server.context;
  config.publicUrl = 'https://localhost';
  t.after(() => (config.publicUrl = server.url));

  const { headers } = await signInWithPasskey(authenticator);

  assert.match(headers['set-cookie'][0], /; Secure/);
});

test("refuses an administrator's app passkey", async () => {
  const employee = await signInAs(server, 'admin');
  const { authenticator } = await addAppPasskey(server, employee);

  assertError(await signInWithPasskey(authenticator), 401, 'passkey_invalid');
});

test('refuses a back-office passkey in the app', async () => {
  const authenticator = await addBackOfficePasskey(server, await signInAdministrator(server));
  const app = createHttpClient(server.url);
  const { challengeId, options } = await requireSuccess(app.post('/auth/passkey/options'));
  const credential = authenticator.getAssertion(options);

  const response = await app.post('/auth/passkey', {
    challengeId,
    credential,
    installationId: randomUUID(),
  });

  assertError(response, 401, 'passkey_invalid');
});

test('refuses the passkey of a disabled administrator', async () => {
  const owner = await signInAdministrator(server);
  const authenticator = await addBackOfficePasskey(server, owner);

  await updateEmployee(await signInAdministrator(server), owner, { status: 'disabled' });

  assertError(await signInWithPasskey(authenticator), 403, 'account_disabled');
});

test('ends the session of a demoted administrator', async () => {
  const owner = await signInAdministrator(server);
  const { id: roleId } = await findRole(owner, 'supervisor');

  await updateEmployee(await signInAdministrator(server), owner, { roleId });

  assertError(await owner.get('/session'), 401, 'unauthenticated');
});

test('refuses the passkey of a demoted administrator', async () => {
  const owner = await signInAdministrator(server);
  const authenticator = await addBackOfficePasskey(server, owner);
  const { id: roleId } = await findRole(owner, 'supervisor');

  await updateEmployee(await signInAdministrator(server), owner, { roleId });

  assertError(await signInWithPasskey(authenticator), 403, 'permission_denied');
});

test("ends the sessions of a removed passkey's owner", async () => {
  const owner = await signInAdministrator(server);
  await addBackOfficePasskey(server, owner);
  const administrator = await signInAdministrator(server);
  await addBackOfficePasskey(server, administrator);

  await removePasskey(administrator, owner);

  assertError(await owner.get('/session'), 401, 'unauthenticated');
});

test('refuses a removed passkey', async () => {
  const owner = await signInAdministrator(server);
  const authenticator = await addBackOfficePasskey(server, owner);
  const administrator = await signInAdministrator(server);
  await addBackOfficePasskey(server, administrator);

  await removePasskey(administrator, owner);

  assertError(await signInWithPasskey(authenticator), 401, 'passkey_invalid');
});

test('keeps the session in which an administrator removes one of their own passkeys', async () => {
  const administrator = await signInAdministrator(server);
  await addBackOfficePasskey(server, administrator);
  await addBackOfficePasskey(server, administrator);

  await removePasskey(administrator, administrator);

  assert.equal((await administrator.get('/session')).status, 200);
});

test('ends the session on sign-out', async () => {
  const administrator = await signInAdministrator(server);

  await administrator.delete('/session');

  assertError(await administrator.get('/session'), 401, 'unauthenticated');
});

test('ends the session after 12 hours', async () => {
  const administrator = await signInAdministrator(server);

  await advanceClock(server, 12 * HOUR_MS);

  assertError(await administrator.get('/session'), 401, 'unauthenticated');
});

for (const origin of ['https://example.com', 'http://localhost:1', 'null']) {
  test(`refuses a request whose Origin is ${origin}`, async () => {
    const administrator = await signInToNewCompany(server);

    const response = await administrator.post('/stores', STORE_FIELDS, { origin });

    assertError(response, 403, 'permission_denied');
  });
}

test('accepts a request from its own Origin', async () => {
  const administrator = await signInToNewCompany(server);

  const response = await administrator.post('/stores', STORE_FIELDS, { origin: server.url });

  assert.equal(response.status, 201);
});
