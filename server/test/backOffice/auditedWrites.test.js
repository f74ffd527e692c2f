import assert from 'node:assert/strict';
import { test } from 'node:test';
import { UNKNOWN_MODEL_IMEI } from '@tenlo/dev/demo/demoCompanies.js';
import { generateEmail } from '@tenlo/dev/testing/accountFactories.js';
import { generateImei } from '@tenlo/dev/testing/deviceFactories.js';
import { createUnapprovedEmployee } from '@tenlo/dev/testing/stageFactories.js';
import { getTac } from '@tenlo/domain/imei';
import { readBody } from '../support/backOfficeRequests.js';
import { STORE_FIELDS } from '../support/companyFactories.js';
import { createCookieClient } from '../support/createCookieClient.js';
import { createRouteFixture } from '../support/createRouteFixture.js';
import { listRoutes } from '../support/listRoutes.js';
import { addBackOfficePasskey } from '../support/passkeyFactories.js';
import { buildValidInput, sendRouteRequest } from '../support/routeRequests.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
const routes = await listRoutes(server.context);
const writeRoutes = routes.filter(
  ({ method, access }) => method !== 'GET' && access === 'administrator',
);

// For the routes where the fixture's own input would be refused or would change nothing.
const INPUT_BUILDERS = {
  'PATCH /admin/api/devices/:id': () => ({ body: { customerRef: 'CR-2' } }),
  'POST /admin/api/devices/:id/commands': () => ({ body: { type: 'message', text: 'Hola' } }),
  'POST /admin/api/invitations': ({ body }) => ({ body: { ...body, email: generateEmail() } }),
  'PATCH /admin/api/employees/:id': () => ({ body: { status: 'disabled' } }),
  'POST /admin/api/stores': () => ({ body: STORE_FIELDS }),
  'PUT /admin/api/stores/:id': ({ body }) => ({ body: { ...body, radiusM: 300 } }),
  'POST /admin/api/models': ({ body }) => ({ body: { ...body, tacs: ['35000002'] } }),
  'POST /admin/api/models/import': () => ({
    body: Buffer.from('tac,brand,model\n35000003,Nokia,C32'),
  }),
  'DELETE /admin/api/refused-tacs/:tac': () => ({ params: { tac: getTac(UNKNOWN_MODEL_IMEI) } }),
  'POST /admin/api/blocklist': () => ({ body: { imei: generateImei() } }),
  'POST /admin/api/blocklist/import': () => ({ body: Buffer.from(`imei\n${generateImei()}`) }),

  async 'POST /admin/api/employees/:id/face-approval'() {
    const { user } = await createUnapprovedEmployee(server, 'associate');
    return { params: { id: user.id } };
  },

  async 'DELETE /admin/api/employees/:id/passkeys/:passkeyId'(input, { administrator }) {
    await addBackOfficePasskey(server, administrator);
    await addBackOfficePasskey(server, administrator);
    const { id, backOfficePasskeys } = await readBody(
      administrator,
      `/employees/${administrator.user.id}`,
    );
    return { params: { id, passkeyId: backOfficePasskeys[0].id } };
  },
};

function countAuditEvents({ user }) {
  const statement = 'SELECT count(*) FROM audit_events WHERE user_id = $1';
  return server.context.database.queryValue(statement, [user.id]);
}

for (const route of writeRoutes) {
  test(`${route.name} writes an audit event`, async () => {
    const fixture = await createRouteFixture(server);
    const { administrator } = fixture;
    const defaultInput = buildValidInput(route, fixture);
    const input = {
      ...defaultInput,
      ...(await INPUT_BUILDERS[route.name]?.(defaultInput, fixture)),
    };
    const previousCount = await countAuditEvents(administrator);

    const client = createCookieClient(server, administrator.cookie.value);
    const { status } = await sendRouteRequest(client, route, input);

    assert.ok(
      (await countAuditEvents(administrator)) > previousCount,
      `No event after status ${status}`,
    );
  });
}
