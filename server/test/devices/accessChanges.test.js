import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signInAs } from '@tenlo/dev/testing/accountFactories.js';
import { enrollDevice } from '@tenlo/dev/testing/deviceFactories.js';
import { assertError } from '@tenlo/dev/testing/responses.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
const { database } = server.context;

function overridePermissions({ user }, overrides) {
  return database.execute('UPDATE users SET permission_overrides = $2 WHERE id = $1', [
    user.id,
    overrides,
  ]);
}

test('applies a granted permission on the next request', async () => {
  const associate = await signInAs(server, 'associate');
  const device = await enrollDevice(associate);

  await overridePermissions(associate, { lock: true });

  assert.equal(
    (await associate.post(`/devices/${device.id}/commands`, { type: 'lock' })).status,
    201,
  );
});

test('ends the StoreSession when its store is unassigned', async () => {
  const associate = await signInAs(server, 'associate');

  await database.execute('DELETE FROM user_stores WHERE user_id = $1', [associate.user.id]);

  assertError(await associate.get('/devices'), 428, 'store_session_required');
});
