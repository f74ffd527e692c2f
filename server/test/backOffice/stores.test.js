import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signInToNewCompany } from '@tenlo/dev/testing/backOfficeFactories.js';
import { connectPhone, enrollDevice } from '@tenlo/dev/testing/deviceFactories.js';
import { assertError, sendConcurrently } from '@tenlo/dev/testing/responses.js';
import { readField, readList } from '../support/backOfficeRequests.js';
import {
  STORE_FIELDS,
  addStore,
  createCompany,
  createCompanyWithEmployee,
} from '../support/companyFactories.js';
import { readAuditActions } from '../support/readAuditActions.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();

test('gives a new store a radius of 150 m and no support phone by default', async () => {
  const administrator = await signInToNewCompany(server);

  const { status, body } = await administrator.post('/stores', { name: 'Sur', lat: 19, lng: -99 });

  assert.deepEqual([status, body.radiusM, body.supportPhone], [201, 150, null]);
});

test('lists stores by name', async () => {
  const administrator = await signInToNewCompany(server);
  for (const name of ['Zócalo', 'Álamos', 'centro']) await addStore(administrator, { name });

  assert.deepEqual(await readField(administrator, '/stores', 'name'), [
    'Álamos',
    'centro',
    'Zócalo',
  ]);
});

test('searches stores without accents', async () => {
  const administrator = await createCompany(server);
  await addStore(administrator, { name: 'Zócalo' });

  assert.deepEqual(await readField(administrator, '/stores', 'name', { q: 'zoc' }), ['Zócalo']);
});

test("counts a store's employees and devices", async () => {
  const { administrator, employee } = await createCompanyWithEmployee(server);
  await sendConcurrently(2, () => enrollDevice(employee));

  const [{ employeeCount, deviceCount }] = await readList(administrator, '/stores');

  assert.deepEqual({ employeeCount, deviceCount }, { employeeCount: 1, deviceCount: 2 });
});

test("shows a changed support phone on the phone's lock screen", async () => {
  const { administrator, employee } = await createCompanyWithEmployee(server);
  const phone = await connectPhone(server, employee, await enrollDevice(employee));

  await administrator.put(`/stores/${employee.store.id}`, {
    ...STORE_FIELDS,
    supportPhone: '(55) 5555-0199',
  });

  assert.equal((await phone.checkIn()).body.lockScreen.supportPhone, '(55) 5555-0199');
});

test('audits the creation and each change of a store', async () => {
  const administrator = await createCompany(server);

  await administrator.put(`/stores/${administrator.store.id}`, { ...STORE_FIELDS, radiusM: 300 });

  assert.deepEqual(await readAuditActions(server, administrator.store.id), [
    'store.created',
    'store.updated',
  ]);
});

test('refuses a name that another store of the company has', async () => {
  const administrator = await createCompany(server);

  const response = await administrator.post('/stores', { ...STORE_FIELDS, name: 'CENTRO' });

  assertError(response, 409, 'duplicate_entry');
});

for (const [field, value] of [
  ['radiusM', 20],
  ['radiusM', 1001],
  ['lat', -99.13],
  ['supportPhone', 'call us'],
  ['name', ' '],
]) {
  test(`refuses ${field} "${value}"`, async () => {
    const administrator = await signInToNewCompany(server);

    const { status, body } = await administrator.post('/stores', {
      ...STORE_FIELDS,
      [field]: value,
    });

    assert.deepEqual([status, body.field], [400, field]);
  });
}
