import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createHttpClient } from '@tenlo/dev/testing/createHttpClient.js';
import { assertError } from '@tenlo/dev/testing/responses.js';
import { spawnProductionServer } from '@tenlo/dev/testing/spawnProductionServer.js';
import { startProductionServer } from '@tenlo/dev/testing/startProductionServer.js';

const FINGERPRINT = Array(32).fill('AB').join(':');

const server = await startProductionServer({
  APPLE_TEAM_ID: 'TEAM123456',
  ANDROID_CERT_FINGERPRINTS: FINGERPRINT,
});
after(() => server.close());
const client = createHttpClient(server.url, { httpsAgent: server.httpsAgent });

test('answers the health check over TLS', async () => {
  assert.deepEqual((await client.get('/health')).body, { status: 'ok' });
});

test('has no dev routes', async () => {
  assertError(await client.get('/dev/emails'), 404, 'not_found');
});

test('associates the host with the iOS app', async () => {
  const { body } = await client.get('/.well-known/apple-app-site-association');

  assert.deepEqual(body.webcredentials.apps, ['TEAM123456.com.tenlo.app']);
});

test('associates the host with the Android app', async () => {
  const { body } = await client.get('/.well-known/assetlinks.json');

  assert.deepEqual(body[0].target, {
    namespace: 'android_app',
    package_name: 'com.tenlo.app',
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});

test('exits with only the list of problems when the configuration is invalid', async () => {
  const startup = spawnProductionServer({ ...server.environment, ENCRYPTION_KEY: '' });

  await assert.rejects(
    startup,
    /code 1:\nInvalid configuration:\n {2}- ENCRYPTION_KEY is required\n$/,
  );
});
