import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@tenlo/domain/durations';
import {
  advanceClock,
  createEnrolledAccount,
  enrollFace,
  giveConsent,
  scriptFaceResult,
  signIn,
  verifyFace,
} from '../../testing/accountFactories.js';
import { assertError } from '../../testing/responses.js';
import { describeContract } from './describeContract.js';

describeContract('face checks', (server) => {
  beforeEach(() => scriptFaceResult(server, 'pass'));

  async function createEmployeeWithFailures(failureCount) {
    const employee = await createEnrolledAccount(server, 'associate');
    await scriptFaceResult(server, 'spoof');
    for (let index = 0; index < failureCount; index += 1) await verifyFace(employee);
    return employee;
  }

  test("counts a passed enrollment as the token's face check", async () => {
    const employee = await createEnrolledAccount(server, 'associate');

    assert.equal((await employee.get('/me')).body.accessStage, 'store_selection');
  });

  test('refuses a second enrollment', async () => {
    const employee = await createEnrolledAccount(server, 'associate');

    assertError(await enrollFace(employee), 409, 'face_already_enrolled');
  });

  test('requires a face check from a second sign-in', async () => {
    const secondSignIn = await signIn(server, await createEnrolledAccount(server, 'associate'));

    assertError(await secondSignIn.get('/stores'), 428, 'face_check_required');
  });

  test('requires a new face check after 12 hours', async () => {
    const employee = await createEnrolledAccount(server, 'associate');

    await advanceClock(server, 12 * HOUR_MS);

    assertError(await employee.get('/stores'), 428, 'face_check_required');
  });

  test('grants nothing for a failed check', async () => {
    const employee = await signIn(server, await createEnrolledAccount(server, 'associate'));
    await scriptFaceResult(server, 'fail');

    await verifyFace(employee);

    assert.equal((await employee.get('/me')).body.accessStage, 'face_check');
  });

  test('reports the reason and the remaining attempts of a failure', async () => {
    const employee = await createEnrolledAccount(server, 'associate');
    await scriptFaceResult(server, 'fail', 'too_dark');

    const { body } = await verifyFace(employee);

    assert.deepEqual(
      [body.result, body.failureReason, body.remainingAttempts],
      ['fail', 'too_dark', 4],
    );
  });

  test('answers the fifth failure with the length of the lockout', async () => {
    const employee = await createEmployeeWithFailures(4);

    const { status, body } = await verifyFace(employee);

    assert.deepEqual([status, body.remainingAttempts, body.retryAfter], [200, 0, 900]);
  });

  test('refuses a genuine face during the lockout', async () => {
    const employee = await createEmployeeWithFailures(5);
    await scriptFaceResult(server, 'pass');
    await advanceClock(server, 14 * MINUTE_MS);

    assertError(await verifyFace(employee), 423, 'face_locked');
  });

  test('restores all attempts when the lockout ends', async () => {
    const employee = await createEmployeeWithFailures(5);
    await advanceClock(server, 15 * MINUTE_MS);

    assert.equal((await verifyFace(employee)).body.remainingAttempts, 4);
  });

  test('keeps the lockout through a revocation', async () => {
    const lockedEmployee = await createEmployeeWithFailures(5);
    await lockedEmployee.delete('/me/face');
    const employee = await signIn(server, lockedEmployee);
    await giveConsent(employee);

    assertError(await enrollFace(employee), 423, 'face_locked');
  });

  test('refuses frames that are not JPEGs', async () => {
    const employee = await createEnrolledAccount(server, 'associate');

    assertError(await verifyFace(employee, ['AAAA', 'AAAA', 'AAAA']), 400, 'invalid_image');
  });
});
