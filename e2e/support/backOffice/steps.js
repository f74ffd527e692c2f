import { expect } from '@playwright/test';
import { createSetupLink } from '@tenlo/dev/testing/backOfficeFactories.js';
import { addVirtualAuthenticator } from '../virtualAuthenticator.js';

export const API_ROUTE = '**/admin/api/**';

/** `scope` is a page or a locator. */
export function clickButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export async function chooseMenuItem(page, triggerName, itemName) {
  await clickButton(page, triggerName);
  await page.getByRole('menu').getByText(itemName, { exact: true }).click();
}

export async function fillFields(scope, valuesByLabel) {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await scope.getByRole('textbox', { name, exact: true }).fill(value);
  }
}

/** Clicks the dialog's button `name`, and waits until the write has succeeded. */
export async function submitDialog(dialog, name) {
  await clickButton(dialog, name);
  await expect(dialog).toBeHidden();
}

export function getRow(page, text) {
  return page.getByRole('row').filter({ hasText: text });
}

export function getBodyRows(page) {
  return page.getByRole('row').filter({ has: page.getByRole('cell') });
}

export function getToast(page) {
  return page.getByRole('region', { name: 'Notification' }).getByRole('listitem');
}

export function chooseCsvFile(page, lines) {
  const file = {
    name: 'import.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  };
  return page.getByLabel(/Choose (a|another) file/).setInputFiles(file);
}

export async function importCsv(page, lines) {
  await clickButton(page, 'Import CSV');
  await chooseCsvFile(page, lines);
  await clickButton(page, 'Import');
}

/** Returns the text of the file that `startDownload` makes the browser save. */
export async function readDownload(page, startDownload) {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
  const chunks = await (await download.createReadStream()).toArray();
  return Buffer.concat(chunks).toString();
}

export async function waitForContent(page) {
  await expect(page.locator('h1')).toBeVisible();
  await expect(page.locator('[role=progressbar], [aria-busy=true]')).toHaveCount(0);
}

/** Signs in a new administrator through a setup link, and returns that link. */
export async function signInWithNewPasskey(page, server) {
  const setupLink = await createSetupLink(server, { email: 'ana.ruiz@norte.test' });
  await addVirtualAuthenticator(page);
  await createPasskey(page, setupLink.url);
  return setupLink;
}

export async function createPasskey(page, setupUrl) {
  await page.goto(setupUrl);
  await clickButton(page, 'Create passkey');
  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
}

export async function signOut(page) {
  await chooseMenuItem(page, /Ana Ruiz/, 'Sign out');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
}
