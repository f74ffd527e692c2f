import { signInAs } from '@tenlo/dev/testing/accountFactories.js';
import {
  connectPhone,
  enrollDevice,
  issueCommand,
  readCommands,
} from '@tenlo/dev/testing/deviceFactories.js';
import { pressButton } from '../../support/accountSteps.js';
import { test as appTest, expect } from '../../support/appTest.js';
import {
  confirmCommand,
  getCommandButton,
  getDeviceRow,
  getStatusTag,
} from '../../support/inventorySteps.js';
import { holdRequests } from '../../support/preview.js';
import { startTapCounter } from '../../support/tapCounter.js';

const test = appTest.extend({
  /** An active device with a connected phone, which applies commands only when told to. */
  fleet: async ({ server }, provide) => {
    const admin = await signInAs(server, 'admin');
    const device = await enrollDevice(admin);
    const phone = await connectPhone(server, admin, device);

    async function deliverCommands() {
      const { commands } = (await phone.checkIn({ timeoutSeconds: 20 })).body;
      for (const command of commands) await phone.reportResult(command);
      return commands;
    }
    await provide({ admin, device, phone, deliverCommands });
  },

  openDeviceAs: async ({ page, fleet, openAppAs }, provide) => {
    await provide(async (role) => {
      await openAppAs(role);
      await getDeviceRow(page, fleet.device).click();
    });
  },
});

test('acceptance check 8: an associate sees Message and no other command', async ({
  page,
  openDeviceAs,
}) => {
  await openDeviceAs('associate');

  await expect(getCommandButton(page, 'Message')).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Lock|Unlock|Release)$/ })).toHaveCount(0);
});

test('acceptance check 9: a lock is pending until it is delivered, then the device is locked', async ({
  page,
  fleet,
  openDeviceAs,
}) => {
  await openDeviceAs('supervisor');

  await confirmCommand(page, 'Lock');
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  await expect(getStatusTag(page, 'Active')).toBeVisible();
  await fleet.deliverCommands();

  await expect(page.getByText('Delivered', { exact: true })).toBeVisible();
  await expect(getStatusTag(page, 'Locked')).toBeVisible();
});

test('a lock takes three taps from Inventory', async ({ page, fleet, openAppAs }) => {
  await openAppAs('supervisor');
  const getTapCount = await startTapCounter(page);

  await getDeviceRow(page, fleet.device).click();
  await confirmCommand(page, 'Lock');

  expect(await readCommands(fleet.admin, fleet.device)).toMatchObject([{ type: 'lock' }]);
  expect(await getTapCount()).toBe(3);
});

test('a delivered unlock makes the device active', async ({ page, fleet, openDeviceAs }) => {
  await issueCommand(fleet.admin, fleet.device, 'lock');
  await fleet.deliverCommands();
  await openDeviceAs('supervisor');

  await confirmCommand(page, 'Unlock');
  await fleet.deliverCommands();

  await expect(getStatusTag(page, 'Active')).toBeVisible();
});

test('a message reaches the phone as typed', async ({ page, fleet, openDeviceAs }) => {
  const text = 'Tu pago vence mañana <b>& es de $385</b> 🙂';
  await openDeviceAs('associate');

  await getCommandButton(page, 'Message').click();
  await page.getByRole('textbox', { name: 'Message to the customer' }).fill(text);
  await pressButton(page, 'Send message');

  expect(await fleet.deliverCommands()).toMatchObject([{ type: 'message', text }]);
  await expect(page.getByText('Message delivered')).toBeVisible();
});

test('a delivered release leaves the device with no commands', async ({
  page,
  fleet,
  openDeviceAs,
}) => {
  await openDeviceAs('admin');

  await getCommandButton(page, 'Release').click();
  await page.getByRole('textbox', { name: 'Type RELEASE to confirm' }).fill('RELEASE');
  await pressButton(page, 'Release phone');
  await fleet.deliverCommands();

  await expect(getStatusTag(page, 'Released')).toBeVisible();
  await expect(getCommandButton(page, 'Message')).toBeHidden();
});

test('a cancelled lock never reaches the phone', async ({ page, fleet, openDeviceAs }) => {
  await openDeviceAs('supervisor');
  await confirmCommand(page, 'Lock');

  await pressButton(page, 'Cancel the lock');

  await expect(page.getByText('Lock cancelled')).toBeVisible();
  expect((await fleet.phone.checkIn()).body).toMatchObject({ status: 'active', commands: [] });
});

test('cancelling a lock that has arrived offers an unlock', async ({
  page,
  fleet,
  openDeviceAs,
}) => {
  await holdRequests(page, /\/commands\?/);
  await openDeviceAs('supervisor');
  await confirmCommand(page, 'Lock');
  await fleet.deliverCommands();

  await pressButton(page, 'Cancel the lock');
  await pressButton(page, 'Unlock phone');

  expect(await fleet.deliverCommands()).toMatchObject([{ type: 'unlock' }]);
});

test('a message that is retried after the timeout is sent once', async ({
  page,
  fleet,
  openDeviceAs,
}) => {
  await openDeviceAs('associate');
  await page.route(/\/commands$/, (route) => route.fetch(), { times: 1 });
  await getCommandButton(page, 'Message').click();
  await page.getByRole('textbox', { name: 'Message to the customer' }).fill('Pay today');
  await pressButton(page, 'Send message');
  await page.getByText('This is taking too long').waitFor();

  await pressButton(page, 'Send message');

  await expect(page.getByText('Message is on its way')).toBeVisible();
  expect(await readCommands(fleet.admin, fleet.device)).toHaveLength(1);
});
