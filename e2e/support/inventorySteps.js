import { expect } from '@playwright/test';
import { pressButton } from './accountSteps.js';

function getDeviceRows(page) {
  return page.getByTestId('device-list').getByRole('button', { name: 'IMEI …' });
}

export function getDeviceRow(page, { customerRef }) {
  return getDeviceRows(page).filter({ has: page.getByText(customerRef, { exact: true }) });
}

export function searchInventory(page, text) {
  return page.getByRole('searchbox', { name: 'Search the inventory' }).fill(text);
}

export function selectStatusChip(page, name) {
  return page.getByRole('radio', { name }).click();
}

/** Searches first, because the device may not be on the first page. */
export async function openDevice(page, device) {
  await searchInventory(page, device.customerRef);
  // The row moves when the debounced search applies, and a click at that time would miss it.
  await expect(getDeviceRows(page)).toHaveCount(1);
  await getDeviceRow(page, device).click();
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
}

export function getCommandButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getStatusTag(page, name) {
  return page.getByTestId('device-summary').getByText(name, { exact: true });
}

/** `name` is `Lock` or `Unlock`. Resolves once the sheet has closed. */
export async function confirmCommand(page, name) {
  await getCommandButton(page, name).click();
  await pressButton(page, `${name} phone`);
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function dismissSheet(page) {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Opens the activation sheet and returns the code as it is shown for typing. */
export async function readActivationCode(page) {
  await pressButton(page, 'Show QR code');
  return page
    .getByRole('dialog')
    .getByText(/^\w{4}-\w{4}$/)
    .textContent();
}
