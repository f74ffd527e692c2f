import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import os from 'node:os';
import { test } from 'node:test';
import { createTemporaryDatabase } from '@tenlo/dev/server/databases.js';
import { startSmtpServer } from '@tenlo/dev/server/startSmtpServer.js';
import { spawnProductionServer } from '@tenlo/dev/testing/spawnProductionServer.js';

test('applies each migration once when two instances start on an empty database', async (t) => {
  const database = await createTemporaryDatabase();
  const smtpServer = await startSmtpServer();
  t.after(() => Promise.all([database.drop(), smtpServer.close()]));
  const variables = {
    DATABASE_URL: database.url,
    PHOTO_DIRECTORY: os.tmpdir(),
    SMTP_URL: smtpServer.url,
  };

  const instances = await Promise.all([
    spawnProductionServer(variables),
    spawnProductionServer(variables),
  ]);
  await Promise.all(instances.map((instance) => instance.stop()));

  const output = instances.map((instance) => instance.getOutput()).join('');
  const migrationFiles = await readdir(new URL('../../migrations', import.meta.url));
  assert.equal(output.match(/Applied migration/g).length, migrationFiles.length);
});
