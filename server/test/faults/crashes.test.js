import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { signInAs } from '@tenlo/dev/testing/accountFactories.js';
import { requireSuccess } from '@tenlo/dev/testing/createHttpClient.js';
import { waitUntil } from '@tenlo/dev/testing/waitUntil.js';
import { terminateConnections } from '../support/databaseFaults.js';
import { runDeviceLifecycle } from '../support/mixedLoad.js';
import { readAuditActions } from '../support/readAuditActions.js';
import { startCluster } from '../support/startCluster.js';

const WORKER_COUNT = 6;
const KILL_COUNT = 4;

describe('two instances under load, with SIGKILL and terminated database connections', () => {
  const devices = [];
  const commands = [];
  let cluster;
  let employee;

  before(async () => {
    cluster = await startCluster(2);
    employee = await signInAs(cluster.devServer, 'supervisor');
    let isInjectingFaults = true;

    async function generateLoad() {
      while (isInjectingFaults) {
        const lifecycle = await runDeviceLifecycle(cluster, employee);
        devices.push(lifecycle.device);
        commands.push(...lifecycle.commands);
      }
    }

    async function injectFaults() {
      for (let index = 0; index < KILL_COUNT; index += 1) {
        await waitForProgress();
        await terminateConnections(cluster.devServer.databaseUrl);
        await waitForProgress();
        await cluster.killAndRestart(0);
      }
    }

    const workers = Array.from({ length: WORKER_COUNT }, generateLoad);
    await Promise.all([injectFaults().finally(() => (isInjectingFaults = false)), ...workers]);
  });

  after(() => cluster.close());

  function waitForProgress() {
    const initialCount = devices.length;
    return waitUntil(() => devices.length > initialCount);
  }

  async function readIdsAndValues(statement) {
    const rows = await cluster.devServer.context.database.queryRows(statement);
    return new Map(rows.map(({ id, value }) => [id, value]));
  }

  test('stores exactly the acknowledged devices, all active', async () => {
    assert.deepEqual(
      await readIdsAndValues('SELECT id, status AS value FROM devices'),
      new Map(devices.map(({ id }) => [id, 'active'])),
    );
  });

  test('stores exactly the acknowledged commands, all delivered', async () => {
    assert.deepEqual(
      await readIdsAndValues('SELECT id, state AS value FROM commands'),
      new Map(commands.map(({ id }) => [id, 'delivered'])),
    );
  });

  test('serves every acknowledged photo whole', async () => {
    for (const { path, bytes } of devices.flatMap(({ photos }) => photos)) {
      assert.equal((await requireSuccess(employee.get(path))).length, bytes);
    }
  });

  test('audits each enrollment and each photo once', async () => {
    const expectedActions = [
      'device.created',
      ...Array(4).fill('device.photo_added'),
      'device.enrolled',
    ];

    for (const { id } of devices) {
      const actions = await readAuditActions(cluster.devServer, id);
      assert.deepEqual(
        actions.filter((action) => expectedActions.includes(action)),
        expectedActions,
      );
    }
  });

  test('audits the issue and the delivery of each command once', async () => {
    for (const { id } of commands) {
      assert.deepEqual(await readAuditActions(cluster.devServer, id), [
        'command.issued',
        'command.delivered',
      ]);
    }
  });
});
