import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDeviceAlerts } from '../src/features/devices/getDeviceAlerts.js';

const NOW = new Date('2027-01-08T12:00:00Z');
const CONNECTED_DEVICE = {
  status: 'active',
  connectedAt: '2026-12-01T12:00:00Z',
  lastCheckInAt: '2027-01-01T12:00:01Z',
  lastStatusCommand: null,
};

const CASES = [
  ['checked in within 7 days', {}, []],
  ['last checked in 7 days ago', { lastCheckInAt: '2027-01-01T12:00:00Z' }, ['out_of_contact']],
  ['was detached after its last check-in', { connectedAt: null }, ['never_connected']],
  ['was released without connecting', { status: 'released', connectedAt: null }, []],
  ['has a failed command', { lastStatusCommand: { state: 'failed' } }, ['command_failed']],
  ['has an expired command', { lastStatusCommand: { state: 'expired' } }, ['command_expired']],
  ['has a cancelled command', { lastStatusCommand: { state: 'failed', error: 'cancelled' } }, []],
  [
    'has a pending command and no connection',
    { lastStatusCommand: { state: 'pending' }, connectedAt: null },
    ['command_pending', 'never_connected'],
  ],
];

for (const [description, fields, expectedAlerts] of CASES) {
  test(`a device that ${description} has the alerts [${expectedAlerts}]`, () => {
    assert.deepEqual(getDeviceAlerts({ ...CONNECTED_DEVICE, ...fields }, NOW), expectedAlerts);
  });
}
