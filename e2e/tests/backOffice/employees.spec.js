import { signInAdministrator } from '@tenlo/dev/testing/backOfficeFactories.js';
import { requireSuccess } from '@tenlo/dev/testing/createHttpClient.js';
import { enrollDevice } from '@tenlo/dev/testing/deviceFactories.js';
import { expect, readAccess, test } from '../../support/backOffice/employeeTest.js';
import {
  clickButton,
  getBodyRows,
  getToast,
  submitDialog,
} from '../../support/backOffice/steps.js';

function setOverride(page, permissionName, setting) {
  return page.getByLabel(permissionName).getByRole('radio', { name: setting }).click();
}

test("a permission override applies to the employee's next request", async ({
  page,
  openPage,
  associate,
}) => {
  const device = await enrollDevice(associate);
  const sendLock = () => associate.post(`/devices/${device.id}/commands`, { type: 'lock' });
  expect((await sendLock()).status).toBe(403);
  await openPage(`/employees/${associate.user.id}`);

  await setOverride(page, /^Lock phones/, 'Allow');

  await expect(getToast(page)).toContainText('Permissions updated');
  expect((await sendLock()).status).toBe(201);
});

test('a second override made before the first is saved keeps both', async ({
  page,
  openPage,
  associate,
}) => {
  await openPage(`/employees/${associate.user.id}`);
  await expect(page.getByRole('heading', { name: 'Mateo Ruiz' })).toBeVisible();
  const heldRoutes = [];
  await page.route('**/admin/api/employees/*', (route) => heldRoutes.push(route), { times: 1 });

  await setOverride(page, 'Unlock phones', 'Allow');
  await setOverride(page, 'Enroll phones', 'Deny');
  await expect.poll(() => heldRoutes.length).toBe(1);
  await heldRoutes[0].continue();

  await expect
    .poll(() => readAccess(associate))
    .toMatchObject({ permissions: ['message', 'unlock'] });
});

test("a change in the permission matrix applies to the role's employees", async ({
  page,
  openPage,
  associate,
}) => {
  await openPage('/roles');
  await page.getByRole('switch', { name: 'Sales associate: Send messages' }).click();

  await clickButton(page, 'Save changes');

  await expect(getToast(page)).toContainText('Changes saved');
  expect(await readAccess(associate)).toMatchObject({ permissions: ['enroll'] });
});

test("an employee's role and stores change together", async ({
  page,
  dialog,
  openPage,
  associate,
}) => {
  await openPage(`/employees/${associate.user.id}`);
  await clickButton(page, 'Edit role and stores');
  await dialog.getByRole('radio', { name: 'Store supervisor' }).check();
  await dialog.getByRole('checkbox', { name: 'Galerías Norte' }).uncheck();

  await submitDialog(dialog, 'Save changes');

  const detailsPanel = page.getByRole('region', { name: 'Details' });
  await expect(detailsPanel).toContainText('Store supervisor');
  await expect(detailsPanel).not.toContainText('Galerías Norte');
});

test('disabling an account signs the employee out', async ({
  page,
  dialog,
  openPage,
  associate,
}) => {
  await openPage(`/employees/${associate.user.id}`);
  await clickButton(page, 'Disable account');

  await submitDialog(dialog, 'Disable account');

  await expect(page.getByRole('button', { name: 'Enable account' })).toBeVisible();
  expect((await associate.get('/me')).status).toBe(401);
});

test('an administrator is warned before giving up their own role', async ({
  page,
  dialog,
  openPage,
  administrator,
}) => {
  await openPage(`/employees/${administrator.user.id}`);
  await clickButton(page, 'Edit role and stores');

  await dialog.getByRole('radio', { name: 'Sales associate' }).check();

  await expect(dialog.getByRole('status')).toContainText('You will lose access');
});

test('the last administrator cannot be demoted', async ({
  page,
  dialog,
  openPage,
  administrator,
}) => {
  await openPage(`/employees/${administrator.user.id}`);
  await clickButton(page, 'Edit role and stores');
  await dialog.getByRole('radio', { name: 'Sales associate' }).check();

  await clickButton(dialog, 'Save changes');

  await expect(dialog.getByRole('alert')).toContainText('Give another administrator access first');
});

test("a setup link opens another administrator's passkey setup", async ({
  page,
  server,
  dialog,
  openPage,
}) => {
  const { user } = await signInAdministrator(server, { name: 'Elena Vargas' });
  await openPage(`/employees/${user.id}`);
  await clickButton(page, 'New setup link');
  await clickButton(dialog, 'Create link');

  await page.goto(await dialog.getByRole('textbox').inputValue());

  await expect(page.getByRole('main')).toContainText(/Create your passkey.*Elena Vargas/);
});

test("a disabled employee's deletion is requested from their page", async ({
  page,
  dialog,
  openPage,
  administrator,
  associate,
}) => {
  const employeePath = `/employees/${associate.user.id}`;
  await requireSuccess(administrator.patch(employeePath, { status: 'disabled' }));
  await openPage(employeePath);
  await clickButton(page, 'Request deletion');

  await submitDialog(dialog, 'Request deletion');

  await page.getByRole('link', { name: 'View requests' }).click();
  await expect(getBodyRows(page)).toHaveText([/Mateo Ruiz.*Open/]);
});

test("a role's employee count links to exactly those employees", async ({
  page,
  openPage,
  administrator,
  associate,
}) => {
  await requireSuccess(
    administrator.patch(`/employees/${associate.user.id}`, { status: 'disabled' }),
  );
  await openPage('/roles');

  await page
    .getByRole('columnheader', { name: 'Sales associate' })
    .getByText('0 employees')
    .click();

  await expect(page.getByText('No results')).toBeVisible();
});

test("completing a deletion request erases the person's name", async ({
  page,
  dialog,
  openPage,
  associate,
}) => {
  await requireSuccess(associate.post('/me/deletion'));
  await openPage('/deletion-requests');
  await clickButton(page, 'Erase data');

  await submitDialog(dialog, 'Erase data');

  await expect(getBodyRows(page)).toHaveText([/^Deleted account.*Completed$/]);
});

test('a search survives a reload', async ({ page, openPage, associate }) => {
  await openPage('/employees');
  await page.getByRole('searchbox').pressSequentially('mateo');
  await expect(page).toHaveURL(/\?q=mateo$/);

  await page.reload();

  await expect(page.getByRole('searchbox')).toHaveValue('mateo');
  await expect(getBodyRows(page)).toHaveText([new RegExp(associate.email)]);
});
