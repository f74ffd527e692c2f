import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signIn } from '@tenlo/dev/testing/accountFactories.js';
import { findRole, signInToNewCompany } from '@tenlo/dev/testing/backOfficeFactories.js';
import { assertError, countStatuses } from '@tenlo/dev/testing/responses.js';
import { readBody, updateEmployee } from '../support/backOfficeRequests.js';
import { addSecondAdministrator } from '../support/companyFactories.js';
import { addBackOfficePasskey } from '../support/passkeyFactories.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();

test('refuses to disable the last administrator', async () => {
  const administrator = await signInToNewCompany(server);

  const response = await updateEmployee(administrator, administrator, { status: 'disabled' });

  assertError(response, 409, 'last_administrator');
  assert.equal((await administrator.get('/session')).status, 200);
});

test('refuses to demote the last administrator', async () => {
  const administrator = await signInToNewCompany(server);
  const { id: roleId } = await findRole(administrator, 'supervisor');

  const response = await updateEmployee(administrator, administrator, { roleId });

  assertError(response, 409, 'last_administrator');
});

test('lets an administrator disable their own account while another remains', async () => {
  const administrator = await signInToNewCompany(server);
  await addSecondAdministrator(server, administrator);

  const { body } = await updateEmployee(administrator, administrator, { status: 'disabled' });

  assert.equal(body.status, 'disabled');
});

test('keeps one of two administrators who disable their accounts concurrently', async () => {
  const first = await signInToNewCompany(server);
  const second = await addSecondAdministrator(server, first);

  const responses = await Promise.all(
    [first, second].map((administrator) =>
      updateEmployee(administrator, administrator, { status: 'disabled' }),
    ),
  );

  assert.deepEqual(countStatuses(responses), { 200: 1, 409: 1 });
});

test('refuses to leave only administrators who have no passkey', async () => {
  const administrator = await signInToNewCompany(server);
  await addBackOfficePasskey(server, administrator);
  await addSecondAdministrator(server, administrator);

  const response = await updateEmployee(administrator, administrator, { status: 'disabled' });

  assertError(response, 409, 'last_administrator');
});

test("refuses to remove the company's last back-office passkey", async () => {
  const administrator = await signInToNewCompany(server);
  await addBackOfficePasskey(server, administrator);
  const employeePath = `/employees/${administrator.user.id}`;
  const { backOfficePasskeys } = await readBody(administrator, employeePath);

  const response = await administrator.delete(
    `${employeePath}/passkeys/${backOfficePasskeys[0].id}`,
  );

  assertError(response, 409, 'last_administrator');
});

test("accepts the last administrator's own deletion request", async () => {
  const administrator = await signInToNewCompany(server);
  const employee = await signIn(server, { email: administrator.email });

  const response = await employee.post('/me/deletion');

  assert.equal(response.status, 202);
  assertError(await administrator.get('/session'), 401, 'unauthenticated');
});
