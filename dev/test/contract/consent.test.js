import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@tenlo/domain/durations';
import {
  advanceClock,
  createAccount,
  createEnrolledAccount,
  enrollFace,
  giveConsent,
  signIn,
} from '../../testing/accountFactories.js';
import { assertError } from '../../testing/responses.js';
import { describeContract } from './describeContract.js';

const declineFaceUse = (employee) =>
  employee.post('/consents', { dataConsent: true, faceConsent: false });

describeContract('consent, profile and deletion', (server) => {
  async function signInAndConsent({ email, installationId }) {
    const employee = await signIn(server, { email, installationId });
    await giveConsent(employee);
    return employee;
  }

  test('moves to face enrollment once both consents are given', async () => {
    const employee = await createAccount(server, 'associate');

    const access = await giveConsent(employee);

    assert.equal(access.user.faceConsent, true);
    assert.equal(access.accessStage, 'face_enrollment');
  });

  test('refuses face consent without data consent', async () => {
    const employee = await createAccount(server, 'associate');

    const response = await employee.post('/consents', { dataConsent: false, faceConsent: true });

    assertError(response, 400, 'invalid_request');
  });

  test('refuses face enrollment after face use is declined', async () => {
    const employee = await createAccount(server, 'associate');
    await declineFaceUse(employee);

    assertError(await enrollFace(employee), 403, 'consent_required');
  });

  test("ends all of the user's tokens on revocation", async () => {
    const employee = await createEnrolledAccount(server, 'associate');
    const secondSignIn = await signIn(server, { email: employee.email });

    await employee.delete('/me/face');

    assertError(await employee.get('/me'), 401, 'unauthenticated');
    assertError(await secondSignIn.get('/me'), 401, 'unauthenticated');
  });

  test('treats declining face use while enrolled as a revocation', async () => {
    const employee = await createEnrolledAccount(server, 'associate');

    const { body } = await declineFaceUse(employee);

    assert.equal(body.user.faceTemplateRef, null);
    assertError(await employee.get('/me'), 401, 'unauthenticated');
  });

  test('lets the phone that revoked enroll again, also when its face check had expired', async () => {
    const employee = await createEnrolledAccount(server, 'associate');
    await advanceClock(server, 13 * HOUR_MS);
    await employee.delete('/me/face');

    const response = await enrollFace(await signInAndConsent(employee));

    assert.equal(response.body.result, 'pass');
  });

  test('makes another installation wait for approval after a revocation', async () => {
    const employee = await createEnrolledAccount(server, 'associate');
    await employee.delete('/me/face');

    const otherInstallation = await signInAndConsent({ email: employee.email });

    assertError(await enrollFace(otherInstallation), 403, 'face_approval_required');
  });

  test('makes another installation wait for approval after a declined consent', async () => {
    const employee = await createAccount(server, 'associate');
    await declineFaceUse(employee);

    const otherInstallation = await signInAndConsent({ email: employee.email });

    assertError(await enrollFace(otherInstallation), 403, 'face_approval_required');
  });

  test('makes another installation wait for approval after an unfinished sign-up', async () => {
    const { email } = await createAccount(server, 'associate');

    const otherInstallation = await signInAndConsent({ email });

    assertError(await enrollFace(otherInstallation), 403, 'face_approval_required');
  });

  test('does not trust an installation that revoked without passing a face check', async () => {
    const { email } = await createEnrolledAccount(server, 'associate');
    const otherInstallation = await signIn(server, { email });
    await otherInstallation.delete('/me/face');

    const response = await enrollFace(await signInAndConsent(otherInstallation));

    assertError(response, 403, 'face_approval_required');
  });

  test('saves the language and the theme', async () => {
    const employee = await createAccount(server, 'associate');

    await employee.patch('/me', { locale: 'en', theme: 'dark' });

    const { user } = (await employee.get('/me')).body;
    assert.deepEqual([user.locale, user.theme], ['en', 'dark']);
  });

  test('opens a deletion request without a face check', async () => {
    const employee = await createAccount(server, 'associate');

    const { status, body } = await employee.post('/me/deletion');

    assert.equal(status, 202);
    assert.deepEqual([body.userId, body.state], [employee.user.id, 'open']);
  });

  test('signs the user out on a deletion request', async () => {
    const employee = await createEnrolledAccount(server, 'associate');

    await employee.post('/me/deletion');

    assertError(await employee.get('/me'), 401, 'unauthenticated');
  });

  test('refuses sign-in after a deletion request', async () => {
    const employee = await createEnrolledAccount(server, 'associate');

    await employee.post('/me/deletion');

    await assert.rejects(signIn(server, employee), /403.*account_disabled/);
  });
});
