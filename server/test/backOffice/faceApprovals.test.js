import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  advanceClock,
  createAccount,
  enrollFace,
  giveConsent,
  signIn,
  signInAs,
} from '@tenlo/dev/testing/accountFactories.js';
import { createSetupLink, signInAdministrator } from '@tenlo/dev/testing/backOfficeFactories.js';
import { requireSuccess } from '@tenlo/dev/testing/createHttpClient.js';
import { assertError } from '@tenlo/dev/testing/responses.js';
import { createUnapprovedEmployee } from '@tenlo/dev/testing/stageFactories.js';
import { LIFETIMES_MS } from '@tenlo/domain/durations';
import { readBody, updateEmployee } from '../support/backOfficeRequests.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();

const createUnapprovedAssociate = () => createUnapprovedEmployee(server, 'associate');

async function readFaceStatus({ user }) {
  const administrator = await signInAdministrator(server);
  return (await readBody(administrator, `/employees/${user.id}`)).faceStatus;
}

async function readAccessStage(employee) {
  return (await readBody(employee, '/me')).accessStage;
}

async function approveFace({ user }) {
  const administrator = await signInAdministrator(server);
  return administrator.post(`/employees/${user.id}/face-approval`);
}

async function resetFace({ user }) {
  const administrator = await signInAdministrator(server);
  return administrator.post(`/employees/${user.id}/face-reset`);
}

test('asks for no approval before the employee consents', async () => {
  const { email } = await createAccount(server, 'associate');

  const employee = await signIn(server, { email });

  assert.equal(await readFaceStatus(employee), 'no_consent');
});

test('asks for no approval on the phone that created the account', async () => {
  const employee = await createAccount(server, 'associate');

  await giveConsent(employee);

  assert.equal(await readFaceStatus(employee), 'not_enrolled');
});

test('shows a pending approval while another phone waits', async () => {
  const employee = await createUnapprovedAssociate();

  assert.equal(await readFaceStatus(employee), 'approval_pending');
});

test('withdraws the pending approval when that phone signs out', async () => {
  const employee = await createUnapprovedAssociate();

  await employee.delete('/auth/session');

  assert.equal(await readFaceStatus(employee), 'not_enrolled');
});

test('lets an approved employee enroll', async () => {
  const employee = await createUnapprovedAssociate();

  const { body } = await approveFace(employee);

  assert.equal(body.faceStatus, 'approved');
  assert.equal((await enrollFace(employee)).body.result, 'pass');
});

test('does not extend an approval to another installation', async () => {
  const employee = await createUnapprovedAssociate();
  await requireSuccess(approveFace(employee));

  const otherInstallation = await signIn(server, { email: employee.email });

  assert.equal(await readAccessStage(otherInstallation), 'face_approval');
});

test('keeps an approval when the same installation signs in again', async () => {
  const employee = await createUnapprovedAssociate();
  await requireSuccess(approveFace(employee));

  const newSignIn = await signIn(server, employee);

  assert.equal(await readAccessStage(newSignIn), 'face_enrollment');
});

test('refuses to approve while two installations wait', async () => {
  const employee = await createUnapprovedAssociate();
  await signIn(server, { email: employee.email });

  const response = await approveFace(employee);

  assertError(response, 422, 'invalid_transition');
  assert.equal(response.body.waitingInstallationCount, 2);
});

test('refuses to approve while no installation waits', async () => {
  const employee = await createAccount(server, 'associate');

  assertError(await approveFace(employee), 422, 'invalid_transition');
});

test('withdraws an approval when consent is revoked', async () => {
  const employee = await createUnapprovedAssociate();
  await requireSuccess(approveFace(employee));

  await requireSuccess(employee.delete('/me/face'));

  const { accessStage } = await giveConsent(await signIn(server, employee));
  assert.equal(accessStage, 'face_approval');
});

test('withdraws an approval when the employee is disabled', async () => {
  const employee = await createUnapprovedAssociate();
  await requireSuccess(approveFace(employee));

  const { body } = await updateEmployee(await signInAdministrator(server), employee, {
    status: 'disabled',
  });

  assert.equal(body.faceApprovalExpiresAt, null);
});

test('refuses to approve an enrolled employee', async () => {
  const employee = await signInAs(server, 'associate');

  assertError(await approveFace(employee), 409, 'face_already_enrolled');
});

test("ends the employee's tokens on a reset", async () => {
  const employee = await signInAs(server, 'associate');

  await resetFace(employee);

  assertError(await employee.get('/me'), 401, 'unauthenticated');
});

test('needs an approval after a reset, even on the same phone', async () => {
  const employee = await signInAs(server, 'associate');

  await resetFace(employee);

  assert.equal(await readAccessStage(await signIn(server, employee)), 'face_approval');
});

test('makes an administrator whom the operator created wait for approval in the app', async () => {
  const { email } = await createSetupLink(server);
  const employee = await signIn(server, { email });

  await giveConsent(employee);

  assert.equal(await readAccessStage(employee), 'face_approval');
  assert.equal(await readFaceStatus(employee), 'approval_pending');
});

test('asks again when an approval is not used within 24 hours', async () => {
  const employee = await createUnapprovedAssociate();
  await requireSuccess(approveFace(employee));

  await advanceClock(server, LIFETIMES_MS.faceApproval);

  assert.equal(await readAccessStage(employee), 'face_approval');
  assert.equal(await readFaceStatus(employee), 'approval_pending');
});
