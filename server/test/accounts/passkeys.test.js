import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  advanceClock,
  createAccount,
  createEnrolledAccount,
  inviteEmployee,
  readEmails,
} from '@tenlo/dev/testing/accountFactories.js';
import { createAuthenticator } from '@tenlo/dev/testing/createAuthenticator.js';
import { createHttpClient, requireSuccess } from '@tenlo/dev/testing/createHttpClient.js';
import { assertError } from '@tenlo/dev/testing/responses.js';
import { MINUTE_MS } from '@tenlo/domain/durations';
import { addAppPasskey } from '../support/passkeyFactories.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
const client = createHttpClient(server.url);

const submitPasskey = (body) =>
  client.post('/auth/passkey', { installationId: randomUUID(), ...body });

async function buildSignUp(authenticator, { invitationCode }) {
  const { challengeId, options } = await requireSuccess(
    client.post('/auth/passkey/options', { invitationCode }),
  );
  return {
    challengeId,
    credential: authenticator.createCredential(options),
    invitationCode,
    name: 'Ana',
  };
}

async function buildSignIn(authenticator) {
  const { challengeId, options } = await requireSuccess(client.post('/auth/passkey/options', {}));
  return { challengeId, credential: authenticator.getAssertion(options) };
}

async function createEmployeeWithPasskey() {
  const employee = await createEnrolledAccount(server, 'associate', { locale: 'en' });
  return { employee, ...(await addAppPasskey(server, employee)) };
}

test('signs in with the passkey that created the account', async () => {
  const invitation = await inviteEmployee(server, 'supervisor');
  const authenticator = createAuthenticator(server.url);
  await requireSuccess(submitPasskey(await buildSignUp(authenticator, invitation)));

  const response = await submitPasskey(await buildSignIn(authenticator));

  assert.equal(response.body.user.email, invitation.email);
});

test('signs in with a passkey that was added later', async () => {
  const { employee, authenticator } = await createEmployeeWithPasskey();

  const response = await submitPasskey(await buildSignIn(authenticator));

  assert.deepEqual(
    [response.body.user.id, response.body.accessStage],
    [employee.user.id, 'face_check'],
  );
});

test('emails the user when a passkey is added', async () => {
  const { employee } = await createEmployeeWithPasskey();

  const [{ subject }] = await readEmails(server, employee.email);

  assert.equal(subject, 'A passkey was added to your Tenlo account');
});

test('refuses a replayed sign-in', async () => {
  const { authenticator } = await createEmployeeWithPasskey();
  const signIn = await buildSignIn(authenticator);
  await requireSuccess(submitPasskey(signIn));

  assertError(await submitPasskey(signIn), 401, 'passkey_invalid');
});

test('refuses a challenge after 5 minutes', async () => {
  const { authenticator } = await createEmployeeWithPasskey();
  const signIn = await buildSignIn(authenticator);
  await advanceClock(server, 5 * MINUTE_MS);

  assertError(await submitPasskey(signIn), 401, 'passkey_invalid');
});

test('refuses a signature from another key', async () => {
  const { authenticator } = await createEmployeeWithPasskey();
  const { id, rawId } = (await buildSignIn(authenticator)).credential;
  const { challengeId, credential } = await buildSignIn(createAuthenticator(server.url));

  assertError(
    await submitPasskey({ challengeId, credential: { ...credential, id, rawId } }),
    401,
    'passkey_invalid',
  );
});

test('refuses a passkey created on another origin', async () => {
  const invitation = await inviteEmployee(server, 'associate');
  const signUp = await buildSignUp(createAuthenticator('https://other.example'), invitation);

  assertError(await submitPasskey(signUp), 401, 'passkey_invalid');
});

test('refuses a registration challenge of another invitation', async () => {
  const signUp = await buildSignUp(
    createAuthenticator(server.url),
    await inviteEmployee(server, 'associate'),
  );
  const { invitationCode } = await inviteEmployee(server, 'admin');

  assertError(await submitPasskey({ ...signUp, invitationCode }), 401, 'passkey_invalid');
});

test('gives an existing account no passkey through an invitation', async () => {
  const invitation = await inviteEmployee(server, 'admin', { companyIndex: 1 });
  const authenticator = createAuthenticator(server.url);
  const signUp = await buildSignUp(authenticator, invitation);
  await createAccount(server, 'associate', { email: invitation.email });

  assertError(await submitPasskey(signUp), 409, 'email_in_use');
  assertError(await submitPasskey(await buildSignIn(authenticator)), 401, 'passkey_invalid');
});

test('refuses a removed passkey', async () => {
  const { employee, authenticator, passkey } = await createEmployeeWithPasskey();

  await requireSuccess(employee.delete(`/me/passkeys/${passkey.id}`));

  assertError(await submitPasskey(await buildSignIn(authenticator)), 401, 'passkey_invalid');
});

test("refuses to remove another user's passkey", async () => {
  const { passkey } = await createEmployeeWithPasskey();
  const otherEmployee = await createEnrolledAccount(server, 'admin');

  assertError(await otherEmployee.delete(`/me/passkeys/${passkey.id}`), 404, 'not_found');
});
