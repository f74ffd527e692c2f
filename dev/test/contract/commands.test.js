import assert from 'node:assert/strict';
import { before, beforeEach, test } from 'node:test';
import { HOUR_MS } from '@tenlo/domain/durations';
import { advanceClock, renewAccess, signInAs } from '../../testing/accountFactories.js';
import {
  cancelCommand,
  enrollDevice,
  issueCommand,
  readCommands,
  readDevice,
  startEnrollment,
} from '../../testing/deviceFactories.js';
import { assertError, countStatuses, sendConcurrently } from '../../testing/responses.js';
import { describeContract } from './describeContract.js';

describeContract('commands', (server) => {
  let supervisor;
  let device;
  before(async () => {
    supervisor = await signInAs(server, 'supervisor');
  });
  beforeEach(async () => {
    device = await enrollDevice(supervisor);
  });

  const sendCommand = (employee, body, headers) =>
    employee.post(`/devices/${device.id}/commands`, body, headers);

  test('leaves the device active while its lock is pending', async () => {
    const { id } = await issueCommand(supervisor, device, 'lock');

    const { status, lastStatusCommand } = await readDevice(supervisor, device);

    assert.equal(status, 'active');
    assert.deepEqual(lastStatusCommand, { id, type: 'lock', state: 'pending', error: null });
  });

  test('accepts one of 20 concurrent locks', async () => {
    const responses = await sendConcurrently(20, () => sendCommand(supervisor, { type: 'lock' }));

    assert.deepEqual(countStatuses(responses), { 201: 1, 409: 19 });
  });

  test('names the pending command in a conflict', async () => {
    const lock = await issueCommand(supervisor, device, 'lock');

    const response = await sendCommand(supervisor, { type: 'unlock' });

    assertError(response, 409, 'command_pending');
    assert.equal(response.body.command.id, lock.id);
  });

  test('accepts a message while a lock is pending', async () => {
    await issueCommand(supervisor, device, 'lock');

    await issueCommand(supervisor, device, 'message', 'Hola');

    assert.deepEqual(
      (await readCommands(supervisor, device)).map(({ type }) => type),
      ['message', 'lock'],
    );
  });

  test('pages the history', async () => {
    for (const text of ['1', '2', '3']) await issueCommand(supervisor, device, 'message', text);
    const path = `/devices/${device.id}/commands?limit=2`;
    const { nextCursor } = (await supervisor.get(path)).body;

    const { body } = await supervisor.get(`${path}&cursor=${nextCursor}`);

    assert.deepEqual([body.commands.map(({ text }) => text), body.nextCursor], [['1'], null]);
  });

  test('refuses to unlock an active device', async () => {
    assertError(await sendCommand(supervisor, { type: 'unlock' }), 422, 'invalid_transition');
  });

  test('refuses to lock an enrolling device', async () => {
    device = await startEnrollment(supervisor);

    assertError(await sendCommand(supervisor, { type: 'lock' }), 422, 'invalid_transition');
  });

  test("refuses an associate's lock", async () => {
    const associate = await signInAs(server, 'associate');

    assertError(await sendCommand(associate, { type: 'lock' }), 403, 'permission_denied');
  });

  test("refuses a supervisor's release", async () => {
    assertError(await sendCommand(supervisor, { type: 'release' }), 403, 'permission_denied');
  });

  test('counts a message in code points after trimming and normalization', async () => {
    const text = ` ${'📱'.repeat(159)}n\u0303 `;

    const command = await issueCommand(supervisor, device, 'message', text);

    assert.equal(command.text, `${'📱'.repeat(159)}ñ`);
  });

  for (const [description, text] of [
    ['no', undefined],
    ['blank', '  '],
    ['161 characters of', 'a'.repeat(161)],
  ]) {
    test(`refuses a message with ${description} text`, async () => {
      assertError(await sendCommand(supervisor, { type: 'message', text }), 400, 'invalid_request');
    });
  }

  test('returns the same command for a repeated Idempotency-Key', async () => {
    const headers = { 'idempotency-key': 'key-1' };
    const first = await sendCommand(supervisor, { type: 'lock' }, headers);

    const second = await sendCommand(supervisor, { type: 'lock' }, headers);

    assert.deepEqual([second.status, second.body.id], [201, first.body.id]);
  });

  test('refuses a repeated Idempotency-Key with another body', async () => {
    const headers = { 'idempotency-key': 'key-1' };
    await sendCommand(supervisor, { type: 'message', text: 'Hola' }, headers);

    assertError(await sendCommand(supervisor, { type: 'lock' }, headers), 400, 'invalid_request');
  });

  test('reports a cancelled command as failed', async () => {
    const { body } = await cancelCommand(
      supervisor,
      await issueCommand(supervisor, device, 'lock'),
    );

    assert.deepEqual([body.state, body.error], ['failed', 'cancelled']);
  });

  test("requires the permission of a command's type to cancel it", async () => {
    const associate = await signInAs(server, 'associate');
    const lock = await issueCommand(supervisor, device, 'lock');

    assertError(await cancelCommand(associate, lock), 403, 'permission_denied');
  });

  test('accepts the same type again after a cancellation', async () => {
    await cancelCommand(supervisor, await issueCommand(supervisor, device, 'lock'));

    assert.equal((await sendCommand(supervisor, { type: 'lock' })).status, 201);
  });

  test('accepts the same type again after 72 hours without delivery', async () => {
    await issueCommand(supervisor, device, 'lock');
    await advanceClock(server, 72 * HOUR_MS);
    await renewAccess(supervisor);

    await issueCommand(supervisor, device, 'lock');

    assert.deepEqual(
      (await readCommands(supervisor, device)).map(({ state }) => state),
      ['pending', 'expired'],
    );
  });
});
