import { seedDemoData } from '@tenlo/dev/demo/seedDemoData.js';
import { signInAs } from '@tenlo/dev/testing/accountFactories.js';
import { connectPhone, issueCommand, readCommands } from '@tenlo/dev/testing/deviceFactories.js';
import { getHeading, pressButton } from '../support/accountSteps.js';
import {
  DEMO_DEVICES,
  LONG_CUSTOMER_REF,
  LONG_MESSAGE,
  applyLongNames,
  findDemoDevice,
} from '../support/demoInventory.js';
import {
  confirmCommand,
  dismissSheet,
  getCommandButton,
  getDeviceRow,
  getStatusTag,
  openDevice,
} from '../support/inventorySteps.js';
import { holdRequests, keepScrolledTo } from '../support/preview.js';
import { expect, test } from '../support/screenshotTest.js';

const ISSUE_URL = /\/commands$/;
const HISTORY_URL = /\/commands\?/;

test.beforeEach(({ server }) => seedDemoData(server));

test('sheets and outcomes', async ({ page, server, openAppAs, captureState }) => {
  const device = findDemoDevice(
    ({ status, commands }) => status === 'active' && commands.length === 1 && commands[0].text,
  );
  const admin = await openAppAs('admin');
  const phone = await connectPhone(server, admin, device);
  const reportLatestResult = async (...result) =>
    phone.reportResult((await readCommands(admin, device))[0], ...result);

  await openDevice(page, device);
  await getCommandButton(page, 'Lock').click();
  await captureState('01-lock-sheet', 'Lock this phone?');
  await pressButton(page, 'Lock phone');
  await captureState('02-pending', 'Lock is on its way');
  await pressButton(page, 'Cancel the lock');
  await captureState('03-cancelled', 'Lock cancelled');

  await confirmCommand(page, 'Lock');
  await reportLatestResult('failed', 'Device policy service unavailable');
  await captureState('04-failed', 'Lock failed');

  const releaseHistory = await holdRequests(page, HISTORY_URL);
  await confirmCommand(page, 'Lock');
  await reportLatestResult();
  await pressButton(page, 'Cancel the lock');
  await captureState('05-late-cancel', 'The lock already arrived');
  releaseHistory();
  await dismissSheet(page);
  await expect(getStatusTag(page, 'Locked')).toBeVisible();
  await captureState('06-delivered', 'Phone locked');

  await getCommandButton(page, 'Unlock').click();
  await captureState('07-unlock-sheet', 'Unlock this phone?');
  await page.route(ISSUE_URL, (route) => route.abort());
  await pressButton(page, 'Unlock phone');
  await captureState('08-request-failed', 'No connection');
  await dismissSheet(page);

  await getCommandButton(page, 'Message').click();
  await expect(page.getByRole('textbox')).toBeFocused();
  await captureState('09-message-sheet');
  await dismissSheet(page);

  await getCommandButton(page, 'Release').click();
  await page.getByRole('textbox').fill('RELEASE');
  await captureState('10-release-sheet');
});

test('an expired lock', async ({ page, openAppAs, captureState }) => {
  await openAppAs('supervisor');
  await openDevice(
    page,
    findDemoDevice(({ commands }) => commands.some(({ state }) => state === 'expired')),
  );
  await captureState('11-expired', 'was offline for 72 hours');
});

test('a phone that is not connected', async ({ page, openAppAs, captureState }) => {
  await openAppAs('supervisor');
  await openDevice(page, DEMO_DEVICES.notConnected);
  await getCommandButton(page, 'Lock').click();
  await captureState('12-lock-not-connected', 'is not connected yet');
});

test('long texts and a long history', async ({ page, server, openApp, captureState }) => {
  const device = findDemoDevice(
    ({ customerRef }) => customerRef === DEMO_DEVICES.locked.customerRef,
  );
  const admin = await signInAs(server, 'admin', {
    name: 'María de los Ángeles Hernández Villaseñor',
  });
  const phone = await connectPhone(server, admin, device);
  for (let index = 0; index < 10; index += 1) {
    await phone.reportResult(
      await issueCommand(admin, device, index % 2 === 0 ? 'unlock' : 'lock'),
    );
  }
  await applyLongNames(server, device);
  await openApp(admin);
  await getDeviceRow(page, { customerRef: LONG_CUSTOMER_REF }).click();
  // On a phone, a multiline field grows with its text.
  await page.addStyleTag({ content: 'textarea { field-sizing: content; }' });

  await getCommandButton(page, 'Message').click();
  await page.getByRole('textbox').fill(`${LONG_MESSAGE} Gracias.`);
  await captureState('13-message-too-long');
  await page.getByRole('textbox').fill(LONG_MESSAGE);
  await captureState('14-longest-message');
  await pressButton(page, 'Send message');
  await captureState('15-long-names', 'Message is on its way');

  await keepScrolledTo(getHeading(page, 'History'));
  await captureState('16-long-history');
  await keepScrolledTo(page.getByRole('button', { name: 'Show earlier' }));
  await captureState('17-history-end');
});

test('a sheet that is closed during its request', async ({ page, openAppAs, captureState }) => {
  await openAppAs('supervisor');
  await openDevice(page, DEMO_DEVICES.active);
  await holdRequests(page, ISSUE_URL);
  await getCommandButton(page, 'Lock').click();
  await pressButton(page, 'Lock phone');
  await dismissSheet(page);
  await captureState('18-sending', 'Sending the lock');
});
