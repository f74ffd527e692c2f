import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { connectSimulatedPhone, startSimulatedPhone } from '../../simulator/simulatedPhone.js';
import { signInAs } from '../../testing/accountFactories.js';
import {
  enrollDevice,
  issueActivationCode,
  issueCommand,
  readCommands,
  readDevice,
} from '../../testing/deviceFactories.js';
import { startTestServer } from '../../testing/startTestServer.js';
import { waitUntil } from '../../testing/waitUntil.js';

const server = await startTestServer();
after(() => server.close());
const administrator = await signInAs(server, 'admin');

async function connectNewPhone(testContext) {
  const device = await enrollDevice(administrator);
  const activationCode = await issueActivationCode(administrator, device);
  const phone = await connectSimulatedPhone({
    serverUrl: server.url,
    imei: device.imei,
    activationCode,
  });
  testContext.after(phone.stop);
  return { device, phone };
}

function waitForDelivery(device) {
  return waitUntil(async () => {
    const [command] = await readCommands(administrator, device);
    return command.state === 'delivered';
  });
}

async function deliverCommand(device, type, text) {
  await issueCommand(administrator, device, type, text);
  await waitForDelivery(device);
}

test('connecting marks the device as connected', async (t) => {
  const { device } = await connectNewPhone(t);

  assert.notEqual((await readDevice(administrator, device)).connectedAt, null);
});

test('a wrong activation code is refused', async () => {
  const { imei } = await enrollDevice(administrator);

  const connection = connectSimulatedPhone({
    serverUrl: server.url,
    imei,
    activationCode: 'AAAA2222',
  });

  await assert.rejects(connection, { reason: 'code_invalid' });
});

test("a lock shows the store's lock screen", async (t) => {
  const { device, phone } = await connectNewPhone(t);

  await deliverCommand(device, 'lock');

  assert.equal(phone.getState().status, 'locked');
  assert.equal(phone.getState().lockScreen.storeName, 'Plaza Centro');
});

test('an unlock unlocks a locked phone', async (t) => {
  const { device, phone } = await connectNewPhone(t);
  await deliverCommand(device, 'lock');

  await deliverCommand(device, 'unlock');

  assert.equal(phone.getState().status, 'active');
});

test('a message is shown', async (t) => {
  const { device, phone } = await connectNewPhone(t);

  await deliverCommand(device, 'message', 'Tu pago vence mañana');

  assert.equal(phone.getState().messages[0].text, 'Tu pago vence mañana');
});

test('a release removes the agent', async (t) => {
  const { device, phone } = await connectNewPhone(t);

  await issueCommand(administrator, device, 'release');

  await waitUntil(() => phone.getState().deviceToken === null);
  assert.equal(phone.getState().status, 'released');
});

test('a phone whose token is refused stays locked', async (t) => {
  const { device, phone } = await connectNewPhone(t);
  await deliverCommand(device, 'lock');

  await issueActivationCode(administrator, device);

  await waitUntil(() => phone.getState().deviceToken === null);
  assert.equal(phone.getState().status, 'locked');
});

test('an offline phone leaves a lock pending', async (t) => {
  const { device, phone } = await connectNewPhone(t);
  const { device: onlineDevice } = await connectNewPhone(t);
  phone.setOnline(false);

  await issueCommand(administrator, device, 'lock');
  await deliverCommand(onlineDevice, 'lock');

  assert.equal((await readDevice(administrator, device)).lastStatusCommand.state, 'pending');
});

test('a phone that comes back online applies the pending lock', async (t) => {
  const { device, phone } = await connectNewPhone(t);
  phone.setOnline(false);
  await issueCommand(administrator, device, 'lock');

  phone.setOnline(true);

  await waitForDelivery(device);
  assert.equal(phone.getState().status, 'locked');
});

test('a phone that restarts with a lock that the server never recorded unlocks', async (t) => {
  const { phone } = await connectNewPhone(t);
  phone.stop();
  const onChange = t.mock.fn();

  const restartedPhone = startSimulatedPhone(
    { ...phone.getState(), status: 'locked' },
    { serverUrl: server.url, onChange },
  );
  t.after(restartedPhone.stop);

  await waitUntil(() => onChange.mock.callCount() > 0);
  assert.equal(restartedPhone.getState().status, 'active');
});
