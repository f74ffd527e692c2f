import { generateImei } from '@tenlo/dev/testing/deviceFactories.js';
import { openTab, pressButton } from '../support/accountSteps.js';
import { saveDraft, signInAtLongNamedStore } from '../support/enrollmentSteps.js';
import { test } from '../support/screenshotTest.js';
import { addVirtualAuthenticator } from '../support/virtualAuthenticator.js';

const LONG_NAME = 'María Guadalupe Hernández de la Fuente y Villaseñor';

test('profile and revocation', async ({ page, openAppAs, captureState }) => {
  await openAppAs('supervisor');
  await openTab(page, 'Profile');
  await captureState('01-profile', 'Validated until');

  await pressButton(page, 'Revoke face consent');
  await captureState('07-revoke', 'Revoke and sign out');

  await pressButton(page, 'Revoke and sign out');
  await captureState('08-welcome-revoked', 'Your face data was erased');
});

test('long names and waiting drafts', async ({ page, context, server, openApp, captureState }) => {
  const employee = await signInAtLongNamedStore(server);
  await server.context.database.execute('UPDATE users SET name = $1', [LONG_NAME]);
  await openApp(employee);
  await openTab(page, 'Profile');
  await captureState('02-long-names', 'Validated until');

  await context.setOffline(true);
  await saveDraft(page, generateImei());
  await openTab(page, 'Profile');
  await pressButton(page, 'Sign out');
  await captureState('03-sign-out-drafts', 'Sign out anyway');
});

test('offline', async ({ page, context, openAppAs, captureState }) => {
  await openAppAs('supervisor');
  await context.setOffline(true);
  await openTab(page, 'Profile');
  await pressButton(page, 'Passkeys');
  await captureState('14-passkeys-offline', 'Check your Wi-Fi');

  await pressButton(page, 'Back');
  await pressButton(page, 'Sign out');
  await captureState('15-sign-out-offline', 'Sign out anyway');
});

test('passkeys', async ({ page, openAppAs, captureState }) => {
  await addVirtualAuthenticator(page);
  await openAppAs('supervisor');
  await openTab(page, 'Profile');
  await pressButton(page, 'Passkeys');
  await captureState('04-passkeys-empty', 'No passkeys yet');

  await pressButton(page, 'Add a passkey');
  await pressButton(page, 'Passkey added');
  await captureState('05-passkeys', 'Passkey 1');

  await pressButton(page, 'Remove Passkey 1');
  await captureState('06-passkey-removal', 'Remove this passkey?');
});

test('deletion', async ({ page, context, openAppAs, captureState }) => {
  await openAppAs('supervisor', { email: 'lucia@example.com' });
  await openTab(page, 'Profile');
  await pressButton(page, 'Request account deletion');
  await captureState('09-deletion', 'You lose access right away');

  await pressButton(page, 'Request deletion');
  await captureState('10-deletion-confirmation', 'Delete my account');

  await context.setOffline(true);
  await pressButton(page, 'Delete my account');
  await captureState('11-deletion-error', 'Check your Wi-Fi');

  await context.setOffline(false);
  await pressButton(page, 'Delete my account');
  await captureState('12-deletion-filed', 'Request filed');

  await pressButton(page, 'Done');
  await captureState('13-welcome-deleted', 'Your account is being deleted');
});
