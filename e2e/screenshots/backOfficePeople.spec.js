import { signIn } from '@tenlo/dev/testing/accountFactories.js';
import { requireSuccess } from '@tenlo/dev/testing/createHttpClient.js';
import { test } from '../support/backOffice/screenshotTest.js';
import {
  chooseMenuItem,
  clickButton,
  fillFields,
  signInWithNewPasskey,
} from '../support/backOffice/steps.js';
import { DEMO_DEVICES, applyLongNames } from '../support/demoInventory.js';

const EXTRA_STORE_NAMES = [
  'Coyoacán',
  'Ecatepec',
  'Iztapalapa',
  'Naucalpan',
  'Satélite',
  'Tlalpan',
];

test('employees', async ({ page, server, openPage, captureState }) => {
  async function openEmployee(name) {
    await openPage('/employees');
    await page.getByRole('link', { name }).click();
  }

  await applyLongNames(server, DEMO_DEVICES.active);
  await openPage('/employees');
  await captureState('01-employees', 'Mateo Ruiz');

  await openEmployee('María Fernanda');
  await page.getByLabel('Unlock phones').getByText('Allow').click();
  await clickButton(page, 'Dismiss notification');
  await captureState('02-employee-with-override', 'Permissions');
  await clickButton(page, 'Edit role and stores');
  await captureState('03-role-and-stores', 'Select all');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Reset face');
  await captureState('04-face-reset', 'Reset this face?');

  await openEmployee('Valeria Mendoza');
  await captureState('05-face-awaiting-approval', 'waiting for your approval');
  await clickButton(page, 'Approve face enrollment');
  await captureState('06-face-approval', 'Approve face enrollment?');
  await clickButton(page, 'Approve face enrollment');
  await clickButton(page, 'Dismiss notification');
  await captureState('07-face-approved', 'They can enroll their face');
  await signIn(server, { email: 'valeria.mendoza@norte.test' });
  await signIn(server, { email: 'valeria.mendoza@norte.test' });
  await captureState('08-face-two-phones-waiting', '2 phones are waiting');
  await clickButton(page, 'Reject request');
  await captureState('09-face-rejection', 'Reject this request?');

  await openEmployee('Ricardo Ibáñez');
  await captureState('10-disabled', 'This account is disabled');
  await clickButton(page, 'Request deletion');
  await captureState('11-request-deletion', 'Close this account for good?');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Enable account');
  await captureState('12-enable-account', 'Enable this account?');
  await openEmployee('Jorge Peña');
  await captureState('13-deletion-requested', 'This account is closed');
  await openEmployee('Elena Vargas');
  await clickButton(page, 'Disable account');
  await clickButton(page.getByRole('dialog'), 'Disable account');
  await captureState('14-last-administrator', 'The company needs an administrator');
});

test('back office access', async ({ page, server, captureState }) => {
  await signInWithNewPasskey(page, server);
  await chooseMenuItem(page, /Ana Ruiz/, 'My account');
  await captureState('15-administrator', 'Passkey created');
  await clickButton(page, 'Remove passkey');
  await captureState('16-remove-passkey', 'Remove this passkey?');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'New setup link');
  await captureState('17-setup-link', 'Create link');
  await clickButton(page, 'Create link');
  await captureState('18-setup-link-ready', 'The link is ready');
});

test('invitations', async ({ page, server, administrator, openPage, captureState }) => {
  await applyLongNames(server, DEMO_DEVICES.active);
  await openPage('/invitations');
  await clickButton(page, 'Actions for paula.rios@norte.test');
  await captureState('19-invitations', 'Resend with a new code');
  await page.getByRole('menuitem', { name: 'Revoke invitation' }).click();
  await captureState('20-revoke-invitation', 'Revoke this invitation?');
  await clickButton(page, 'Cancel');

  for (const name of EXTRA_STORE_NAMES) {
    await requireSuccess(
      administrator.post('/stores', {
        name,
        supportPhone: null,
        lat: 19.4,
        lng: -99.1,
        radiusM: 150,
      }),
    );
  }
  await clickButton(page, 'Invite employee');
  await captureState('21-invite-many-stores', 'Select all');
  await fillFields(page, { Email: 'sofia.castillo' });
  await clickButton(page, 'Send invitation');
  await captureState('22-invite-errors', 'Choose at least one store.');
});

test('roles', async ({ page, openPage, captureState }) => {
  await openPage('/roles');
  await captureState('23-roles', 'Enroll phones');
  await page.getByRole('switch', { name: 'Sales associate: Unlock phones' }).click();
  await captureState('24-roles-unsaved', 'You have unsaved changes.');
});

test('deletion requests', async ({ page, dialog, openPage, captureState }) => {
  await openPage('/deletion-requests');
  await captureState('25-deletion-requests', 'Jorge Peña');
  await clickButton(page, 'Erase data');
  await captureState('26-erase-dialog', 'erased for good');
  await clickButton(dialog, 'Erase data');
  await captureState('27-deletion-completed', 'Personal data erased');
});
