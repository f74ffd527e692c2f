import { enrollDevice, issueCommand } from '@tenlo/dev/testing/deviceFactories.js';
import { formatImei } from '@tenlo/domain/imei';
import { expect, test } from '../../support/backOffice/deviceTest.js';
import {
  chooseMenuItem,
  clickButton,
  fillFields,
  getBodyRows,
  readDownload,
  submitDialog,
} from '../../support/backOffice/steps.js';

test('the overview links to the phones that need attention', async ({
  page,
  openPage,
  supervisor,
  connectPhone,
}) => {
  await connectPhone();
  await enrollDevice(supervisor, { customerRef: 'CR-UNCONNECTED' });
  await openPage('/');

  await page.getByRole('link', { name: '1 phone never connected' }).click();

  await expect(getBodyRows(page)).toHaveText([/CR-UNCONNECTED/]);
});

test("the overview's search finds a device by its grouped IMEI", async ({
  page,
  openPage,
  supervisor,
  device,
}) => {
  await enrollDevice(supervisor, { customerRef: 'CR-OTHER' });
  await openPage('/');

  await page.getByRole('searchbox').fill(formatImei(device.imei));
  await page.keyboard.press('Enter');

  await expect(getBodyRows(page)).toHaveText([new RegExp(device.customerRef)]);
});

test("the list names a device's pending command", async ({
  page,
  openPage,
  supervisor,
  device,
}) => {
  await issueCommand(supervisor, device, 'lock');

  await openPage('/devices');

  await expect(getBodyRows(page)).toHaveText([/Lock is on its way/]);
});

test('an export has the filtered devices only', async ({ page, openPage, supervisor, device }) => {
  await enrollDevice(supervisor, { customerRef: 'CR-OTHER' });
  await openPage('/devices?q=other');

  const csv = await readDownload(page, () =>
    chooseMenuItem(page, 'Export CSV', 'Separated by commas'),
  );

  expect(csv).toContain('CR-OTHER');
  expect(csv).not.toContain(device.customerRef);
});

test("a device's link back to the list restores its filters", async ({
  page,
  openPage,
  device,
}) => {
  await openPage('/devices?status=active');
  await page.getByRole('link', { name: device.model }).click();

  await page.getByRole('main').getByRole('link', { name: 'Devices' }).click();

  await expect(page.getByRole('radio', { name: 'Active' })).toBeChecked();
});

test('a thumbnail opens its photo', async ({ page, dialog, openDevice }) => {
  await openDevice();

  await clickButton(page, 'Box');

  await expect(dialog.getByRole('img', { name: 'Box' })).toHaveJSProperty('naturalWidth', 16);
});

test('a corrected contract keeps the previous number in the history', async ({
  page,
  dialog,
  device,
  openDevice,
}) => {
  await openDevice();
  await clickButton(page, 'Correct the contract');
  await fillFields(dialog, { 'Contract number': 'CR-999' });

  await submitDialog(dialog, 'Save changes');

  await expect(page.getByRole('region', { name: 'History' })).toContainText(
    `From ${device.customerRef} to CR-999`,
  );
});

test('a device moves to another store', async ({ page, dialog, openDevice }) => {
  await openDevice();
  await clickButton(page, 'Move to another store');
  await dialog.getByLabel('New store').selectOption('Galerías Norte');

  await submitDialog(dialog, 'Move phone');

  await expect(page.getByRole('region', { name: 'Details' })).toContainText('Galerías Norte');
});

test('a device cannot be moved while its store is the only one', async ({
  page,
  device,
  openDevice,
}) => {
  const stores = [{ id: device.storeId, name: device.storeName }];
  await page.route('**/stores/names', (route) => route.fulfill({ json: { stores } }));

  await Promise.all([page.waitForResponse('**/stores/names'), openDevice()]);

  const detailsPanel = page.getByRole('region', { name: 'Details' });
  await expect(detailsPanel.getByRole('button')).toHaveAccessibleName('Correct the contract');
});

test('a release without delivery records its reason', async ({ page, dialog, openDevice }) => {
  await openDevice();
  await chooseMenuItem(page, 'More actions', 'Release without delivery');
  await fillFields(dialog, { Reason: 'Water damage', 'Type RELEASE to confirm': 'RELEASE' });

  await submitDialog(dialog, 'Release now');

  await expect(page.getByText('Released from financing')).toBeVisible();
  await expect(page.getByRole('region', { name: 'History' })).toContainText('Water damage');
});

test('older commands load on request', async ({ page, administrator, device, openDevice }) => {
  for (let index = 1; index <= 6; index += 1) {
    await issueCommand(administrator, device, 'message', `Reminder ${index}`);
  }
  await openDevice();
  const commandsPanel = page.getByRole('region', { name: 'Commands' });

  await clickButton(commandsPanel, 'Show more');

  await expect(commandsPanel.getByRole('listitem').last()).toContainText('Reminder 1');
});
