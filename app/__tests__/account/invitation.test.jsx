import { advanceClock, readEmailCode } from '@tenlo/dev/testing/accountFactories.js';
import { formatCode } from '@tenlo/domain/codes';
import { LIFETIMES_MS } from '@tenlo/domain/durations';
import { screen } from '@testing-library/react-native';
import { expectText, fillField, pressButton } from '../support/interactions';
import { createInvitedPhone, renderApp } from '../support/renderApp';

async function enterInvitationCode(phone, text = phone.invitationCode) {
  await renderApp(phone);
  await pressButton(/^I have an invitation/);
  await fillField('Invitation code', text);
}

test('shows the company, the email and the role of a valid code', async () => {
  const phone = await createInvitedPhone();

  await enterInvitationCode(phone);

  await expectText('Móvil Norte');
  await expectText(phone.email);
  await expectText('Store supervisor');
});

test.each([
  ['in lower case with a hyphen', (code) => ` ${formatCode(code).toLowerCase()} `],
  ['as its link', (code) => `https://tenlo.example.com/invite/${code}?locale=es`],
])('accepts a code pasted %s', async (_, buildText) => {
  const phone = await createInvitedPhone();

  await enterInvitationCode(phone, buildText(phone.invitationCode));

  await expectText('Valid');
});

test('replaces a wrong code with a pasted one', async () => {
  const phone = await createInvitedPhone();
  await enterInvitationCode(phone, 'K7QM4XTD');

  await fillField('Invitation code', `K7QM4XTD${phone.invitationCode}`);

  await expectText('Valid');
});

test('offers Retry for an expired invitation', async () => {
  const phone = await createInvitedPhone();
  await advanceClock(phone.api, LIFETIMES_MS.invitation);

  await enterInvitationCode(phone);

  await expectText('This invitation expired');
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('clears an expired code so that another can be typed', async () => {
  const phone = await createInvitedPhone();
  await advanceClock(phone.api, LIFETIMES_MS.invitation);
  await enterInvitationCode(phone);

  await pressButton('Use another code');

  expect(screen.getByLabelText('Invitation code')).toHaveDisplayValue('');
});

test('checks the same code again on Retry after a network error', async () => {
  const phone = await createInvitedPhone();
  const restoreRequests = phone.proxy.dropRequests('POST /invitations/redeem');
  await enterInvitationCode(phone);
  await expectText('No connection');
  restoreRequests();

  await pressButton('Retry');

  await expectText('Valid');
});

test('asks for a name before it requests a code', async () => {
  const phone = await createInvitedPhone();
  await enterInvitationCode(phone);
  await pressButton('Create my account');

  await pressButton('Email me a code');

  await expectText(/^Type your name/);
  expect(phone.proxy.getRequests('POST /auth/otp/request')).toEqual([]);
});

test('creates the account with an email code and goes on to consent', async () => {
  const phone = await createInvitedPhone();
  await enterInvitationCode(phone);
  await pressButton('Create my account');
  await fillField('Full name', ' Mateo Ruiz ');
  await pressButton('Email me a code');
  await expectText('Check your email');

  await fillField('Email code', await readEmailCode(phone.api, phone.email));

  await expectText('Your data, your choice');
  expect(phone.api.state.usersByEmail.get(phone.email).name).toBe('Mateo Ruiz');
});
