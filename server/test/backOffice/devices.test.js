import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  connectPhone,
  enrollDevice,
  issueCommand,
  readCommands,
  readDevice,
  startEnrollment,
} from '@tenlo/dev/testing/deviceFactories.js';
import { assertError, countStatuses, sendConcurrently } from '@tenlo/dev/testing/responses.js';
import { formatImei } from '@tenlo/domain/imei';
import { readField, readLastAuditEvent, updateEmployee } from '../support/backOfficeRequests.js';
import {
  addEmployee,
  addStore,
  createCompany,
  createCompanyWithEmployee,
} from '../support/companyFactories.js';
import { holdLongPoll } from '../support/holdLongPoll.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();

async function createCompanyWithDevice(fields) {
  const { administrator, employee } = await createCompanyWithEmployee(server);
  return { administrator, employee, device: await enrollDevice(employee, fields) };
}

const readDeviceIds = (administrator, filter) => readField(administrator, '/devices', 'id', filter);

function releaseWithoutDelivery(administrator, device, reason = 'Pantalla rota') {
  return administrator.post(`/devices/${device.id}/release`, { reason });
}

test('lists the devices of every store, newest first', async () => {
  const { administrator, employee, device } = await createCompanyWithDevice();
  const store = await addStore(administrator, { name: 'Norte' });
  const second = await enrollDevice(await addEmployee(server, { ...administrator, store }));
  const third = await enrollDevice(employee);

  assert.deepEqual(await readDeviceIds(administrator), [third.id, second.id, device.id]);
});

const FILTER_BUILDERS = {
  'a formatted IMEI': ({ imei }) => ({ q: formatImei(imei) }),
  'a customer reference without its accent': () => ({ q: 'NUNEZ' }),
  status: () => ({ status: 'active' }),
};

for (const [filterName, buildFilter] of Object.entries(FILTER_BUILDERS)) {
  test(`filters devices by ${filterName}`, async () => {
    const { administrator, employee, device } = await createCompanyWithDevice({
      customerRef: 'Núñez-1',
    });
    await startEnrollment(employee);

    assert.deepEqual(await readDeviceIds(administrator, buildFilter(device)), [device.id]);
  });
}

test("serves a device's photo to an administrator who has no store", async () => {
  const { administrator, device } = await createCompanyWithDevice();

  const { status, headers } = await administrator.get(device.photos[0].path);

  assert.deepEqual([status, headers['content-type']], [200, 'image/jpeg']);
});

test('delivers a release to a waiting phone', async () => {
  const { administrator, device } = await createCompanyWithDevice();
  const phone = await connectPhone(server, administrator, device);
  const { response } = await holdLongPoll(phone, administrator, device);

  await issueCommand(administrator, device, 'release');
  await phone.reportResult((await response).body.commands[0]);

  assert.equal((await readDevice(administrator, device)).status, 'released');
});

test('finds a device by its corrected customer reference only', async () => {
  const { administrator, device } = await createCompanyWithDevice({ customerRef: 'CR-1' });

  await administrator.patch(`/devices/${device.id}`, { customerRef: 'CR-2' });

  assert.deepEqual(await readDeviceIds(administrator, { q: 'cr-2' }), [device.id]);
  assert.deepEqual(await readDeviceIds(administrator, { q: 'cr-1' }), []);
});

test('audits a corrected customer reference', async () => {
  const { administrator, device } = await createCompanyWithDevice({ customerRef: 'CR-1' });

  await administrator.patch(`/devices/${device.id}`, { customerRef: 'CR-2' });

  assert.deepEqual((await readLastAuditEvent(administrator)).details, { from: 'CR-1', to: 'CR-2' });
});

test('assigns a moved device to its new store only', async () => {
  const { administrator, employee, device } = await createCompanyWithDevice();
  await enrollDevice(employee);
  const { id: storeId } = await addStore(administrator, { name: 'Norte' });

  await administrator.patch(`/devices/${device.id}`, { storeId });

  assertError(await employee.get(`/devices/${device.id}`), 404, 'not_found');
  assert.deepEqual(await readDeviceIds(administrator, { storeId }), [device.id]);
});

test('audits both stores of a moved device', async () => {
  const { administrator, employee, device } = await createCompanyWithDevice();
  await enrollDevice(employee);
  const { id: storeId } = await addStore(administrator, { name: 'Norte' });

  await administrator.patch(`/devices/${device.id}`, { storeId });

  assert.deepEqual((await readLastAuditEvent(administrator)).details, {
    from: 'Centro',
    to: 'Norte',
  });
});

test("does not move a device to another company's store", async () => {
  const { administrator, device } = await createCompanyWithDevice();
  const { store } = await createCompany(server);

  const response = await administrator.patch(`/devices/${device.id}`, { storeId: store.id });

  assertError(response, 404, 'not_found');
});

test('does not correct a device that is still enrolling', async () => {
  const { administrator, employee } = await createCompanyWithEmployee(server);
  const device = await startEnrollment(employee);

  const response = await administrator.patch(`/devices/${device.id}`, { customerRef: 'CR-2' });

  assertError(response, 422, 'invalid_transition');
});

test('releases a device without delivery', async () => {
  const { administrator, device } = await createCompanyWithDevice();

  const { body } = await releaseWithoutDelivery(administrator, device);

  assert.equal(body.status, 'released');
});

test('audits the reason for a release without delivery', async () => {
  const { administrator, device } = await createCompanyWithDevice();

  await releaseWithoutDelivery(administrator, device);

  assert.deepEqual(await readLastAuditEvent(administrator), {
    action: 'device.released_without_delivery',
    userName: 'Ana Ruiz',
    details: { reason: 'Pantalla rota' },
  });
});

test('fails the pending commands of a device released without delivery', async () => {
  const { administrator, device } = await createCompanyWithDevice();
  await issueCommand(administrator, device, 'lock');

  await releaseWithoutDelivery(administrator, device);

  const [{ state, error }] = await readCommands(administrator, device);
  assert.deepEqual({ state, error }, { state: 'failed', error: 'device_released' });
});

test('tells a waiting phone about a release without delivery', async () => {
  const { administrator, device } = await createCompanyWithDevice();
  const phone = await connectPhone(server, administrator, device);
  const { response } = await holdLongPoll(phone, administrator, device);

  await releaseWithoutDelivery(administrator, device);

  assert.equal((await response).body.status, 'released');
});

test('requires a reason for a release without delivery', async () => {
  const { administrator, device } = await createCompanyWithDevice();

  assertError(await releaseWithoutDelivery(administrator, device, ' '), 400, 'invalid_request');
});

test('releases a device once', async () => {
  const { administrator, device } = await createCompanyWithDevice();

  const responses = await sendConcurrently(3, () => releaseWithoutDelivery(administrator, device));

  assert.deepEqual(countStatuses(responses), { 200: 1, 422: 2 });
});

test('requires the release permission of an administrator too', async () => {
  const { administrator, device } = await createCompanyWithDevice();
  await updateEmployee(administrator, administrator, { permissionOverrides: { release: false } });

  assertError(await releaseWithoutDelivery(administrator, device), 403, 'permission_denied');
});
