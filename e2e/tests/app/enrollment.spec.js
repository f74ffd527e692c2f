import { enrollDevice, generateImei } from '@tenlo/dev/testing/deviceFactories.js';
import { getHeading, openTab, pressButton } from '../../support/accountSteps.js';
import { expect, test } from '../../support/appTest.js';
import {
  completeSteps,
  enterImei,
  getImeiField,
  listDevices,
  showActiveDevices,
  submitEnrollment,
  waitForEnrolledDevice,
} from '../../support/enrollmentSteps.js';
import { getDeviceRow } from '../../support/inventorySteps.js';
import { startTapCounter } from '../../support/tapCounter.js';

test('acceptance check 5: a bad checksum shows an error and makes no eligibility call', async ({
  page,
  openAppAs,
}) => {
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await openAppAs('associate');
  await openTab(page, 'Enroll');

  await getImeiField(page).pressSequentially('490154203237519');
  await getImeiField(page).press('Enter');

  await expect(page.getByText('its check digit does not match')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Check eligibility' })).toBeDisabled();
  expect(requestedUrls).not.toContainEqual(expect.stringContaining('/eligibility'));
});

test('acceptance check 6: an enrolled phone appears under Active', async ({ page, openAppAs }) => {
  await openAppAs('associate');

  await submitEnrollment(page, generateImei(), 'CR-204518');

  await showActiveDevices(page);
  await expect(getDeviceRow(page, { customerRef: 'CR-204518' })).toBeVisible();
});

test('acceptance check 7: an active IMEI is already enrolled, and no device is created', async ({
  page,
  openAppAs,
}) => {
  const associate = await openAppAs('associate');
  const device = await enrollDevice(associate);
  await openTab(page, 'Enroll');

  await enterImei(page, device.imei);

  await expect(getHeading(page, 'Already enrolled')).toBeVisible();
  expect(await listDevices(associate)).toMatchObject([{ id: device.id }]);
});

test('acceptance check 10: an offline draft survives a restart and submits once online', async ({
  page,
  context,
  openAppAs,
}) => {
  const associate = await openAppAs('associate');
  const imei = generateImei();
  await context.setOffline(true);
  await submitEnrollment(page, imei);
  await expect(getHeading(page, 'Saved on your phone')).toBeVisible();
  await page.goto('/');
  await expect(page.getByRole('button', { name: '1 enrollment waiting to send' })).toBeVisible();

  await context.setOffline(false);

  await expect.poll(() => listDevices(associate)).toMatchObject([{ imei, status: 'active' }]);
});

test('takes at most 8 taps from the Enroll tab to Submit', async ({
  page,
  openAppAs,
  scriptPreview,
}) => {
  await openAppAs('associate');
  const getTapCount = await startTapCounter(page);

  await openTab(page, 'Enroll');
  await scriptPreview({ barcode: generateImei() });
  await completeSteps(page, '');
  await page.keyboard.type('CR-204518');
  await pressButton(page, 'Submit');

  await waitForEnrolledDevice(page);
  expect(await getTapCount()).toBeLessThanOrEqual(8);
});
