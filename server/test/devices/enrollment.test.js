import assert from 'node:assert/strict';
import { test } from 'node:test';
import { advanceClock, renewAccess, signInAs } from '@tenlo/dev/testing/accountFactories.js';
import {
  buildDraft,
  enrollDevice,
  generateImei,
  readDevice,
  startEnrollment,
  uploadPhoto,
} from '@tenlo/dev/testing/deviceFactories.js';
import { assertError, countStatuses, sendConcurrently } from '@tenlo/dev/testing/responses.js';
import { PHOTO_KINDS } from '@tenlo/domain/devices';
import { HOUR_MS } from '@tenlo/domain/durations';
import { insertBlocklistEntries } from '../../src/catalog/catalogQueries.js';
import { readAuditActions } from '../support/readAuditActions.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
const employee = await signInAs(server, 'associate');

test('creates one device when a draft is sent concurrently', async () => {
  const draft = buildDraft(employee);

  const responses = await sendConcurrently(8, () => employee.post('/devices', draft));

  assert.deepEqual(countStatuses(responses), { 200: 7, 201: 1 });
});

test('creates one device when several drafts with one IMEI are sent concurrently', async () => {
  const imei = generateImei();

  const responses = await sendConcurrently(8, () =>
    employee.post('/devices', buildDraft(employee, { imei })),
  );

  assert.deepEqual(countStatuses(responses), { 201: 1, 422: 7 });
});

test('audits each step once when every photo is uploaded twice concurrently', async () => {
  const device = await startEnrollment(employee);

  await Promise.all(
    [...PHOTO_KINDS, ...PHOTO_KINDS].map((kind) => uploadPhoto(employee, device, kind)),
  );

  assert.deepEqual(await readAuditActions(server, device.id), [
    'device.created',
    ...PHOTO_KINDS.map(() => 'device.photo_added'),
    'device.enrolled',
  ]);
});

test('rejects a device that is blocklisted before its last photo', async () => {
  const device = await startEnrollment(employee);
  for (const kind of ['front', 'back', 'imei']) await uploadPhoto(employee, device, kind);
  await insertBlocklistEntries(server.context.database, device.companyId, [device], new Date());

  assertError(await uploadPhoto(employee, device, 'box'), 422, 'blocklisted');
  assert.equal((await readDevice(employee, device)).status, 'rejected');
});

test("reveals only already_enrolled about another company's IMEI", async () => {
  const { imei } = await enrollDevice(await signInAs(server, 'associate', { companyIndex: 1 }));

  const { body } = await employee.post('/eligibility', { imei });

  assert.deepEqual(body, { eligible: false, reason: 'already_enrolled' });
});

test('lists an overdue enrollment under rejected before any cleanup has run', async () => {
  const storeEmployee = await signInAs(server, 'associate', { storeIndex: 2 });
  const device = await startEnrollment(storeEmployee);
  await advanceClock(server, 72 * HOUR_MS);
  await Promise.all([storeEmployee, employee].map(renewAccess));

  const { devices, statusCounts } = (await storeEmployee.get('/devices?status=rejected')).body;

  assert.deepEqual(
    devices.map(({ id }) => id),
    [device.id],
  );
  assert.deepEqual([statusCounts.enrolling, statusCounts.rejected], [0, 1]);
});
