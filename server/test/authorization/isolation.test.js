import assert from 'node:assert/strict';
import { test } from 'node:test';
import { UNKNOWN_MODEL_IMEI } from '@tenlo/dev/demo/demoCompanies.js';
import { signInAs } from '@tenlo/dev/testing/accountFactories.js';
import { signInAdministrator } from '@tenlo/dev/testing/backOfficeFactories.js';
import { assertError } from '@tenlo/dev/testing/responses.js';
import { getTac } from '@tenlo/domain/imei';
import { createCookieClient } from '../support/createCookieClient.js';
import { createRouteFixture } from '../support/createRouteFixture.js';
import { listRoutes } from '../support/listRoutes.js';
import { buildValidInput, sendRouteRequest } from '../support/routeRequests.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
const routes = await listRoutes(server.context);
const fixture = await createRouteFixture(server);

const employeeAtOtherStore = await signInAs(server, 'admin', { storeIndex: 1 });
const employeeOfOtherStore = await signInAs(server, 'admin', {
  storeIndex: 1,
  storeIds: [employeeAtOtherStore.store.id],
});
const employeeOfOtherCompany = await signInAs(server, 'admin', { companyIndex: 1 });
const { cookie } = await signInAdministrator(server, { companyIndex: 1 });
const administratorOfOtherCompany = createCookieClient(server, cookie.value);

/** Requests the fixture's rows, also through the filters of a list. */
function requestFixtureRows(client, route) {
  const input = buildValidInput(route, fixture);
  return sendRouteRequest(client, route, {
    ...input,
    query: { ...input.query, storeId: fixture.device.storeId },
  });
}

for (const route of routes.filter(({ url }) => url.startsWith('/devices'))) {
  test(`${route.name} requires a session at the device's own store`, async () => {
    assertError(
      await requestFixtureRows(employeeAtOtherStore, route),
      428,
      'store_session_required',
    );
  });

  test(`${route.name} hides an unassigned store`, async () => {
    assertError(await requestFixtureRows(employeeOfOtherStore, route), 404, 'not_found');
  });

  test(`${route.name} hides another company`, async () => {
    assertError(await requestFixtureRows(employeeOfOtherCompany, route), 404, 'not_found');
  });
}

const backOfficeRoutes = routes.filter(({ access }) => access === 'administrator');

for (const route of backOfficeRoutes.filter(({ schema }) => schema.params)) {
  test(`${route.name} hides another company's row`, async () => {
    assertError(await requestFixtureRows(administratorOfOtherCompany, route), 404, 'not_found');
  });
}

const backOfficeListRoutes = backOfficeRoutes.filter(
  ({ method, schema }) => method === 'GET' && !schema.params,
);

for (const route of backOfficeListRoutes) {
  test(`${route.name} returns nothing of another company`, async () => {
    const {
      device,
      idsByCollection,
      valuesByField: { imei, tac, email },
    } = fixture;
    const privateValues = [
      ...Object.values(idsByCollection),
      device.imei,
      imei,
      tac,
      email,
      getTac(UNKNOWN_MODEL_IMEI),
    ];

    const { status, body } = await sendRouteRequest(
      administratorOfOtherCompany,
      route,
      buildValidInput(route, fixture),
    );

    const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
    assert.equal(status, 200);
    assert.deepEqual(
      privateValues.filter((value) => text.includes(value)),
      [],
    );
  });
}
