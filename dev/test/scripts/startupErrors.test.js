import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { after, test } from 'node:test';
import { spawnDevServer } from './spawnDevServer.js';

// Occupies a port and drops every connection to it.
const socketServer = net.createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
await once(socketServer, 'listening');
after(() => socketServer.close());
const { port } = socketServer.address();

test('an unreachable database gives one line that names DATABASE_URL', async () => {
  const server = await spawnDevServer({ DATABASE_URL: `postgres://127.0.0.1:${port}/tenlo` });

  const { exitCode, errorOutput } = await server.exit;

  assert.equal(exitCode, 1);
  assert.match(errorOutput, /^Cannot use PostgreSQL .* Set DATABASE_URL .*\n$/);
});

for (const databaseUrl of ['tenlo_dev', 'localhost:5432', 'postgres://ana:se/cret@localhost']) {
  test(`DATABASE_URL=${databaseUrl} gives one line with the expected format`, async () => {
    const server = await spawnDevServer({ DATABASE_URL: databaseUrl });

    const { exitCode, errorOutput } = await server.exit;

    assert.equal(exitCode, 1);
    assert.match(errorOutput, /^DATABASE_URL must have the form postgres:.*\n$/);
  });
}

test('a busy port gives one line that names PORT', async () => {
  const server = await spawnDevServer({ PORT: port });

  assert.deepEqual(await server.exit, {
    exitCode: 1,
    errorOutput: `Port ${port} is in use. Free it, or set PORT to another port.\n`,
  });
});

test('a PORT that is not a number gives one line with the value', async () => {
  const server = await spawnDevServer({ PORT: 'http' });

  assert.deepEqual(await server.exit, {
    exitCode: 1,
    errorOutput: 'PORT must be a number from 0 to 65535, received http\n',
  });
});
