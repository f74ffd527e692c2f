import { enrollDevice, issueCommand } from '@tenlo/dev/testing/deviceFactories.js';
import { formatImei } from '@tenlo/domain/imei';
import { expect, test } from '../../support/backOffice/deviceTest.js';
import {
  chooseMenuItem,
  clickButton,
  getBodyRows,
  readDownload,
} from '../../support/backOffice/steps.js';

test.beforeEach(async ({ page, administrator, supervisor, device, openPage }) => {
  await issueCommand(supervisor, device, 'lock');
  await issueCommand(administrator, await enrollDevice(supervisor), 'release');
  await openPage('/audit-log');
  await page.getByRole('combobox', { name: 'Action' }).selectOption('Command sent');
  await expect(getBodyRows(page)).toHaveCount(2);
});

test("the person filter keeps that person's events", async ({ page }) => {
  await clickButton(page, 'All people');
  await clickButton(page, /Lucía Ortega/);

  await expect(getBodyRows(page)).toHaveText([/Lock.*Lucía Ortega/]);
});

test("the IMEI filter keeps that device's events", async ({ page, device }) => {
  await page.getByRole('searchbox').fill(formatImei(device.imei));

  await expect(getBodyRows(page)).toHaveText([new RegExp(formatImei(device.imei))]);
});

test('a date range without events offers to clear the filters', async ({ page }) => {
  await clickButton(page, 'Any date');
  await page.getByLabel('To', { exact: true }).fill('2020-01-31');

  await clickButton(page, 'Clear filters');

  await expect(page).toHaveURL(/audit-log$/);
});

test('the date filter shows the year of its day', async ({ page }) => {
  await clickButton(page, 'Any date');

  await page.getByLabel('From', { exact: true }).fill('2020-01-31');

  await expect(page.getByRole('button', { name: 'From 1/31/20' })).toBeVisible();
});

test('an export has the filtered events only', async ({ page }) => {
  const csv = await readDownload(page, () =>
    chooseMenuItem(page, 'Export CSV', 'Separated by semicolons'),
  );

  const [, ...eventLines] = csv.trim().split('\n');
  expect(eventLines).toEqual([
    expect.stringContaining(';Ana Ruiz'),
    expect.stringContaining(';Lucía Ortega'),
  ]);
});
