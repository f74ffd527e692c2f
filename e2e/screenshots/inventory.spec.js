import { UNKNOWN_MODEL_IMEI } from '@tenlo/dev/demo/demoCompanies.js';
import { seedDemoData } from '@tenlo/dev/demo/seedDemoData.js';
import { advanceClock, renewAccess, signInAs } from '@tenlo/dev/testing/accountFactories.js';
import { connectPhone, enrollDevice, issueCommand } from '@tenlo/dev/testing/deviceFactories.js';
import { LIFETIMES_MS } from '@tenlo/domain/durations';
import { pressButton } from '../support/accountSteps.js';
import { DEMO_DEVICES, addLargeFleet, applyLongNames } from '../support/demoInventory.js';
import { searchInventory, selectStatusChip } from '../support/inventorySteps.js';
import { holdRequests, keepScrolledTo } from '../support/preview.js';
import { test } from '../support/screenshotTest.js';

const LIST_URL = /\/devices\?/;
const NEXT_PAGE_URL = /\/devices\?.*cursor=/;

function waitForCache(page) {
  return page.waitForFunction(() =>
    localStorage.getItem('tenlo:inventoryCache')?.includes('"isSynchronized":"true"'),
  );
}

test('list, filters and search', async ({ page, server, openAppAs, captureState }) => {
  await seedDemoData(server);
  const releaseList = await holdRequests(page, LIST_URL);
  await openAppAs('supervisor');
  await captureState('01-skeleton');

  releaseList();
  await captureState('02-list', DEMO_DEVICES.active.customerRef);

  await selectStatusChip(page, 'Locked');
  await captureState('03-filtered');

  await searchInventory(page, 'nokia');
  await captureState('04-no-match-in-filter', 'No matches');

  await pressButton(page, 'Search all devices');
  await captureState('05-no-match', 'Try the last digits');

  await searchInventory(page, 'moto g');
  await captureState('06-searching', 'Moto G');

  await searchInventory(page, '');
  await holdRequests(page, NEXT_PAGE_URL);
  await keepScrolledTo(page.getByRole('progressbar'));
  await captureState('07-loading-more', DEMO_DEVICES.lastOnPage.customerRef);
});

test('scan to find', async ({ page, openAppAs, scriptPreview, server, captureState }) => {
  await seedDemoData(server);
  await openAppAs('supervisor');
  await pressButton(page, 'Scan to find');
  await captureState('08-scan', 'IMEI 1');

  await scriptPreview({ barcode: UNKNOWN_MODEL_IMEI });
  await captureState('09-scan-not-found', 'Not in this store');

  await pressButton(page, 'Back');
  await scriptPreview({ cameraPermission: 'denied' });
  await pressButton(page, 'Scan to find');
  await captureState('10-scan-camera-denied', 'Open settings');
});

test('an error without a cache, then an empty store', async ({ page, openAppAs, captureState }) => {
  await page.route(LIST_URL, (route) => route.abort());
  await openAppAs('supervisor');
  await captureState('11-error', 'No connection');

  await page.unroute(LIST_URL);
  await pressButton(page, 'Retry');
  await captureState('12-no-devices', 'No devices yet');
});

test('row markers and an empty filter', async ({ page, server, openApp, captureState }) => {
  const supervisor = await signInAs(server, 'supervisor');
  async function lockNewDevice(customerRef) {
    const device = await enrollDevice(supervisor, { customerRef });
    const phone = await connectPhone(server, supervisor, device);
    return { device, phone, lock: await issueCommand(supervisor, device, 'lock') };
  }

  await lockNewDevice('CR-204101');
  await advanceClock(server, LIFETIMES_MS.command);
  await renewAccess(supervisor);
  const failing = await lockNewDevice('CR-204115');
  await failing.phone.reportResult(failing.lock, 'failed', 'Device policy service unavailable');
  const locked = await lockNewDevice('CR-204129');
  await locked.phone.reportResult(locked.lock);
  await issueCommand(supervisor, locked.device, 'unlock');
  await lockNewDevice('CR-204143');
  await enrollDevice(supervisor, { customerRef: 'CR-204157' });

  await openApp(supervisor);
  await captureState('13-row-markers', 'Lock did not arrive');

  await selectStatusChip(page, 'Released');
  await captureState('20-empty-filter', 'No released devices');
});

test('the cache', async ({ page, context, server, openAppAs, captureState }) => {
  await seedDemoData(server);
  await openAppAs('supervisor');
  await waitForCache(page);

  await page.route(LIST_URL, (route) => route.abort());
  await page.reload();
  await captureState('14-cached-server-unreachable', 'Could not update');

  await context.setOffline(true);
  await captureState('15-cached-offline', 'You are offline');

  await page.clock.setSystemTime(Date.now() + LIFETIMES_MS.storeSession);
  await page.reload();
  await captureState('16-offline-session-expired', 'Your verification expired');
});

test('long names and five-digit counts', async ({
  page,
  context,
  server,
  openAppAs,
  captureState,
}) => {
  await seedDemoData(server);
  await addLargeFleet(server);
  await openAppAs('supervisor');
  await applyLongNames(server, DEMO_DEVICES.locked);
  await page.reload();
  await captureState('17-long-names', 'Enterprise Edition');

  await waitForCache(page);
  await context.setOffline(true);
  await captureState('18-partial-cache', 'Only the newest');

  await searchInventory(page, 'nokia');
  await captureState('19-partial-cache-no-match', 'No matches');
});
