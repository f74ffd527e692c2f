import { inviteEmployee, readEmails } from '@tenlo/dev/testing/accountFactories.js';
import { createHttpClient } from '@tenlo/dev/testing/createHttpClient.js';
import { expect, test } from '../../support/backOffice/backOfficeTest.js';
import {
  chooseMenuItem,
  clickButton,
  fillFields,
  getRow,
  getToast,
  submitDialog,
} from '../../support/backOffice/steps.js';

async function sendInvitation(page, email) {
  await clickButton(page, 'Invite employee');
  await fillFields(page, { Email: email });
  await page.getByRole('checkbox', { name: 'Select all' }).check();
  await clickButton(page, 'Send invitation');
}

test('a new invitation is listed with its stores', async ({ page, openPage }) => {
  await openPage('/invitations');

  await sendInvitation(page, 'sofia@example.com');

  await expect(getRow(page, 'sofia@example.com')).toHaveText(/Sales associate3 stores.*Pending/);
});

test('an invitation whose email fails says so', async ({ page, server, openPage }) => {
  server.context.mailer = { ...server.context.mailer, send: async () => false };
  await openPage('/invitations');

  await sendInvitation(page, 'sofia@example.com');

  await expect(getToast(page)).toContainText('The email was not sent');
  await expect(getRow(page, 'sofia@example.com')).toContainText('Email failed');
});

test('an address that has an account is refused at its field', async ({
  page,
  administrator,
  openPage,
}) => {
  await openPage('/invitations');

  await sendInvitation(page, administrator.email);

  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveAccessibleDescription(
    /already has an account/,
  );
});

test('resending emails the invitation again', async ({ page, server, openPage }) => {
  const { email } = await inviteEmployee(server, 'associate');
  await openPage('/invitations');

  await chooseMenuItem(page, `Actions for ${email}`, 'Resend with a new code');

  await expect(getToast(page)).toContainText('Invitation sent');
  expect(await readEmails(server, email)).toHaveLength(2);
});

test('a revoked invitation cannot be redeemed', async ({ page, server, dialog, openPage }) => {
  const { email, invitationCode } = await inviteEmployee(server, 'associate');
  await openPage('/invitations');
  await chooseMenuItem(page, `Actions for ${email}`, 'Revoke invitation');

  await submitDialog(dialog, 'Revoke invitation');

  const response = await createHttpClient(server.url).post('/invitations/redeem', {
    code: invitationCode,
  });
  expect(response.body.reason).toBe('invitation_revoked');
});
