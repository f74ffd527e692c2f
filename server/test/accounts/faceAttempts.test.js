import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { startDevServer } from '@tenlo/dev/server/startDevServer.js';
import { SCRIPTED_TEMPLATE } from '@tenlo/dev/standIns/createFakeFaceVerifier.js';
import {
  createConsentedAccount,
  createEnrolledAccount,
  enrollFace,
  scriptFaceResult,
  signIn,
  verifyFace,
} from '@tenlo/dev/testing/accountFactories.js';
import { createHttpClient } from '@tenlo/dev/testing/createHttpClient.js';
import { assertError, countStatuses, sendConcurrently } from '@tenlo/dev/testing/responses.js';
import { ApiError } from '@tenlo/domain/errors';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
const { config, faceVerifier } = server.context;

beforeEach(() => scriptFaceResult(server, 'pass'));

test('runs only five of 20 concurrent failing checks', async () => {
  const employee = await createEnrolledAccount(server, 'associate');
  await scriptFaceResult(server, 'spoof');

  const responses = await sendConcurrently(20, () => verifyFace(employee));

  assert.deepEqual(countStatuses(responses), { 200: 5, 423: 15 });
});

test("applies the lockout to the user's other tokens", async () => {
  const employee = await createEnrolledAccount(server, 'associate');
  await scriptFaceResult(server, 'fail');
  await sendConcurrently(5, () => verifyFace(employee));

  const otherSignIn = await signIn(server, { email: employee.email });

  assertError(await verifyFace(otherSignIn), 423, 'face_locked');
});

test('keeps the lockout on a newly started server', async (t) => {
  const employee = await createEnrolledAccount(server, 'associate');
  await scriptFaceResult(server, 'fail');
  await sendConcurrently(5, () => verifyFace(employee));

  const { databaseUrl, photoDirectory } = server;
  const newServer = await startDevServer({ databaseUrl, photoDirectory });
  t.after(() => newServer.close());

  assertError(await verifyFace(createHttpClient(newServer.url, employee)), 423, 'face_locked');
});

test('counts no attempt when the verifier is unavailable', async (t) => {
  const employee = await createEnrolledAccount(server, 'associate');
  const queueError = new ApiError('service_unavailable', 'The queue is full');
  t.mock.method(faceVerifier, 'verify', () => Promise.reject(queueError), { times: 5 });

  const responses = await sendConcurrently(5, () => verifyFace(employee));

  assert.deepEqual(countStatuses(responses), { 503: 5 });
  assert.equal((await verifyFace(employee)).body.remainingAttempts, 5);
});

test('counts no attempt when inference times out', async (t) => {
  const employee = await createEnrolledAccount(server, 'associate');
  const { faceTimeoutMs } = config;
  t.after(() => Object.assign(config, { faceTimeoutMs }));
  config.faceTimeoutMs = 20;
  t.mock.method(faceVerifier, 'verify', () => new Promise(() => {}), { times: 5 });

  const responses = await sendConcurrently(5, () => verifyFace(employee));

  assert.deepEqual(countStatuses(responses), { 503: 5 });
  assert.equal((await verifyFace(employee)).body.remainingAttempts, 5);
});

test('accepts one of several concurrent enrollments', async () => {
  const employee = await createConsentedAccount(server, 'associate');

  const responses = await sendConcurrently(3, () => enrollFace(employee));

  assert.deepEqual(countStatuses(responses), { 200: 1, 409: 2 });
});

test('stores no template when consent is revoked during inference', async (t) => {
  const employee = await createConsentedAccount(server, 'associate');
  t.mock.method(faceVerifier, 'enroll', async () => {
    await employee.delete('/me/face');
    return { result: 'pass', score: 1, template: SCRIPTED_TEMPLATE };
  });

  assertError(await enrollFace(employee), 401, 'unauthenticated');
  assert.equal((await signIn(server, employee)).user.faceTemplateRef, null);
});

test('gives the verifier the template that enrollment returned', async (t) => {
  const employee = await createEnrolledAccount(server, 'associate');
  const verifySpy = t.mock.method(faceVerifier, 'verify');

  await verifyFace(employee);

  assert.deepEqual(verifySpy.mock.calls[0].arguments[1], SCRIPTED_TEMPLATE);
});
