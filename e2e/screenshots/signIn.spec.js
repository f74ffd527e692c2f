import {
  advanceClock,
  createAccount,
  createEnrolledAccount,
  inviteEmployee,
} from '@tenlo/dev/testing/accountFactories.js';
import { LIFETIMES_MS } from '@tenlo/domain/durations';
import {
  enterEmailCode,
  pressButton,
  requestSignInCode,
  signInByEmail,
  startAccountCreation,
} from '../support/accountSteps.js';
import { holdRequests } from '../support/preview.js';
import { expect, test } from '../support/screenshotTest.js';
import { addVirtualAuthenticator } from '../support/virtualAuthenticator.js';

const EMAIL = 'lucia@example.com';
const LONG_EMAIL = 'maria.guadalupe.hernandez.de.la.fuente@sucursales.example.com';

test('welcome', async ({ page, server, openApp, captureState }) => {
  await page.goto('/');
  await captureState('01-welcome', 'I have an invitation');

  await openApp(await createAccount(server, 'associate'));
  await advanceClock(server, LIFETIMES_MS.appToken);
  await page.reload();
  await captureState('02-welcome-expired', 'Your session ended');
});

test('a valid invitation', async ({ page, server, captureState }) => {
  const { invitationCode } = await inviteEmployee(server, 'supervisor', { email: EMAIL });
  await page.goto('/');
  await pressButton(page, 'I have an invitation');
  await captureState('03-invitation-empty', 'Enter your invitation');

  const releaseRequests = await holdRequests(page, '**/invitations/redeem');
  await page.getByLabel('Invitation code').fill(invitationCode);
  await captureState('04-invitation-checking');

  releaseRequests();
  await captureState('05-invitation-valid', 'invited you to join');
});

test('refused invitations', async ({ page, context, server, captureState }) => {
  await page.goto('/invite/K7QM4XTD');
  await captureState('06-invitation-unknown', 'We do not recognize that code');

  const { invitationCode } = await inviteEmployee(server, 'associate');
  for (const status of ['expired', 'accepted', 'revoked']) {
    await server.context.database.execute('UPDATE invitations SET status = $1', [status]);
    await page.goto(`/invite/${invitationCode}`);
    await captureState(`07-invitation-${status}`, 'This invitation');
  }

  await context.setOffline(true);
  await pressButton(page, 'Retry');
  await captureState('08-invitation-offline', 'No connection');
});

test('account creation', async ({ page, server, captureState }) => {
  const { invitationCode } = await inviteEmployee(server, 'associate', { email: LONG_EMAIL });
  await addVirtualAuthenticator(page, { isUserVerified: false });
  await page.goto(`/invite/${invitationCode}`);
  await captureState('09-invitation-long-email', 'invited you to join');

  await pressButton(page, 'Create my account');
  await captureState('10-creation', 'Create your account');

  await pressButton(page, 'Create a passkey');
  await captureState('11-creation-name-missing', 'Type your name');

  await page.getByLabel('Full name').fill('María Guadalupe Hernández');
  await pressButton(page, 'Create a passkey');
  await captureState('12-creation-passkey-cancelled', 'No passkey was used');
});

test('a phone without passkeys', async ({ page, server, captureState }) => {
  const { invitationCode } = await inviteEmployee(server, 'associate', { email: EMAIL });
  await page.addInitScript(() => delete globalThis.PublicKeyCredential);
  await startAccountCreation(page, invitationCode);
  await captureState('13-creation-passkey-unsupported', 'Passkeys do not work');

  await page.goto('/');
  await pressButton(page, 'Sign in');
  await captureState('17-sign-in-passkey-unsupported', 'Passkeys do not work');
});

test('sign-in methods', async ({ page, captureState }) => {
  await addVirtualAuthenticator(page, { isUserVerified: false });
  await page.goto('/');
  await pressButton(page, 'Sign in');
  await captureState('14-sign-in', 'Use a passkey');

  await page.getByRole('textbox', { name: 'Email' }).fill('lucia@');
  await pressButton(page, 'Email me a code');
  await captureState('15-sign-in-email-invalid', 'Type the full address');

  await page.getByRole('textbox', { name: 'Email' }).fill(EMAIL);
  await pressButton(page, 'Use a passkey');
  await captureState('16-sign-in-passkey-cancelled', 'No passkey was used');
});

test('email code', async ({ page, server, captureState }) => {
  const codeField = page.getByRole('textbox', { name: 'Email code' });
  await createEnrolledAccount(server, 'associate', { email: EMAIL });
  await page.goto('/');
  await requestSignInCode(page, EMAIL);
  await codeField.fill('482');
  await captureState('18-code', 'Check your email');

  await codeField.fill('482915');
  await captureState('19-code-wrong', 'That code is not right');

  await advanceClock(server, LIFETIMES_MS.emailCode);
  await enterEmailCode(page, server, EMAIL);
  await captureState('20-code-expired', 'That code expired');

  await expect(async () => {
    await codeField.fill('482915');
    expect(await page.getByText('Too many attempts').isVisible()).toBe(true);
  }).toPass();
  await captureState('21-code-rate-limited');
});

test('a disabled account', async ({ page, server, captureState }) => {
  await createEnrolledAccount(server, 'associate', { email: EMAIL });
  await server.context.database.execute("UPDATE users SET status = 'disabled'");
  await page.goto('/');
  await signInByEmail(page, server, EMAIL);
  await captureState('22-account-disabled', 'This account is disabled');
});
