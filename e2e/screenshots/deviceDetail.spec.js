import { seedDemoData } from '@tenlo/dev/demo/seedDemoData.js';
import { activatePhone, generateImei } from '@tenlo/dev/testing/deviceFactories.js';
import { pressButton } from '../support/accountSteps.js';
import { DEMO_DEVICES, findDemoDevice } from '../support/demoInventory.js';
import { submitEnrollment } from '../support/enrollmentSteps.js';
import {
  dismissSheet,
  getCommandButton,
  openDevice,
  readActivationCode,
} from '../support/inventorySteps.js';
import { holdRequests } from '../support/preview.js';
import { expect, test } from '../support/screenshotTest.js';

const DETAIL_URL = /\/devices\/[\w-]+$/;
const DEVICE_RESOURCE_URL = /\/devices\/[\w-]+/;

const goBack = (page) => page.getByRole('button', { name: 'Back', exact: true }).click();

test.beforeEach(({ server }) => seedDemoData(server));

test('each status', async ({ page, openAppAs, captureState }) => {
  await openAppAs('supervisor');
  await openDevice(
    page,
    findDemoDevice(({ commands }) => commands.length === 5),
  );
  await captureState('01-active-supervisor', 'Delivered');

  await pressButton(page, 'View photo: IMEI label');
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureState('02-photo-viewer');
  await page.route(/\/photos\/box$/, (route) => route.abort());
  await page.getByRole('radio', { name: 'View photo: Box' }).click();
  await captureState('03-photo-error', 'The photo did not load');
  await goBack(page);
  await goBack(page);

  await openDevice(page, DEMO_DEVICES.locked);
  await captureState('04-locked', 'Delivered');
  await goBack(page);

  await openDevice(page, DEMO_DEVICES.released);
  await captureState('05-released', 'Delivered');
  await goBack(page);

  await openDevice(page, DEMO_DEVICES.enrolling);
  await captureState('06-enrolling', 'Enrollment started');
  await pressButton(page, 'Discard');
  await captureState('07-discard-sheet', 'Discard this enrollment?');
  await pressButton(page, 'Discard enrollment');
  await pressButton(page, 'Enrollment discarded');
  await captureState('08-rejected', 'did not go through');
});

test('an associate connects a phone', async ({ page, server, openAppAs, captureState }) => {
  const device = findDemoDevice(
    ({ customerRef }) => customerRef === DEMO_DEVICES.notConnected.customerRef,
  );
  await openAppAs('associate');
  await openDevice(page, device);
  await captureState('09-not-connected', 'No actions yet');

  const activationCode = await readActivationCode(page);
  await captureState('10-activation-code');

  const phone = await activatePhone(server, { imei: device.imei, activationCode });
  await phone.checkIn();
  await captureState('11-connected', 'Phone connected');

  await dismissSheet(page);
  await captureState('12-associate-no-history');
});

test('an administrator', async ({ page, openAppAs, captureState }) => {
  await openAppAs('admin');
  await openDevice(page, DEMO_DEVICES.locked);
  await captureState('13-admin', 'Delivered');

  await pressButton(page, 'Reconnect this phone');
  await captureState('14-reconnect-sheet', 'Disconnect and continue');
});

test('loading and not found', async ({ page, server, openAppAs, captureState }) => {
  await openAppAs('supervisor');
  const releaseDevice = await holdRequests(page, DEVICE_RESOURCE_URL);
  await openDevice(page, DEMO_DEVICES.enrolling);
  await captureState('15-loading');

  const { id } = findDemoDevice(({ status }) => status === 'enrolling');
  for (const table of ['audit_events', 'device_photos']) {
    await server.context.database.execute(`DELETE FROM ${table} WHERE device_id = $1`, [id]);
  }
  await server.context.database.execute('DELETE FROM devices WHERE id = $1', [id]);
  releaseDevice();
  await captureState('16-not-found', 'We could not find it');
});

test('offline', async ({ page, context, openAppAs, captureState }) => {
  await openAppAs('supervisor');
  await page.getByText(DEMO_DEVICES.active.customerRef).waitFor();
  await context.setOffline(true);
  await openDevice(page, DEMO_DEVICES.active);
  await captureState('17-offline', 'The history will load');

  await getCommandButton(page, 'Lock').click();
  await captureState('18-offline-sheet', 'This needs a connection');
});

test('a device that Inventory has not loaded', async ({ page, openAppAs, captureState }) => {
  await holdRequests(page, /\/devices\?/);
  await page.route(DETAIL_URL, (route) => route.abort());
  const releaseDevice = await holdRequests(page, DETAIL_URL);
  await openAppAs('supervisor');
  await submitEnrollment(page, generateImei());
  await pressButton(page, 'Enrollment confirmed');
  await captureState('19-skeleton', /^Device$/);

  releaseDevice();
  await captureState('20-error', 'No connection');
});
