import { BLOCKLISTED_IMEI } from '@tenlo/dev/demo/demoCompanies.js';
import { findStore, validateStore } from '@tenlo/dev/testing/accountFactories.js';
import { generateImei } from '@tenlo/dev/testing/deviceFactories.js';
import { getHeading, openTab, pressButton } from '../support/accountSteps.js';
import { LONG_CUSTOMER_REF } from '../support/demoInventory.js';
import {
  enterImei,
  saveDraft,
  signInAtLongNamedStore,
  waitUntilEnabled,
} from '../support/enrollmentSteps.js';
import { holdRequests } from '../support/preview.js';
import { test } from '../support/screenshotTest.js';

test('from waiting to an outcome', async ({ page, context, openAppAs, captureState }) => {
  await openAppAs('associate');
  await getHeading(page, 'No devices yet').waitFor();
  await context.setOffline(true);
  await saveDraft(page, BLOCKLISTED_IMEI, LONG_CUSTOMER_REF);
  await saveDraft(page, generateImei());
  await captureState('01-scanner-with-drafts');
  await openTab(page, 'Inventory');
  await captureState('02-inventory-with-drafts');
  await pressButton(page, '2 enrollments waiting to send');
  await captureState('03-waiting');

  const releaseUpload = await holdRequests(page, '**/photos/imei');
  await context.setOffline(false);
  await page.getByText('2 of 4 photos sent').waitFor();
  await captureState('04-uploading');

  await releaseUpload();
  await pressButton(page, '1 phone enrolled');
  await captureState('05-rejected');

  await pressButton(page, 'Discard');
  await pressButton(page, 'Discard enrollment');
  await getHeading(page, 'Discard this enrollment?').waitFor({ state: 'hidden' });
  await captureState('06-nothing-left');
});

test('drafts that cannot be sent', async ({ page, server, openApp, captureState }) => {
  const employee = await signInAtLongNamedStore(server);
  await openApp(employee);
  await page.route('**/photos/*', (route) => route.abort());
  await saveDraft(page, generateImei());
  await pressButton(page, '1 enrollment waiting to send');
  await captureState('07-retrying');

  await validateStore(employee, await findStore(employee, 'Galerías Norte'));
  await openApp(employee);
  await pressButton(page, '1 enrollment waiting to send');
  await captureState('08-needs-store-validation');
});

test('a draft that is entered twice, then reopened', async ({
  page,
  context,
  openAppAs,
  captureState,
}) => {
  await openAppAs('associate');
  await context.setOffline(true);
  const imei = generateImei();
  await saveDraft(page, imei);
  await enterImei(page, imei);
  await waitUntilEnabled(page, 'Scan another');
  await captureState('09-duplicate', 'Already in your drafts');

  await pressButton(page, 'View drafts');
  await pressButton(page, 'Edit');
  await openTab(page, 'Inventory');
  await pressButton(page, '1 unfinished enrollment');
  await captureState('10-unfinished', 'Finish it at');
});
