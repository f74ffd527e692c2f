import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { after, test } from 'node:test';
import { createTemporaryDatabase } from '@tenlo/dev/server/databases.js';
import { createLogger } from '../../src/createLogger.js';
import { createDatabase } from '../../src/database/createDatabase.js';

// The AuthenticationOk and ReadyForQuery messages of PostgreSQL's protocol.
const HANDSHAKE_RESPONSE = Buffer.from('R\0\0\0\x08\0\0\0\0Z\0\0\0\x05I', 'latin1');

const temporaryDatabase = await createTemporaryDatabase();
after(() => temporaryDatabase.drop());

function openDatabase(t, databaseUrl) {
  const logger = createLogger('error');
  const database = createDatabase({ databaseUrl, logger, poolSize: 1, statementTimeoutMs: 500 });
  t.after(() => database.close());
  return database;
}

function runSlowTransaction(database) {
  return database.runTransaction((transaction) => transaction.execute('SELECT pg_sleep(60)'));
}

test('rejects a statement that exceeds the timeout', async (t) => {
  const database = openDatabase(t, temporaryDatabase.url);

  await assert.rejects(runSlowTransaction(database), { reason: 'service_unavailable' });
});

test('runs the next statement after a timeout', async (t) => {
  const database = openDatabase(t, temporaryDatabase.url);
  await assert.rejects(runSlowTransaction(database));

  assert.equal(await database.queryValue('SELECT 1'), 1);
});

test('times out on a database that connects and then stops responding', async (t) => {
  const unresponsiveServer = net.createServer((socket) => {
    socket.once('data', () => socket.write(HANDSHAKE_RESPONSE));
  });
  await once(unresponsiveServer.listen(0, '127.0.0.1'), 'listening');
  t.after(() => unresponsiveServer.close());
  const database = openDatabase(
    t,
    `postgres://tenlo@127.0.0.1:${unresponsiveServer.address().port}/tenlo`,
  );

  await assert.rejects(database.execute('SELECT 1'), { reason: 'service_unavailable' });
});
