import { advanceClock } from '@tenlo/dev/testing/accountFactories.js';
import { createSetupLink, signInToNewCompany } from '@tenlo/dev/testing/backOfficeFactories.js';
import { DAY_MS } from '@tenlo/domain/durations';
import { test } from '../support/backOffice/screenshotTest.js';
import { API_ROUTE, clickButton, fillFields } from '../support/backOffice/steps.js';
import { DEMO_DEVICES, addLargeFleet, applyLongNames } from '../support/demoInventory.js';
import { addVirtualAuthenticator } from '../support/virtualAuthenticator.js';

const OVERVIEW_ROUTE = '**/admin/api/overview*';

test('sign-in and passkey setup', async ({ page, server, captureState }) => {
  await addVirtualAuthenticator(page);
  await page.goto(`${server.url}/admin`);
  await captureState('01-sign-in', 'Sign in with a passkey');
  await clickButton(page, 'Sign in with a passkey');
  await captureState('02-sign-in-cancelled', 'The passkey was not confirmed');

  const { url } = await createSetupLink(server, { email: 'ana.ruiz@norte.test' });
  await page.goto(url);
  await captureState('03-setup', 'Create your passkey');
  await page.goto(`${server.url}/admin/setup#unknown`);
  await captureState('04-setup-link-invalid', 'This link no longer works');

  await page.route(API_ROUTE, (route) => route.abort());
  await page.goto(`${server.url}/admin/`);
  await captureState('05-server-unreachable', 'No connection');
});

test('overview', async ({ page, server, openPage, captureState }) => {
  await openPage('/');
  await captureState('06-overview', 'Recently enrolled');

  await addLargeFleet(server);
  await applyLongNames(server, DEMO_DEVICES.active);
  await page.reload();
  await captureState('07-overview-large-counts', 'Recently enrolled');

  const { database } = server.context;
  await database.execute('DELETE FROM refused_tacs');
  await database.execute('DELETE FROM deletion_requests');
  await database.execute('UPDATE invitations SET delivered_at = created_at');
  await page.reload();
  await captureState('08-overview-short-attention-list', 'Recently enrolled');

  await openPage('/', await signInToNewCompany(server));
  await captureState('09-setup-checklist', '0 of 3 done');
  await clickButton(page, 'Invite employee');
  await captureState('10-invitation-without-stores', 'No stores yet');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Add store');
  await fillFields(page, { Name: 'Plaza Sur', Coordinates: '19.3, -99.1' });
  await clickButton(page, 'Add store');
  await clickButton(page, 'Dismiss notification');
  await captureState('11-setup-checklist-started', '1 of 3 done');
});

test('loading and failures', async ({ page, openPage, captureState }) => {
  await page.route(OVERVIEW_ROUTE, () => {});
  await openPage('/');
  await captureState('12-overview-loading', 'Invite employee', { isLoading: true });

  await page.route(OVERVIEW_ROUTE, (route) => route.fulfill({ status: 502 }));
  await page.reload();
  await captureState('13-overview-error', 'Tenlo is unavailable');

  await page.route(OVERVIEW_ROUTE, (route) => route.fulfill({ json: {} }));
  await page.reload();
  await captureState('14-render-error', 'We could not show this page');

  await openPage('/unknown');
  await captureState('15-not-found', 'There is nothing at this address');
});

test('menus and an expired session', async ({ page, server, openPage, captureState }) => {
  await openPage('/stores');
  await clickButton(page, /Elena Vargas/);
  await captureState('16-account-menu', 'Sign out', { screen: 'desktop' });
  await page.keyboard.press('Escape');

  await advanceClock(server, DAY_MS);
  await clickButton(page, 'Edit Plaza Centro');
  await clickButton(page, 'Save changes');
  await captureState('17-session-expired', 'Your session ended');
});

test('navigation on a tablet', async ({ page, openPage, captureState }) => {
  await page.setViewportSize({ width: 768, height: 1024 });
  await openPage('/devices');
  await clickButton(page, 'Menu');
  await captureState('18-navigation-drawer', 'Audit log', { screen: 'tablet' });
});

test('empty lists', async ({ server, openPage, captureState }) => {
  const administrator = await signInToNewCompany(server);
  const titlesByPath = {
    devices: 'No devices yet',
    invitations: 'No invitations yet',
    stores: 'No stores yet',
    models: 'No models yet',
    blocklist: 'The blocklist is empty',
    'deletion-requests': 'No requests',
  };

  for (const [path, title] of Object.entries(titlesByPath)) {
    await openPage(`/${path}`, administrator);
    await captureState(`19-empty-${path}`, title);
  }
});
