import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { createConsolePlugin } from '../../console/consoleRoutes.js';
import { registerMemoryConsoleRoutes } from '../../console/memoryConsoleRoutes.js';
import { startMemoryServer } from '../../memory/startMemoryServer.js';
import { signInAs } from '../../testing/accountFactories.js';
import { createHttpClient, requireSuccess } from '../../testing/createHttpClient.js';
import { readEligibility } from '../../testing/deviceFactories.js';
import { assertError } from '../../testing/responses.js';
import { startTestServer } from '../../testing/startTestServer.js';

const MADRID = { lat: 40.4168, lng: -3.7038 };
const PAGE_FILES = [
  'index.html',
  'domain/imei.js',
  'images/logo.svg',
  'font/index.css',
  'icons/wifi.svg',
];

const servers = {
  'real server': await startTestServer({ plugins: [createConsolePlugin({})] }),
  'in-memory API': await startMemoryServer(),
};
registerMemoryConsoleRoutes(servers['in-memory API']);

for (const [serverName, server] of Object.entries(servers)) {
  describe(`the console on the ${serverName}`, () => {
    const devConsole = createHttpClient(`${server.url}/dev`);
    after(() => server.close());

    test('serves the files that its page loads', async () => {
      for (const file of PAGE_FILES) {
        assert.equal((await devConsole.get(`/console/${file}`)).status, 200, file);
      }
    });

    test('adds the trailing slash that the relative URLs of its page need', async () => {
      const { headers } = await devConsole.get('/console');

      assert.equal(headers.location, '/dev/console/');
    });

    test('moves a store, so that presence is validated at the new coordinates', async () => {
      const employee = await signInAs(server, 'associate');
      const storeId = employee.store.id;

      await devConsole.put(`/stores/${storeId}/location`, MADRID);

      assert.equal((await employee.post('/sessions', { storeId, ...MADRID })).status, 201);
    });

    test('cannot move an unknown store', async () => {
      const response = await devConsole.put(`/stores/${randomUUID()}/location`, MADRID);

      assertError(response, 404, 'not_found');
    });

    test('refuses a clock advance that would overflow a date', async () => {
      const response = await devConsole.post('/clock', { advanceSeconds: 1e18 });

      assertError(response, 400, 'invalid_request');
    });

    test('offers sample IMEIs that have the eligibility of their names', async () => {
      const employee = await signInAs(server, 'associate');

      const { sampleImeis } = await requireSuccess(devConsole.get('/demo'));

      assert.equal((await readEligibility(employee, sampleImeis.eligible)).eligible, true);
      assert.equal(
        (await readEligibility(employee, sampleImeis.blocklisted)).reason,
        'blocklisted',
      );
      assert.equal(
        (await readEligibility(employee, sampleImeis.unknownModel)).reason,
        'unknown_model',
      );
    });
  });
}
