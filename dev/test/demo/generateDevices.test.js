import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  canReceiveCommand,
  getCommandOutcome,
  getStatusAfterDelivery,
} from '@tenlo/domain/commands';
import { DEVICE_STATUSES } from '@tenlo/domain/devices';
import { isValidImei } from '@tenlo/domain/imei';
import { generateDevices } from '../../demo/generateDevices.js';

const NOW = new Date('2027-03-01T18:00:00Z');

function generateAllDevices(now = NOW) {
  return [...generateDevices(0, now), ...generateDevices(1, now)];
}

test('the same devices are generated on another day', () => {
  const getIdentity = ({ id, imei, status, agent }) => [id, imei, status, agent?.deviceToken];

  const laterDevices = generateAllDevices(new Date('2027-08-15T03:00:00Z'));

  assert.deepEqual(laterDevices.map(getIdentity), generateAllDevices().map(getIdentity));
});

test('every device has its own valid IMEI', () => {
  const imeis = generateAllDevices().map(({ imei }) => imei);

  assert.equal(new Set(imeis.filter(isValidImei)).size, imeis.length);
});

test('the first store has a device in every status', () => {
  const devices = generateDevices(0, NOW).filter(({ storeIndex }) => storeIndex === 0);

  assert.deepEqual(new Set(devices.map(({ status }) => status)), new Set(DEVICE_STATUSES));
});

test('the first company has a command with every outcome', () => {
  const outcomes = generateDevices(0, NOW).flatMap(({ commands }) =>
    commands.map(getCommandOutcome),
  );

  assert.deepEqual(
    new Set(outcomes),
    new Set(['pending', 'delivered', 'failed', 'cancelled', 'expired']),
  );
});

test('every command was allowed in the status that its device had', () => {
  for (const { imei, commands } of generateAllDevices()) {
    let status = 'active';
    for (const { type, state } of commands) {
      assert.ok(canReceiveCommand(status, type), `${imei} received ${type} while ${status}`);
      if (state === 'delivered') status = getStatusAfterDelivery(status, type);
    }
  }
});

for (const time of ['01:59', '09:00', '15:59', '16:01']) {
  const now = new Date(`2027-03-01T${time}:00Z`);

  test(`at ${time} UTC, every history is in order and in the past`, () => {
    for (const { enrolledAt, agent, commands } of generateAllDevices(now)) {
      const commandTimes = commands.flatMap(({ issuedAt, completedAt }) => [issuedAt, completedAt]);
      const times = [enrolledAt, agent?.connectedAt, ...commandTimes, now].filter(Boolean);
      assert.deepEqual(
        times,
        times.toSorted((first, second) => first - second),
      );
    }
  });

  test(`at ${time} UTC, an uncompleted command is expired only past its deadline`, () => {
    const commands = generateAllDevices(now).flatMap((device) => device.commands);

    for (const { state, expiresAt } of commands.filter(({ completedAt }) => !completedAt)) {
      assert.equal(state, expiresAt > now ? 'pending' : 'expired');
    }
  });
}
