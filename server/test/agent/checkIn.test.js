import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { advanceClock, renewAccess, signInAs } from '@tenlo/dev/testing/accountFactories.js';
import {
  cancelCommand,
  connectPhone,
  enrollDevice,
  issueCommand,
  readCommands,
  readDevice,
} from '@tenlo/dev/testing/deviceFactories.js';
import { assertError } from '@tenlo/dev/testing/responses.js';
import { HOUR_MS } from '@tenlo/domain/durations';
import { holdLongPoll } from '../support/holdLongPoll.js';
import { readAuditActions } from '../support/readAuditActions.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
const admin = await signInAs(server, 'admin');

const RELEASED_STATE = { status: 'released', commands: [], lockScreen: null };

let device;
let phone;
beforeEach(async () => {
  device = await enrollDevice(admin);
  phone = await connectPhone(server, admin, device);
});

async function deliverCommand(type) {
  const command = await issueCommand(admin, device, type);
  return phone.reportResult(command);
}

test('returns the status and the lock screen of an idle phone', async () => {
  const { body } = await phone.checkIn();

  assert.deepEqual(body, {
    status: 'active',
    commands: [],
    lockScreen: {
      companyName: 'Móvil Norte',
      storeName: 'Plaza Centro',
      supportPhone: '+52 55 5555 0101',
    },
  });
});

test('returns pending commands oldest first', async () => {
  const message = await issueCommand(admin, device, 'message', 'Hola');
  const lock = await issueCommand(admin, device, 'lock');

  const { body } = await phone.checkIn();

  assert.deepEqual(body.commands, [
    { id: message.id, type: 'message', text: 'Hola' },
    { id: lock.id, type: 'lock', text: null },
  ]);
});

test('returns a command again until its result arrives', async () => {
  const lock = await issueCommand(admin, device, 'lock');
  await phone.checkIn();

  const { body } = await phone.checkIn();

  assert.deepEqual([body.status, body.commands[0].id], ['active', lock.id]);
});

test('locks the device when the phone reports the lock delivered', async () => {
  await deliverCommand('lock');

  const { status, lastStatusCommand } = await readDevice(admin, device);
  assert.deepEqual([status, lastStatusCommand.state], ['locked', 'delivered']);
});

test('keeps the status and records the error when a command fails', async () => {
  await phone.reportResult(await issueCommand(admin, device, 'lock'), 'failed', 'policy_error');

  const { status, lastStatusCommand } = await readDevice(admin, device);
  assert.deepEqual(
    [status, lastStatusCommand.state, lastStatusCommand.error],
    ['active', 'failed', 'policy_error'],
  );
});

test('audits a repeated result once', async () => {
  const lock = await issueCommand(admin, device, 'lock');

  await Promise.all([phone.reportResult(lock), phone.reportResult(lock)]);

  assert.deepEqual(await readAuditActions(server, lock.id), [
    'command.issued',
    'command.delivered',
  ]);
});

test("ignores an old lock's result after an unlock", async () => {
  const lock = await issueCommand(admin, device, 'lock');
  await phone.reportResult(lock);
  await deliverCommand('unlock');

  assert.equal((await phone.reportResult(lock)).body.status, 'active');
});

test('tells the phone to stay active when it reports a cancelled lock', async () => {
  const lock = await issueCommand(admin, device, 'lock');
  await cancelCommand(admin, lock);

  assert.equal((await phone.reportResult(lock)).body.status, 'active');
});

test('tells the phone to stay active when it reports an expired lock', async () => {
  const lock = await issueCommand(admin, device, 'lock');
  await advanceClock(server, 72 * HOUR_MS);
  await renewAccess(admin);

  const { body } = await phone.reportResult(lock);

  assert.deepEqual([body.status, body.commands], ['active', []]);
});

test('refuses to cancel a delivered command', async () => {
  const lock = await issueCommand(admin, device, 'lock');
  await phone.reportResult(lock);

  assertError(await cancelCommand(admin, lock), 422, 'invalid_transition');
});

test("ignores a result for another device's command", async () => {
  const otherDevice = await enrollDevice(admin);

  await phone.reportResult(await issueCommand(admin, otherDevice, 'lock'));

  assert.equal((await readDevice(admin, otherDevice)).lastStatusCommand.state, 'pending');
});

test('fails a pending message when the device is released', async () => {
  await issueCommand(admin, device, 'message', 'Hola');

  await deliverCommand('release');

  const [, message] = await readCommands(admin, device);
  assert.deepEqual([message.state, message.error], ['failed', 'device_released']);
});

test('enrolls a released IMEI at another store as a new device', async () => {
  await deliverCommand('release');
  const otherStoreEmployee = await signInAs(server, 'associate', { storeIndex: 1 });

  const newDevice = await enrollDevice(otherStoreEmployee, { imei: device.imei });

  assert.equal(newDevice.storeId, otherStoreEmployee.store.id);
  assert.deepEqual(await readCommands(otherStoreEmployee, newDevice), []);
});

test("shows a released token nothing of the IMEI's next enrollment", async () => {
  await deliverCommand('release');
  await issueCommand(admin, await enrollDevice(admin, { imei: device.imei }), 'lock');

  assert.deepEqual((await phone.checkIn({ timeoutSeconds: 50 })).body, RELEASED_STATE);
});

test('answers a held long poll when a command is issued', async () => {
  const poll = await holdLongPoll(phone, admin, device);

  const lock = await issueCommand(admin, device, 'lock');

  assert.equal((await poll.response).body.commands[0].id, lock.id);
});

test('answers a long poll with no commands at its timeout', async () => {
  const { status, body } = await phone.checkIn({ timeoutSeconds: 0.05 });

  assert.deepEqual([status, body.commands], [200, []]);
});
