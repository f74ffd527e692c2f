import { issueCommand, readCommands } from '@tenlo/dev/testing/deviceFactories.js';
import { expect, test } from '../../support/backOffice/deviceTest.js';
import {
  chooseMenuItem,
  clickButton,
  fillFields,
  submitDialog,
} from '../../support/backOffice/steps.js';

test('a release reaches the phone', async ({ page, dialog, openDevice, connectPhone }) => {
  const phone = await connectPhone();
  await openDevice();
  await clickButton(page, 'Release');
  await fillFields(dialog, { 'Type RELEASE to confirm': 'RELEASE' });

  await submitDialog(dialog, 'Release phone');

  await expect(page.getByText('Released from financing')).toBeVisible();
  await expect.poll(() => phone.getState().status).toBe('released');
});

test('a release with the wrong word is not sent', async ({
  page,
  dialog,
  administrator,
  device,
  openDevice,
}) => {
  await openDevice();
  await clickButton(page, 'Release');
  await fillFields(dialog, { 'Type RELEASE to confirm': 'yes' });

  await clickButton(dialog, 'Release phone');

  await expect(dialog.getByRole('alert')).toHaveText('The word does not match.');
  expect(await readCommands(administrator, device)).toEqual([]);
});

test('a lock is pending until the phone is back online', async ({
  page,
  dialog,
  openDevice,
  connectPhone,
}) => {
  const phone = await connectPhone();
  phone.setOnline(false);
  await openDevice();
  await clickButton(page, 'Lock');
  await submitDialog(dialog, 'Lock phone');
  await expect(page.getByText('Lock is on its way')).toBeVisible();

  phone.setOnline(true);

  await expect(page.getByText('Locked', { exact: true })).toBeVisible();
});

test('an unlock reaches a locked phone', async ({
  page,
  dialog,
  administrator,
  device,
  openDevice,
  connectPhone,
}) => {
  const phone = await connectPhone();
  await issueCommand(administrator, device, 'lock');
  await openDevice();
  await clickButton(page, 'Unlock');

  await submitDialog(dialog, 'Unlock phone');

  await expect.poll(() => phone.getState().status).toBe('active');
});

test('a cancelled lock can be sent again', async ({
  page,
  dialog,
  administrator,
  device,
  openDevice,
}) => {
  await issueCommand(administrator, device, 'lock');
  await openDevice();
  await clickButton(page, 'Cancel command');

  await submitDialog(dialog, 'Cancel command');

  await expect(page.getByRole('region', { name: 'Commands' })).toContainText('Cancelled');
  await expect(page.getByRole('button', { name: 'Lock' })).toBeEnabled();
});

test('a message retried after a lost response is sent once', async ({
  page,
  dialog,
  administrator,
  device,
  openDevice,
}) => {
  await openDevice();
  await clickButton(page, 'Message');
  await fillFields(dialog, { Message: 'Your payment is due on Friday.' });
  await page.route('**/commands', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await clickButton(dialog, 'Send message');
  await expect(dialog.getByRole('alert')).toContainText('No connection');

  await submitDialog(dialog, 'Send message');

  expect(await readCommands(administrator, device)).toMatchObject([
    { text: 'Your payment is due on Friday.' },
  ]);
});

test('a new activation code connects the phone', async ({
  page,
  dialog,
  openDevice,
  connectPhone,
}) => {
  await openDevice();
  await clickButton(page, 'New activation code');
  await clickButton(dialog, 'Create code');

  await connectPhone(await dialog.getByRole('code').textContent());

  await expect(dialog.getByRole('heading')).toHaveText('Phone connected');
});

test("a connected phone's new code is shown although the device fails to reload", async ({
  page,
  dialog,
  device,
  openDevice,
  connectPhone,
}) => {
  await connectPhone();
  await openDevice();
  await expect(page.getByRole('region', { name: 'Details' }).getByRole('time')).toBeVisible();
  await chooseMenuItem(page, 'More actions', 'New activation code');
  await page.route(`**/admin/api/devices/${device.id}`, (route) => route.abort());

  await clickButton(dialog, 'Create code');

  await expect(dialog.getByRole('code')).toBeVisible();
});

test('an administrator who is denied the release permission is not offered it', async ({
  page,
  administrator,
  openDevice,
}) => {
  await administrator.patch(`/employees/${administrator.user.id}`, {
    permissionOverrides: { release: false },
  });

  await openDevice();

  await expect(page.getByRole('button', { name: 'Lock' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Release' })).toBeHidden();
});
