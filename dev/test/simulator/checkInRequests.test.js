import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import express from 'express';
import { createPhoneState } from '../../simulator/phoneState.js';
import { startSimulatedPhone } from '../../simulator/simulatedPhone.js';
import { waitUntil } from '../../testing/waitUntil.js';

const IDLE = [200, { status: 'active', commands: [], lockScreen: null }];
const LOCK_PENDING = [200, { ...IDLE[1], commands: [{ id: 'a', type: 'lock' }] }];
const UNAVAILABLE = [503, { reason: 'service_unavailable' }];

/** Answers a phone's check-ins with `responses`, and returns the body of its next check-in. */
async function getCheckInAfter(testContext, responses) {
  const requestBodies = [];
  const server = express()
    .post('/agent/check-in', express.json(), (request, response) => {
      const [status, body] = responses[requestBodies.length] ?? [];
      requestBodies.push(request.body);
      if (status) response.status(status).json(body);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const serverUrl = `http://127.0.0.1:${server.address().port}`;
  const phone = startSimulatedPhone(createPhoneState({ deviceToken: 'token' }), { serverUrl });
  testContext.after(() => {
    phone.stop();
    server.close().closeAllConnections();
  });
  return waitUntil(() => requestBodies[responses.length]);
}

test('an idle phone holds a long poll', async (t) => {
  const checkIn = await getCheckInAfter(t, [IDLE]);

  assert.deepEqual(checkIn, { commandResults: [], timeoutSeconds: 50 });
});

test('a result that the server failed to record is reported again', async (t) => {
  const checkIn = await getCheckInAfter(t, [LOCK_PENDING, UNAVAILABLE, LOCK_PENDING]);

  assert.deepEqual(checkIn.commandResults, [{ commandId: 'a', state: 'delivered' }]);
});
