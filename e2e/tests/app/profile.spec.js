import { findSeriousViolations } from '../../support/accessibility.js';
import {
  getHeading,
  openTab,
  pressButton,
  revokeFaceConsent,
  signInByEmail,
  submitConsent,
} from '../../support/accountSteps.js';
import { expect, test } from '../../support/appTest.js';

const EMAIL = 'lucia@example.com';
const DARK_THEME_TITLE_COLOR = 'rgb(243, 244, 249)';

test.beforeEach(async ({ page, openAppAs }) => {
  await openAppAs('supervisor', { email: EMAIL });
  await openTab(page, 'Profile');
});

test('acceptance check 11: Spanish and the dark theme survive a restart', async ({ page }) => {
  await page.getByRole('radio', { name: 'Español' }).click();
  await page.getByRole('radio', { name: 'Oscuro' }).click();
  await page.waitForFunction(() => localStorage.getItem('tenlo:settings').includes('dark'));

  await page.goto('/');

  await expect(getHeading(page, 'Inventario')).toHaveCSS('color', DARK_THEME_TITLE_COLOR);
});

test('acceptance check 12: a deletion request is opened and the user is signed out', async ({
  page,
  server,
}) => {
  await pressButton(page, 'Request account deletion');
  await pressButton(page, 'Request deletion');

  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Done');

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  const rows = await server.context.database.queryRows(
    'SELECT state, status FROM deletion_requests JOIN users ON users.id = user_id',
  );
  expect(rows).toEqual([{ state: 'open', status: 'deletion_requested' }]);
});

test('after a revocation, the same phone consents and enrolls a face again', async ({
  page,
  server,
}) => {
  await revokeFaceConsent(page);
  await signInByEmail(page, server, EMAIL);

  await submitConsent(page, { faceConsent: true });
  await pressButton(page, 'Start');

  await expect(getHeading(page, 'Where are you today?')).toBeVisible();
});

test('after a revocation, another installation waits for approval', async ({ page, server }) => {
  await revokeFaceConsent(page);
  await page.getByText('Your face data was erased').waitFor();
  await page.evaluate(() => localStorage.clear());
  await page.goto('/');
  await signInByEmail(page, server, EMAIL);

  await submitConsent(page, { faceConsent: true });

  await expect(getHeading(page, 'Waiting for approval')).toBeVisible();
});

test('Profile has no serious accessibility finding', async ({ page }) => {
  await expect.poll(() => findSeriousViolations(page)).toEqual([]);
});
