import { inviteEmployee } from '@tenlo/dev/testing/accountFactories.js';
import {
  getHeading,
  openTab,
  pressButton,
  startAccountCreation,
} from '../../support/accountSteps.js';
import { expect, test } from '../../support/appTest.js';
import { addVirtualAuthenticator } from '../../support/virtualAuthenticator.js';

test.beforeEach(({ page }) => addVirtualAuthenticator(page));

async function addPasskey(page) {
  await openTab(page, 'Profile');
  await pressButton(page, 'Passkeys');
  await pressButton(page, 'Add a passkey');
  await pressButton(page, 'Passkey added');
}

async function signInAgainWithPasskey(page) {
  await pressButton(page, 'Back');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign in');
  await pressButton(page, 'Use a passkey');
}

test('a passkey creates an account', async ({ page, server }) => {
  const { invitationCode } = await inviteEmployee(server, 'associate');
  await startAccountCreation(page, invitationCode);

  await pressButton(page, 'Create a passkey');

  await expect(getHeading(page, 'Your data, your choice')).toBeVisible();
});

test('a passkey added in Profile signs in', async ({ page, openAppAs }) => {
  await openAppAs('associate');
  await addPasskey(page);

  await signInAgainWithPasskey(page);

  await expect(getHeading(page, 'Confirm that it is you')).toBeVisible();
});

test('a removed passkey no longer signs in', async ({ page, openAppAs }) => {
  await openAppAs('associate');
  await addPasskey(page);
  await pressButton(page, 'Remove Passkey 1');
  await pressButton(page, /^Remove passkey$/);
  await pressButton(page, 'Passkey removed');

  await signInAgainWithPasskey(page);

  await expect(page.getByText('That passkey did not work')).toBeVisible();
});

test('a phone that already holds a passkey says so', async ({ page, openAppAs }) => {
  await openAppAs('associate');
  await addPasskey(page);

  await pressButton(page, 'Add a passkey');

  await expect(page.getByText('This phone already has your passkey')).toBeVisible();
});
