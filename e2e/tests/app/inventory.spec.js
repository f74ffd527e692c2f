import { signInAs } from '@tenlo/dev/testing/accountFactories.js';
import { activatePhone, enrollDevice } from '@tenlo/dev/testing/deviceFactories.js';
import { formatImei } from '@tenlo/domain/imei';
import { getHeading, pressButton } from '../../support/accountSteps.js';
import { test as appTest, expect } from '../../support/appTest.js';
import { getDeviceRow, readActivationCode, searchInventory } from '../../support/inventorySteps.js';
import { holdRequests } from '../../support/preview.js';

const test = appTest.extend({
  /** Opens Inventory as an associate who has enrolled these two devices. */
  devices: async ({ page, server, openApp }, provide) => {
    const associate = await signInAs(server, 'associate');
    const devices = [
      await enrollDevice(associate, { customerRef: 'Peña & Co 50%' }),
      await enrollDevice(associate),
    ];
    await openApp(associate);
    await getDeviceRow(page, devices[0]).waitFor();
    await provide(devices);
  },
});

test('a search with URL and SQL wildcard characters finds its device', async ({
  page,
  devices,
}) => {
  const response = page.waitForResponse(
    (candidate) => candidate.url().includes('q=') && candidate.request().method() === 'GET',
  );

  await searchInventory(page, 'pena & co 50%');

  expect((await (await response).json()).devices).toMatchObject([{ id: devices[0].id }]);
  await expect(getDeviceRow(page, devices[0])).toBeVisible();
  await expect(getDeviceRow(page, devices[1])).toBeHidden();
});

test('a scanned barcode opens its device', async ({ page, devices: [device], scriptPreview }) => {
  await scriptPreview({ barcode: device.imei });

  await pressButton(page, 'Scan to find');

  await expect(page.getByText(formatImei(device.imei))).toBeVisible();
});

test('the photo viewer loads a photo with the bearer token', async ({
  page,
  devices: [device],
}) => {
  await getDeviceRow(page, device).click();

  await pressButton(page, 'View photo: Box');

  await expect(page.getByAltText('Photo: Box')).not.toHaveJSProperty('naturalWidth', 0);
});

test('the activation code connects the phone, and the sheet says so', async ({
  page,
  server,
  devices: [device],
}) => {
  await getDeviceRow(page, device).click();
  const activationCode = await readActivationCode(page);

  const phone = await activatePhone(server, { imei: device.imei, activationCode });
  await phone.checkIn();

  await expect(getHeading(page, 'Phone connected')).toBeVisible();
});

test('after the request times out, the cached list stays with its last update', async ({
  page,
  devices: [device],
}) => {
  await holdRequests(page, /\/devices\?/);

  await page.reload();

  await page.getByText('Last updated').waitFor();
  await expect(getDeviceRow(page, device)).toBeVisible();
});
