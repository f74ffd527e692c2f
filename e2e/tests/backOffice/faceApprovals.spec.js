import { signIn } from '@tenlo/dev/testing/accountFactories.js';
import { expect, readAccess, test } from '../../support/backOffice/employeeTest.js';
import { clickButton, submitDialog } from '../../support/backOffice/steps.js';

test.beforeEach(async ({ page, dialog, openPage, associate }) => {
  await openPage(`/employees/${associate.user.id}`);
  await clickButton(page, 'Reset face');
  await submitDialog(dialog, 'Reset face');
});

test('an approval lets the waiting phone enroll a face', async ({
  page,
  server,
  dialog,
  associate,
}) => {
  const employee = await signIn(server, { email: associate.email });
  await clickButton(page, 'Approve face enrollment');

  await submitDialog(dialog, 'Approve face enrollment');

  expect(await readAccess(employee)).toMatchObject({ accessStage: 'face_enrollment' });
});

test('a rejection signs the waiting phone out', async ({ page, server, dialog, associate }) => {
  const employee = await signIn(server, { email: associate.email });
  await clickButton(page, 'Reject request');

  await submitDialog(dialog, 'Reject request');

  expect((await employee.get('/me')).status).toBe(401);
});

test('no approval is offered while two phones are waiting', async ({ page, server, associate }) => {
  await signIn(server, { email: associate.email });
  await signIn(server, { email: associate.email });

  await expect(page.getByText('2 phones are waiting')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Approve face enrollment' })).toBeHidden();
});
