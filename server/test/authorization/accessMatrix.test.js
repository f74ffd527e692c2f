import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRouteFixture } from '../support/createRouteFixture.js';
import { listRoutes } from '../support/listRoutes.js';
import { buildValidInput, sendRouteRequest } from '../support/routeRequests.js';
import { setUpServer } from '../support/setUpServer.js';
import { createCallers } from './createCallers.js';
import { getExpectedAccess } from './routePolicy.js';

const server = await setUpServer();
const routes = await listRoutes(server.context);
const fixture = await createRouteFixture(server);
const callers = await createCallers(server, fixture);

test('every route declares the access that the policy expects', () => {
  const mismatches = routes.filter(
    (route) => (route.access ?? 'public') !== getExpectedAccess(route),
  );

  assert.deepEqual(
    mismatches.map(({ name }) => name),
    [],
  );
});

for (const route of routes.filter((candidate) => getExpectedAccess(candidate) !== 'public')) {
  test(`${route.name} refuses every caller who is not ${getExpectedAccess(route)}`, async () => {
    for (const [description, client, reasonsByAccess] of callers) {
      const { [getExpectedAccess(route)]: expectedReason = 'unauthenticated' } = reasonsByAccess;
      if (expectedReason === null) continue;

      const { body } = await sendRouteRequest(client, route, buildValidInput(route, fixture));

      assert.deepEqual([description, body.reason], [description, expectedReason]);
    }
  });
}
