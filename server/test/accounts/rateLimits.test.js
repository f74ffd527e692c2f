import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import {
  advanceClock,
  createAccount,
  generateEmail,
  inviteEmployee,
  requestEmailCode,
} from '@tenlo/dev/testing/accountFactories.js';
import { createHttpClient } from '@tenlo/dev/testing/createHttpClient.js';
import { generateImei } from '@tenlo/dev/testing/deviceFactories.js';
import { assertError, countStatuses, sendConcurrently } from '@tenlo/dev/testing/responses.js';
import { MINUTE_MS } from '@tenlo/domain/durations';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
const client = createHttpClient(server.url);

beforeEach(() => advanceClock(server, 15 * MINUTE_MS));

const verifyCode = (email, code) =>
  client.post('/auth/otp/verify', { email, code, installationId: randomUUID() });
const redeemInvitation = (code, headers) => client.post('/invitations/redeem', { code }, headers);

test('signs in once when one email code is sent concurrently', async () => {
  const { email } = await createAccount(server, 'associate');
  const code = await requestEmailCode(server, { email });

  const responses = await sendConcurrently(4, () => verifyCode(email, code));

  assert.deepEqual(countStatuses(responses), { 200: 1, 401: 3 });
});

test('accepts five code requests per address', async () => {
  const email = generateEmail();

  const responses = await sendConcurrently(8, () => client.post('/auth/otp/request', { email }));

  assert.deepEqual(countStatuses(responses), { 202: 5, 429: 3 });
});

test('checks only five of many concurrent wrong email codes', async () => {
  const email = generateEmail();

  const responses = await sendConcurrently(12, () => verifyCode(email, '000000'));

  assert.deepEqual(countStatuses(responses), { 401: 5, 429: 7 });
});

test('refuses a new, correct email code after five wrong ones', async () => {
  const { email } = await createAccount(server, 'associate');
  await sendConcurrently(5, () => verifyCode(email, '000000'));
  const code = await requestEmailCode(server, { email });

  const response = await verifyCode(email, code);

  assertError(response, 429, 'rate_limited');
  assert.equal(response.headers['retry-after'], String(response.body.retryAfter));
});

test('resets the count of wrong email codes after 15 minutes', async () => {
  const { email } = await createAccount(server, 'associate');
  await sendConcurrently(5, () => verifyCode(email, '000000'));
  await advanceClock(server, 15 * MINUTE_MS);

  const response = await verifyCode(email, await requestEmailCode(server, { email }));

  assert.equal(response.status, 200);
});

test('counts wrong invitation and activation codes together, up to 20', async () => {
  await sendConcurrently(10, () =>
    client.post('/agent/activate', { imei: generateImei(), activationCode: 'AAAAAAAA' }),
  );

  const responses = await sendConcurrently(12, () => redeemInvitation('AAAAAAAA'));

  assert.deepEqual(countStatuses(responses), { 404: 10, 429: 2 });
});

test('does not count correct invitation codes', async () => {
  const { invitationCode } = await inviteEmployee(server, 'associate');

  const responses = await sendConcurrently(25, () => redeemInvitation(invitationCode));

  assert.deepEqual(countStatuses(responses), { 200: 25 });
});

test('ignores X-Forwarded-For when no proxy is trusted', async () => {
  await sendConcurrently(20, () => redeemInvitation('AAAAAAAA'));

  const response = await redeemInvitation('AAAAAAAA', { 'x-forwarded-for': '203.0.113.7' });

  assertError(response, 429, 'rate_limited');
});
