import { randomUUID } from 'node:crypto';
import { activatePhone, issueCommand } from '@tenlo/dev/testing/deviceFactories.js';
import { test as screenshotTest } from '../support/backOffice/screenshotTest.js';
import { API_ROUTE, chooseMenuItem, clickButton, fillFields } from '../support/backOffice/steps.js';
import { DEMO_DEVICES, LONG_MESSAGE, applyLongNames } from '../support/demoInventory.js';

const test = screenshotTest.extend({
  /** Opens and returns the newest device that matches the list's `filters`. */
  openDevice: async ({ administrator, openPage }, provide) => {
    await provide(async (filters) => {
      const { body } = await administrator.get(`/devices?${new URLSearchParams(filters)}`);
      await openPage(`/devices/${body.devices[0].id}`);
      return body.devices[0];
    });
  },
});

test('device list', async ({ page, server, openPage, captureState }) => {
  await openPage('/devices');
  await captureState('01-list', DEMO_DEVICES.active.customerRef);
  await page.getByRole('combobox', { name: 'Condition' }).selectOption('Command pending');
  await clickButton(page, 'Export CSV');
  await captureState('02-export-menu', 'Separated by commas');

  await applyLongNames(server, DEMO_DEVICES.locked);
  await openPage('/devices?status=locked');
  await captureState('03-filtered-long-names', 'Enterprise Edition');
  await page.getByRole('searchbox').fill('Nokia');
  await captureState('04-no-match', 'No results');

  await page.route('**/admin/api/devices', () => {});
  await openPage('/devices');
  await captureState('05-list-loading', 'Export CSV', { isLoading: true });
  await page.route('**/admin/api/devices', (route) => route.abort());
  await page.reload();
  await captureState('06-list-error', 'No connection');
});

test('device statuses', async ({ page, openPage, openDevice, captureState }) => {
  await openDevice({ q: DEMO_DEVICES.active.customerRef });
  await captureState('07-active', 'No commands yet');
  await openDevice({ condition: 'unlock_undelivered' });
  await captureState('08-locked-unlock-expired', 'Unlock did not arrive');
  await clickButton(page, 'Unlock');
  await captureState('09-unlock-dialog', 'Unlock this phone?');
  await openDevice({ status: 'enrolling' });
  await captureState('10-enrolling', 'The enrollment is not finished');
  await openDevice({ status: 'released' });
  await captureState('11-released', 'Released from financing');
  await openDevice({ status: 'rejected' });
  await captureState('12-rejected', 'This enrollment was not completed');
  await openPage(`/devices/${randomUUID()}`);
  await captureState('13-not-found', 'We could not find it');
  await page.route('**/admin/api/devices/*', () => {});
  await page.reload();
  await captureState('14-detail-loading', 'Devices', { isLoading: true });
});

test('device dialogs', async ({ page, server, administrator, openDevice, captureState }) => {
  const device = await openDevice({ q: DEMO_DEVICES.active.customerRef });
  await clickButton(page, 'Label');
  await captureState('15-photo-viewer', 'Photos');
  await clickButton(page, 'Close');
  await clickButton(page, 'Lock');
  await captureState('16-lock-dialog', 'Lock this phone?');

  await applyLongNames(server, device);
  await page.reload();
  await clickButton(page, 'Release');
  await captureState('17-release-dialog', 'Type RELEASE to confirm');
  await clickButton(page, 'Cancel');
  await chooseMenuItem(page, 'More actions', 'Release without delivery');
  await clickButton(page, 'Release now');
  await captureState('18-release-without-delivery', 'Fill in this field.');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Correct the contract');
  await captureState('19-contract-dialog', 'Contract number');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Move to another store');
  await captureState('20-move-dialog', 'New store');

  await issueCommand(administrator, device, 'message', LONG_MESSAGE);
  await issueCommand(administrator, device, 'lock');
  await page.reload();
  await captureState('21-pending-long-texts', 'Lock is on its way');
  await clickButton(page, 'Cancel command');
  await captureState('22-cancel-dialog', 'Cancel the lock?');
  await clickButton(page, 'Keep it');

  await clickButton(page, 'Message');
  await fillFields(page, { Message: LONG_MESSAGE });
  await page.route(API_ROUTE, (route) => route.abort());
  await clickButton(page, 'Send message');
  await captureState('23-message-not-sent', 'No connection');
  await page.keyboard.press('Escape');
  await captureState('24-discard-dialog', 'Discard your changes?');
  await clickButton(page, 'Discard');
  await captureState('25-refresh-failed', 'This page may be out of date');
});

test('activation', async ({ page, server, openDevice, captureState }) => {
  const { imei } = await openDevice({ condition: 'never_connected' });
  await captureState('26-not-connected', 'Not connected to Tenlo');
  await clickButton(page, 'New activation code');
  await clickButton(page, 'Create code');
  await captureState('27-activation-code', 'Connect the phone');

  const activationCode = await page.getByRole('code').textContent();
  const phone = await activatePhone(server, { imei, activationCode });
  await phone.checkIn();
  await captureState('28-connected', 'Locks and messages now reach it.');
  await clickButton(page, 'Done');
  await chooseMenuItem(page, 'More actions', 'New activation code');
  await captureState('29-detach-warning', 'This phone will be disconnected');
});
