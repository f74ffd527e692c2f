import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  advanceClock,
  createAccount,
  inviteEmployee,
} from '@tenlo/dev/testing/accountFactories.js';
import { DAY_MS, LIFETIMES_MS } from '@tenlo/domain/durations';
import { runMaintenance } from '../../src/maintenance/maintenanceService.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
const { database } = server.context;

const countTokens = ({ user }) =>
  database.queryValue('SELECT count(*) FROM app_tokens WHERE user_id = $1', [user.id]);
const countInvitations = ({ email }) =>
  database.queryValue('SELECT count(*) FROM invitations WHERE email = $1', [email]);

async function runMaintenanceAfter(durationMs) {
  await advanceClock(server, durationMs);
  await runMaintenance(server.context);
}

test('deletes an expired token', async () => {
  const employee = await createAccount(server, 'associate');

  await runMaintenanceAfter(LIFETIMES_MS.appToken);

  assert.equal(await countTokens(employee), 0);
});

test('keeps an unexpired token', async () => {
  const employee = await createAccount(server, 'associate');

  await runMaintenanceAfter(DAY_MS);

  assert.equal(await countTokens(employee), 1);
});

test('deletes an unused invitation 90 days after its expiry', async () => {
  const invitation = await inviteEmployee(server, 'associate');

  await runMaintenanceAfter(LIFETIMES_MS.invitation + 90 * DAY_MS);

  assert.equal(await countInvitations(invitation), 0);
});

test('keeps a recently expired invitation, which can be resent', async () => {
  const invitation = await inviteEmployee(server, 'associate');

  await runMaintenanceAfter(LIFETIMES_MS.invitation + DAY_MS);

  assert.equal(await countInvitations(invitation), 1);
});
