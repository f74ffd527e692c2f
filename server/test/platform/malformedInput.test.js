import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signInAs } from '@tenlo/dev/testing/accountFactories.js';
import { createHttpClient } from '@tenlo/dev/testing/createHttpClient.js';
import { connectPhone, enrollDevice } from '@tenlo/dev/testing/deviceFactories.js';
import { ERROR_STATUSES } from '@tenlo/domain/errors';
import fc from 'fast-check';
import { createCookieClient } from '../support/createCookieClient.js';
import { createRouteFixture } from '../support/createRouteFixture.js';
import { listRoutes } from '../support/listRoutes.js';
import { buildValidInput, getFieldNames, sendRouteRequest } from '../support/routeRequests.js';
import { setUpServer } from '../support/setUpServer.js';

const PROPERTY_OPTIONS = { seed: 8, numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 60) };

const server = await setUpServer();
const routes = await listRoutes(server.context);
const fixture = await createRouteFixture(server);

// Values at the edge of what JavaScript or PostgreSQL can represent.
const boundaryValues = fc.constantFrom(
  ...['', ' ', '\0', 'a\0b', '\ud800', '%', '\\', "'", '..', 'a'.repeat(5000), 'Mars/Olympus'],
  ...['0000-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z', '2027-02-30T00:00:00.000Z'],
  ...[-1, 0, 0.5, 5e-324, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308],
);
const scalars = fc.oneof(
  boundaryValues,
  fc.constantFrom(...Object.values(fixture.valuesByField)),
  fc.string({ unit: 'binary' }),
);
const values = fc.oneof(
  scalars,
  fc.array(scalars, { maxLength: 2 }),
  fc.jsonValue({ maxDepth: 2 }),
);
const cursors = fc
  .array(scalars, { minLength: 1, maxLength: 2 })
  .map((sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url'));

/** Inputs that differ from a valid one in one field, or in the whole body. */
function generateInputs(route) {
  const input = buildValidInput(route, fixture);
  const replaceField = (part, field, arbitrary) =>
    arbitrary.map((value) => ({ ...input, [part]: { ...input[part], [field]: value } }));

  const { params, querystring, body } = route.schema;
  return fc.oneof(
    values.map((value) => ({ ...input, body: JSON.stringify(value) })),
    ...getFieldNames(params).map((field) => replaceField('params', field, scalars)),
    ...getFieldNames(querystring).map((field) =>
      replaceField('query', field, field === 'cursor' ? cursors : scalars),
    ),
    ...getFieldNames(body).map((field) => replaceField('body', field, values)),
  );
}

const { deviceToken } = await connectPhone(
  server,
  fixture.employee,
  await enrollDevice(fixture.employee),
);

function createAuthorizedClient({ access }) {
  if (access === 'public') return createHttpClient(server.url);
  if (access === 'agent') return createHttpClient(server.url, { token: deviceToken });
  if (access === 'administrator') {
    return createCookieClient(server, fixture.administrator.cookie.value);
  }
  return signInAs(server, 'admin');
}

const resetRateLimits = () => server.context.database.execute('DELETE FROM rate_limit_events');

const routesWithInput = routes.filter(
  ({ schema }) => schema.params ?? schema.querystring ?? schema.body,
);

for (const route of routesWithInput) {
  test(`${route.name} accepts malformed input or refuses it with a reason`, async () => {
    const client = await createAuthorizedClient(route);

    const property = fc.asyncProperty(generateInputs(route), async (input) => {
      const { status, body } = await sendRouteRequest(client, route, input);

      assert.ok(status < 500, `Received status ${status}`);
      if (status >= 400) assert.equal(ERROR_STATUSES[body.reason], status);
    });

    await fc.assert(property.afterEach(resetRateLimits), PROPERTY_OPTIONS);
  });
}
