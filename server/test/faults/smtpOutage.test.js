import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createAccount, generateEmail } from '@tenlo/dev/testing/accountFactories.js';
import { findRole, signInAdministrator } from '@tenlo/dev/testing/backOfficeFactories.js';
import { createHttpClient } from '@tenlo/dev/testing/createHttpClient.js';
import { waitUntil } from '@tenlo/dev/testing/waitUntil.js';
import { createCookieClient } from '../support/createCookieClient.js';
import { startCluster } from '../support/startCluster.js';

const cluster = await startCluster(1, { FACE_WORKER_COUNT: 0 });
after(() => cluster.close());
const {
  devServer,
  instances: [instance],
} = cluster;
await cluster.smtpServer.close();

function requestCode(email) {
  return createHttpClient(instance.url).post('/auth/otp/request', { email });
}

test('answers a code request with 202', async () => {
  const { email } = await createAccount(devServer, 'associate');

  assert.equal((await requestCode(email)).status, 202);
});

test("logs the failure without the recipient's address", async () => {
  const { email } = await createAccount(devServer, 'associate');
  const logOffset = instance.getOutput().length;

  await requestCode(email);

  await waitUntil(() => instance.getOutput().includes('SMTP delivery failed', logOffset));
  assert.equal(instance.getOutput().includes(email), false);
});

test('saves an invitation as undelivered', async () => {
  const administrator = await signInAdministrator(devServer);
  const role = await findRole(administrator, 'admin');
  const fields = { email: generateEmail(), roleId: role.id, storeIds: [], locale: 'es' };

  const { body } = await createCookieClient(instance, administrator.cookie.value).post(
    '/admin/api/invitations',
    fields,
  );

  assert.deepEqual([body.status, body.deliveredAt], ['pending', null]);
});
