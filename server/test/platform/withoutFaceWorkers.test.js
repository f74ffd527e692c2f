import { test } from 'node:test';
import { signInAs, verifyFace } from '@tenlo/dev/testing/accountFactories.js';
import { assertError } from '@tenlo/dev/testing/responses.js';
import { startCluster } from '../support/startCluster.js';

test('answers a face check with 503 when FACE_WORKER_COUNT is 0', async (t) => {
  const cluster = await startCluster(1, { FACE_WORKER_COUNT: 0 });
  t.after(() => cluster.close());
  const employee = cluster.routeToInstance(await signInAs(cluster.devServer, 'associate'));

  const response = await verifyFace(employee);

  assertError(response, 503, 'service_unavailable');
});
