import { expect, test } from '../../support/backOffice/backOfficeTest.js';
import { clickButton, fillFields, getRow, submitDialog } from '../../support/backOffice/steps.js';

test.beforeEach(async ({ page, dialog, openPage }) => {
  await openPage('/roles');
  await page.getByRole('link', { name: 'Stores' }).click();
  await clickButton(page, 'Add store');
  await fillFields(dialog, { Name: 'Plaza Sur', Coordinates: '19.3, -99.1' });
});

test('coordinates pasted as degrees, minutes and seconds are saved as decimals', async ({
  page,
  dialog,
}) => {
  await fillFields(dialog, { Coordinates: `19°30'00"N 99°15'00"W` });

  await submitDialog(dialog, 'Add store');

  await expect(getRow(page, 'Plaza Sur')).toContainText('19.5, -99.25');
});

test('a longitude that lost its minus sign reads as east', async ({ dialog }) => {
  await fillFields(dialog, { Coordinates: '19.4326, 99.1332' });

  await expect(dialog.getByLabel('Coordinates')).toHaveAccessibleDescription(
    '19.4326° north, 99.1332° east',
  );
});

test('an invalid field takes the focus and describes its error', async ({ dialog }) => {
  const radiusField = dialog.getByLabel('Radius in meters');
  await radiusField.fill('20');

  await clickButton(dialog, 'Add store');

  await expect(radiusField).toBeFocused();
  await expect(radiusField).toHaveAccessibleDescription('Enter a whole number from 50 to 1,000.');
});

test('a save that failed offline can be repeated without typing again', async ({
  page,
  context,
  dialog,
}) => {
  await context.setOffline(true);
  await clickButton(dialog, 'Add store');
  await expect(dialog.getByRole('alert')).toContainText('No connection');
  await context.setOffline(false);

  await submitDialog(dialog, 'Add store');

  await expect(getRow(page, 'Plaza Sur')).toBeVisible();
});

test('a double click sends one request', async ({ page, dialog }) => {
  const methods = [];
  page.on('request', (request) => methods.push(request.method()));

  await dialog.getByRole('button', { name: 'Add store' }).dblclick();

  await expect(getRow(page, 'Plaza Sur')).toBeVisible();
  expect(methods.filter((method) => method === 'POST')).toHaveLength(1);
});

test('a click outside the dialog keeps the typed text', async ({ page, dialog }) => {
  await page.mouse.click(10, 10);
  await clickButton(page, 'Keep editing');

  await expect(dialog.getByLabel('Name')).toHaveValue('Plaza Sur');
});

test("the browser's Back button keeps the typed text", async ({ page, dialog }) => {
  await page.evaluate(() => history.back());
  await clickButton(page, 'Keep editing');

  await expect(dialog.getByLabel('Name')).toHaveValue('Plaza Sur');
});

test('discarding returns the focus to the button that opened the form', async ({
  page,
  dialog,
}) => {
  await page.keyboard.press('Escape');
  await submitDialog(dialog, 'Discard');

  await expect(page.getByRole('button', { name: 'Add store' })).toBeFocused();
});
