import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { signInAs } from '@tenlo/dev/testing/accountFactories.js';
import {
  connectPhone,
  enrollDevice,
  issueActivationCode,
  issueCommand,
} from '@tenlo/dev/testing/deviceFactories.js';
import { HOUR_MS } from '@tenlo/domain/durations';
import { wakeMissedPolls } from '../../src/agent/checkInService.js';
import { createLongPolls } from '../../src/agent/createLongPolls.js';
import { hashToken } from '../../src/security/secrets.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
const admin = await signInAs(server, 'admin');

let device;
let phone;
beforeEach(async () => {
  device = await enrollDevice(admin);
  phone = await connectPhone(server, admin, device);
});

/** Holds the phone's poll where no notification reaches it. */
async function isWokenAfterReconnect() {
  const longPolls = createLongPolls();
  const poll = longPolls.open(hashToken(phone.deviceToken).toString('hex'), HOUR_MS);
  await wakeMissedPolls(server.context, longPolls).finally(longPolls.close);
  return poll.result;
}

test('keeps holding the poll of an idle phone', async () => {
  assert.equal(await isWokenAfterReconnect(), false);
});

test('wakes a phone that has a pending command', async () => {
  await issueCommand(admin, device, 'lock');

  assert.equal(await isWokenAfterReconnect(), true);
});

test('wakes a phone that has been released', async () => {
  await phone.reportResult(await issueCommand(admin, device, 'release'));

  assert.equal(await isWokenAfterReconnect(), true);
});

test('wakes a phone that a new activation code has detached', async () => {
  await issueActivationCode(admin, device);

  assert.equal(await isWokenAfterReconnect(), true);
});
