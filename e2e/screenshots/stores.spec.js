import { createEnrolledAccount, signInAs } from '@tenlo/dev/testing/accountFactories.js';
import { buildFix, pressButton } from '../support/accountSteps.js';
import { LONG_STORE_NAME } from '../support/demoInventory.js';
import { holdRequests } from '../support/preview.js';
import { test } from '../support/screenshotTest.js';

const DISTRICTS = [
  'Azcapotzalco',
  'Coyoacán',
  'Iztacalco',
  'Lindavista',
  'Narvarte',
  'Tacubaya',
  'Tlalpan',
  'Xochimilco',
];

/** An employee who validated Plaza Centro yesterday and has to validate a store today. */
async function createRegularEmployee(server) {
  const employee = await signInAs(server, 'supervisor');
  const { database } = server.context;
  await database.execute('DELETE FROM store_sessions');
  await database.execute(
    "UPDATE user_stores SET last_validated_at = last_validated_at - interval '1 day'",
  );
  return employee;
}

test('choosing a store', async ({ page, server, openApp, scriptPreview, captureState }) => {
  const employee = await createRegularEmployee(server);
  const releaseStores = await holdRequests(page, '**/stores');
  await openApp(employee);
  await captureState('01-loading', 'Where are you today?');

  releaseStores();
  await captureState('02-list', 'Last used yesterday');

  const releaseValidation = await holdRequests(page, '**/sessions');
  await scriptPreview({ location: buildFix(employee.store, 400) });
  await pressButton(page, 'Validate presence');
  await captureState('03-locating', 'Finding your location');

  releaseValidation();
  await captureState('04-out-of-range', 'from Plaza Centro');
});

test('location failures', async ({ page, server, openApp, scriptPreview, captureState }) => {
  const employee = await createRegularEmployee(server);
  await openApp(employee);
  const mockFix = { ...buildFix(employee.store), mocked: true };
  const impreciseFix = { ...buildFix(employee.store, 900), accuracyM: 1500 };

  for (const [name, script, expectedText] of [
    ['05-mock-location', { location: mockFix }, 'simulated'],
    ['06-imprecise', { location: impreciseFix }, 'not precise enough'],
    ['07-permission-denied', { locationState: 'denied' }, 'cannot read your location'],
    ['08-location-off', { locationState: 'disabled' }, 'Location is turned off'],
    ['09-approximate', { locationState: 'approximate' }, 'needs your precise location'],
    ['10-timeout', { locationState: 'timeout' }, 'could not find your location'],
  ]) {
    await scriptPreview(script);
    await pressButton(page, 'Validate presence');
    await captureState(name, expectedText);
  }
});

test('many stores', async ({ page, server, openApp, scriptPreview, captureState }) => {
  await server.context.database.execute(
    `INSERT INTO stores (company_id, name, lat, lng)
     SELECT id, 'Sucursal ' || district, 19.4, -99.1 FROM companies, unnest($1::text[]) AS district`,
    [DISTRICTS],
  );
  const employee = await createRegularEmployee(server);
  await server.context.database.execute('UPDATE stores SET name = $2 WHERE id = $1', [
    employee.store.id,
    LONG_STORE_NAME,
  ]);
  await openApp(employee);
  await captureState('11-many', 'Coyoacán');

  await scriptPreview({ location: buildFix(employee.store, 1_234_500) });
  await pressButton(page, 'Validate presence');
  await captureState('12-far-long-name', 'You need to be within');

  await page.getByRole('radio', { name: 'Galerías Norte' }).click();
  await page.getByRole('searchbox').fill('Polanco');
  await captureState('13-no-match', 'No store has that name');
});

test('no stores', async ({ page, context, server, openApp, captureState }) => {
  await openApp(await createEnrolledAccount(server, 'associate', { storeIds: [] }));
  await captureState('14-none-assigned', 'You have no store yet');

  await context.setOffline(true);
  await pressButton(page, 'Check again');
  await captureState('15-offline', 'No connection');
});

test('a render error', async ({ page, server, openApp, captureState }) => {
  await page.route('**/stores', (route) => route.fulfill({ json: { stores: [null] } }));
  await openApp(await createEnrolledAccount(server, 'associate'));
  await captureState('16-render-error', 'Restart Tenlo');
});
