import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  advanceClock,
  createAccount,
  giveConsent,
  scriptFaceResult,
  signIn,
} from '@tenlo/dev/testing/accountFactories.js';
import { requireSuccess } from '@tenlo/dev/testing/createHttpClient.js';
import { assertError, sendConcurrently } from '@tenlo/dev/testing/responses.js';
import { MINUTE_MS } from '@tenlo/domain/durations';
import { LIMITS } from '@tenlo/domain/limits';
import sharp from 'sharp';
import { createWorkerPool } from '../../src/face/verifier/createWorkerPool.js';
import { setUpServer } from '../support/setUpServer.js';
import {
  CHALLENGE_FRAMES,
  FACING_FRAME,
  TRUNCATED_FRAME,
  createBlankFrame,
  repeatFrame,
} from './fixtures/sampleFrames.js';

const server = await setUpServer();
await scriptFaceResult(server, 'real');
// On a loaded machine, queued checks can exceed the production timeout.
server.context.config.faceTimeoutMs = 2 * MINUTE_MS;

function postFrames(employee, route, frames) {
  return employee.post(route, { frames: frames.map((frame) => frame.toString('base64')) });
}

const verifyFace = (employee, frames = CHALLENGE_FRAMES) =>
  postFrames(employee, '/face/verify', frames);
const verifyStaticPhoto = (employee) => verifyFace(employee, repeatFrame(FACING_FRAME));

/** An employee with a real template, whose new token has not passed a face check. */
async function signInEnrolledEmployee() {
  const account = await createAccount(server, 'associate');
  await giveConsent(account);
  await requireSuccess(postFrames(account, '/face/enroll', CHALLENGE_FRAMES));
  return signIn(server, { email: account.email });
}

/** Sends the next verification to a pool of one worker with no queue, as the given task. */
function routeToScriptedPool(t, task) {
  const workerUrl = new URL('./fixtures/scriptedWorker.js', import.meta.url);
  const pool = createWorkerPool({ workerUrl, workerCount: 1, maxQueueLength: 0 });
  t.after(() => pool.close());
  t.mock.method(server.context.faceVerifier, 'verify', () => pool.run(task), { times: 1 });
  return pool;
}

async function assertNoAttemptCounted(employee) {
  assert.equal((await verifyFace(employee)).body.remainingAttempts, 5);
}

test('lets the enrolled person continue to store selection', async () => {
  const employee = await signInEnrolledEmployee();

  const { body } = await verifyFace(employee);

  assert.equal(body.result, 'pass');
  assert.equal((await employee.get('/me')).body.accessStage, 'store_selection');
});

test('locks sign-in after a photo is presented five times', async () => {
  const employee = await signInEnrolledEmployee();

  const responses = await sendConcurrently(5, () => verifyStaticPhoto(employee));

  assert.deepEqual(
    responses.map(({ body }) => body.result),
    Array(5).fill('spoof'),
  );
  assertError(await verifyFace(employee), 423, 'face_locked');
});

test('accepts the enrolled person 15 minutes after a photo lockout', async () => {
  const employee = await signInEnrolledEmployee();
  await sendConcurrently(5, () => verifyStaticPhoto(employee));

  await advanceClock(server, 15 * MINUTE_MS);

  assert.equal((await verifyFace(employee)).body.result, 'pass');
});

const REFUSED_FRAMES = [
  ['a PNG', 400, 'invalid_image', () => sharp(FACING_FRAME).png().toBuffer()],
  ['a truncated JPEG', 400, 'invalid_image', () => TRUNCATED_FRAME],
  [
    'too many bytes',
    413,
    'payload_too_large',
    () => Buffer.concat([FACING_FRAME], LIMITS.frameBytes + 1),
  ],
  [
    'too many pixels',
    413,
    'payload_too_large',
    () => createBlankFrame(Math.sqrt(LIMITS.imagePixels) + 1),
  ],
];

for (const [title, status, reason, createFrame] of REFUSED_FRAMES) {
  test(`answers ${status} to ${title} and counts no attempt`, async () => {
    const employee = await signInEnrolledEmployee();

    const response = await verifyFace(employee, CHALLENGE_FRAMES.with(2, await createFrame()));

    assertError(response, status, reason);
    await assertNoAttemptCounted(employee);
  });
}

test('answers 503 to a crashed worker and counts no attempt', async (t) => {
  const employee = await signInEnrolledEmployee();
  routeToScriptedPool(t, 'exit');

  const response = await verifyFace(employee);

  assertError(response, 503, 'service_unavailable');
  await assertNoAttemptCounted(employee);
});

test('answers 503 to a full queue and counts no attempt', async (t) => {
  const employee = await signInEnrolledEmployee();
  const pool = routeToScriptedPool(t, 'queued');
  // This task occupies the worker until the pool closes, which rejects it.
  pool.run('hang').catch(() => {});

  const response = await verifyFace(employee);

  assertError(response, 503, 'service_unavailable');
  await assertNoAttemptCounted(employee);
});
