import { expect, test } from '../../support/backOffice/backOfficeTest.js';
import {
  clickButton,
  getRow,
  submitDialog,
  waitForContent,
} from '../../support/backOffice/steps.js';

test('an invitation can be sent with the keyboard alone', async ({ page, openPage }) => {
  async function pressKeys(...keys) {
    await waitForContent(page);
    for (const key of keys) await page.keyboard.press(key);
  }
  await openPage('/invitations');

  // Skip to the content, then open the form.
  await pressKeys('Tab', 'Enter', 'Tab', 'Enter');
  await page.keyboard.type('sofia@example.com');
  // Pass the language, choose the second role, select all stores, then submit.
  await pressKeys('Tab', 'Tab', 'ArrowRight', 'Tab', 'Space', 'Enter');

  await expect(getRow(page, 'sofia@example.com')).toContainText('Store supervisor');
});

test('Tab continues in the page that a navigation link opens', async ({ page, openPage }) => {
  await openPage('/');
  await page.getByRole('link', { name: 'Stores', exact: true }).press('Enter');
  await expect(getRow(page, 'Plaza Centro')).toBeVisible();

  await page.keyboard.press('Tab');

  await expect(page.getByRole('button', { name: 'Add store' })).toBeFocused();
});

test('the page takes the focus when a dialog removes the row that opened it', async ({
  page,
  dialog,
  openPage,
}) => {
  await openPage('/blocklist');
  await clickButton(page, /^Remove \d/);

  await submitDialog(dialog, 'Remove');

  await expect(page.getByRole('main')).toBeFocused();
});
