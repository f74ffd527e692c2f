import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signInToNewCompany } from '@tenlo/dev/testing/backOfficeFactories.js';
import { enrollDevice, startEnrollment } from '@tenlo/dev/testing/deviceFactories.js';
import { readInBatches } from '../../src/csv/readInBatches.js';
import { readExport, readLastAuditEvent } from '../support/backOfficeRequests.js';
import {
  STORE_FIELDS,
  createCompany,
  createCompanyWithEmployee,
} from '../support/companyFactories.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();

/** The copies share one `enrolledAt`, so only their ids order them. */
function insertReleasedCopies(device, copyCount) {
  const copiedColumns = `company_id, store_id, imei, brand, model, customer_ref, search_text,
    enrolled_by, enrolled_at, enrollment_expires_at`;
  return server.context.database.execute(
    `INSERT INTO devices (draft_id, status, released_at, ${copiedColumns})
     SELECT gen_random_uuid(), 'released', enrolled_at, ${copiedColumns}
     FROM devices, generate_series(1, $2) WHERE id = $1`,
    [device.id, copyCount],
  );
}

test('exports an IMEI and a formula so that a spreadsheet shows them as text', async () => {
  const { administrator, employee } = await createCompanyWithEmployee(server, { name: '@SUM(1)' });
  const { imei } = await enrollDevice(employee, { customerRef: '=1+1' });

  const [row] = await readExport(administrator, '/devices/export');

  assert.deepEqual(
    [row.imei, row.customer_ref, row.enrolled_by, row.store],
    [`="${imei}"`, '="=1+1"', '="@SUM(1)"', 'Centro'],
  );
});

test('escapes a quote in a cell', async () => {
  const { administrator, employee } = await createCompanyWithEmployee(server);
  await enrollDevice(employee, { customerRef: '"&NOW()&"' });

  const [row] = await readExport(administrator, '/devices/export');

  assert.equal(row.customer_ref, '="""&NOW()&"""');
});

test('exports only the devices that match the filters', async () => {
  const { administrator, employee } = await createCompanyWithEmployee(server);
  await enrollDevice(employee);
  const device = await startEnrollment(employee);

  const rows = await readExport(administrator, '/devices/export?status=enrolling');

  assert.deepEqual(
    rows.map(({ id }) => id),
    [device.id],
  );
});

test('exports each device once across batches', async () => {
  const { administrator, employee } = await createCompanyWithEmployee(server);
  await insertReleasedCopies(await enrollDevice(employee), 2500);

  const rows = await readExport(administrator, '/devices/export');

  assert.equal(rows.length, 2501);
  assert.equal(new Set(rows.map(({ id }) => id)).size, 2501);
});

test('sends an empty export as a download with a BOM and the chosen delimiter', async () => {
  const administrator = await signInToNewCompany(server);

  const { headers, body } = await administrator.get('/devices/export?delimiter=semicolon');

  assert.equal(headers['content-disposition'], 'attachment; filename="tenlo-devices.csv"');
  assert.match(body.toString(), /^\ufeffimei;brand;[^\n]+\r\n$/);
});

test('exports audit events with their person and details', async () => {
  const administrator = await createCompany(server);

  const [row] = await readExport(administrator, '/audit-events/export?action=store.created');

  assert.deepEqual(
    [row.person, row.target, JSON.parse(row.details)],
    ['Ana Ruiz', 'Centro', STORE_FIELDS],
  );
});

test('audits an export', async () => {
  const administrator = await signInToNewCompany(server);

  await readExport(administrator, '/devices/export');

  assert.equal((await readLastAuditEvent(administrator)).action, 'export.devices');
});

test('queries a batch only when the consumer asks for it', async (t) => {
  const selectPage = t.mock.fn(async ({ limit }) => Array(limit + 1).fill({}));
  const batches = readInBatches(selectPage, () => []);

  await batches.next();

  assert.equal(selectPage.mock.callCount(), 1);
});
