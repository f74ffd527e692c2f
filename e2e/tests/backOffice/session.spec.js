import { advanceClock } from '@tenlo/dev/testing/accountFactories.js';
import { DAY_MS } from '@tenlo/domain/durations';
import { expect, test } from '../../support/backOffice/backOfficeTest.js';
import {
  chooseMenuItem,
  clickButton,
  fillFields,
  getBodyRows,
  getRow,
  signInWithNewPasskey,
  signOut,
  submitDialog,
  waitForContent,
} from '../../support/backOffice/steps.js';

test('a link opens its page after sign-in', async ({ page, server }) => {
  await signInWithNewPasskey(page, server);
  await signOut(page);
  await page.goto(`${server.url}/admin/stores?q=plaza`);

  await clickButton(page, 'Sign in with a passkey');

  await expect(getBodyRows(page)).toHaveText([/Plaza Centro/]);
});

test('a used setup link says that it no longer works', async ({ page, server }) => {
  const { url } = await signInWithNewPasskey(page, server);

  await page.goto(url);

  await expect(page.getByRole('heading')).toHaveText('This link no longer works');
});

test('a form survives signing in again after the session expires', async ({
  page,
  server,
  dialog,
}) => {
  await signInWithNewPasskey(page, server);
  await page.getByRole('link', { name: 'Stores', exact: true }).click();
  await clickButton(page, 'Edit Plaza Centro');
  await fillFields(dialog, { Name: 'Plaza Mayor' });
  await advanceClock(server, DAY_MS);
  await clickButton(dialog, 'Save changes');

  await clickButton(page, 'Sign in with a passkey');
  await submitDialog(dialog, 'Save changes');

  await expect(getRow(page, 'Plaza Mayor')).toBeVisible();
});

test('an export after the session expires asks to sign in again', async ({
  page,
  server,
  dialog,
  openPage,
}) => {
  await openPage('/audit-log');
  await waitForContent(page);
  await advanceClock(server, DAY_MS);

  await chooseMenuItem(page, 'Export CSV', 'Separated by commas');

  await expect(dialog.getByRole('heading')).toHaveText('Your session ended');
});

test('the chosen language and theme survive a reload', async ({ page, server }) => {
  await page.goto(`${server.url}/admin`);
  await chooseMenuItem(page, 'Language and theme', 'Dark');
  await chooseMenuItem(page, 'Language and theme', 'Español');

  await page.reload();

  await expect(page.getByRole('heading')).toHaveText('Inicia sesión');
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
});
