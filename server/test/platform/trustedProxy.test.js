import { after, test } from 'node:test';
import { createHttpClient } from '@tenlo/dev/testing/createHttpClient.js';
import { assertError, sendConcurrently } from '@tenlo/dev/testing/responses.js';
import { startCluster } from '../support/startCluster.js';

const cluster = await startCluster(1, { FACE_WORKER_COUNT: 0 });
after(() => cluster.close());
const proxy = createHttpClient(cluster.instances[0].url);

function sendInvalidCode(forwardedFor) {
  return proxy.post(
    '/invitations/redeem',
    { code: 'AAAAAAAA' },
    { 'x-forwarded-for': forwardedFor },
  );
}

await sendConcurrently(20, () => sendInvalidCode('203.0.113.7'));

test('limits the client address that the proxy reports', async () => {
  assertError(await sendInvalidCode('203.0.113.7'), 429, 'rate_limited');
});

test('does not limit another client behind the same proxy', async () => {
  assertError(await sendInvalidCode('203.0.113.8'), 404, 'invitation_not_found');
});

test("ignores an address that the client put before the proxy's", async () => {
  assertError(await sendInvalidCode('203.0.113.9, 203.0.113.7'), 429, 'rate_limited');
});
