import assert from 'node:assert/strict';
import { rm } from 'node:fs/promises';
import { after, test } from 'node:test';
import { DEVICE_CONDITIONS } from '@tenlo/domain/backOffice';
import { getPhotoPath } from '@tenlo/domain/devices';
import sharp from 'sharp';
import { DEMO_LOGINS } from '../../demo/demoEmployees.js';
import { generateDevices } from '../../demo/generateDevices.js';
import { seedDemoData } from '../../demo/seedDemoData.js';
import { seedMemoryState } from '../../demo/seedMemoryState.js';
import { startMemoryServer } from '../../memory/startMemoryServer.js';
import { createAccount } from '../../testing/accountFactories.js';
import { openBackOffice } from '../../testing/backOfficeFactories.js';
import { startTestServer } from '../../testing/startTestServer.js';
import { signInWithDemoLogin } from './signInWithDemoLogin.js';

const server = await startTestServer();
after(() => server.close());
await seedDemoData(server);
const supervisor = await signInWithDemoLogin(server, 'supervisor');
const administrator = await openBackOffice(server, 'admin@norte.test');
const [newestDevice] = generateDevices(0, new Date());

async function countRows(source, { context } = server) {
  const { count } = await context.database.queryRow(`SELECT count(*) FROM ${source}`);
  return count;
}

async function readInventory(employee) {
  const { body } = await employee.get(`/devices?storeId=${employee.store.id}`);
  return { statusCounts: body.statusCounts, imeis: body.devices.map(({ imei }) => imei) };
}

for (const { email, roleName, companyIndex } of DEMO_LOGINS) {
  test(`${email} passes the face check and has the ${roleName} role`, async () => {
    const employee = await signInWithDemoLogin(server, roleName, companyIndex);

    const { body } = await employee.get('/me');

    assert.deepEqual([body.accessStage, body.user.roleName], ['ready', roleName]);
  });
}

test('Mercado Juárez is the only store without devices', async () => {
  const stores = await server.context.database.queryRows(
    'SELECT name FROM stores WHERE id NOT IN (SELECT store_id FROM devices)',
  );

  assert.deepEqual(stores, [{ name: 'Mercado Juárez' }]);
});

for (const condition of DEVICE_CONDITIONS) {
  test(`the back office lists a device with the condition ${condition}`, async () => {
    const { body } = await administrator.get(`/devices?condition=${condition}&limit=1`);

    assert.equal(body.devices.length, 1);
  });
}

test("the back office's overview counts pending account and catalogue items", async () => {
  const { body } = await administrator.get('/overview?timeZone=UTC');

  assert.equal(body.faceApprovalCount, 1);
  assert.equal(body.openDeletionRequestCount, 1);
  assert.equal(body.undeliveredInvitationCount, 1);
  assert.equal(body.refusedTacCount, 3);
});

test('every command has an audit event with its issuer and time', async () => {
  const auditedCount = await countRows(`commands c JOIN audit_events e
    ON (e.target_id, e.action, e.user_id, e.at) = (c.id, 'command.issued', c.issued_by, c.issued_at)`);

  assert.equal(auditedCount, await countRows('commands'));
});

test('a seeded photo is served as a JPEG', async () => {
  const { body } = await supervisor.get(getPhotoPath(newestDevice.id, 'front'));

  const { format, height } = await sharp(body).metadata();
  assert.deepEqual({ format, height }, { format: 'jpeg', height: 1600 });
});

test('seeding again adds no rows', async () => {
  const eventCount = await countRows('audit_events');

  const isNewlySeeded = await seedDemoData(server);

  assert.equal(isNewlySeeded, false);
  assert.equal(await countRows('audit_events'), eventCount);
});

test('seeding again restores a deleted photo directory', async () => {
  await rm(server.photoDirectory, { recursive: true });

  await seedDemoData(server);

  const response = await supervisor.get(`${getPhotoPath(newestDevice.id, 'box')}?size=thumbnail`);
  assert.equal(response.status, 200);
});

test('a seed that fails in the second company leaves no device of the first', async (t) => {
  const otherServer = await startTestServer();
  t.after(() => otherServer.close());
  await createAccount(otherServer, 'admin', { email: 'admin@sunrise.test' });

  await assert.rejects(seedDemoData(otherServer), { reason: 'email_in_use' });

  assert.equal(await countRows('devices', otherServer), 0);
});

test('the in-memory API lists the same inventory', async (t) => {
  const memoryServer = await startMemoryServer({ deliveryDelayMs: Infinity });
  t.after(() => memoryServer.close());

  await seedMemoryState(memoryServer.state);

  const employee = await signInWithDemoLogin(memoryServer, 'supervisor');
  assert.deepEqual(await readInventory(employee), await readInventory(supervisor));
});
