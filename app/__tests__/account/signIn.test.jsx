import {
  advanceClock,
  createEnrolledAccount,
  readEmailCode,
} from '@tenlo/dev/testing/accountFactories.js';
import { LIFETIMES_MS, MINUTE_MS } from '@tenlo/domain/durations';
import { ApiError } from '@tenlo/domain/errors';
import { fireEvent, screen } from '@testing-library/react-native';
import { expectText, fillField, pressButton } from '../support/interactions';
import { shiftPhoneClock } from '../support/phoneClock';
import { createPhone, renderApp, restartApp, waitForStoredState } from '../support/renderApp';

async function openSignIn(phone) {
  await renderApp(phone);
  await pressButton(/^Sign in/);
  return phone;
}

async function openCodeEntry() {
  const phone = await openSignIn(await createPhone());
  const { email } = await createEnrolledAccount(phone.api, 'associate');
  await fillField('Email', email);
  await pressButton('Email me a code');
  await expectText('Check your email');
  return { ...phone, email, code: await readEmailCode(phone.api, email) };
}

test('goes on to the face check as soon as the right code is typed', async () => {
  const { code } = await openCodeEntry();

  await fillField('Email code', code);

  await expectText('Confirm that it is you');
});

test('accepts the code after the system ended the app while the user read the email', async () => {
  const phone = await openCodeEntry();
  await waitForStoredState(phone, 'session', { codeRequest: { email: phone.email } });
  await restartApp(phone);

  await fillField('Email code', phone.code);

  await expectText('Confirm that it is you');
});

test('launches on Welcome once the awaited code has expired', async () => {
  const phone = await openCodeEntry();
  await waitForStoredState(phone, 'session', { codeRequest: { email: phone.email } });
  shiftPhoneClock(LIFETIMES_MS.emailCode);

  await restartApp(phone);

  await expectText('I have an invitation');
});

test('launches on Welcome after the user left code entry', async () => {
  const phone = await openCodeEntry();
  await pressButton('Back');
  await waitForStoredState(phone, 'session', { codeRequest: null });

  await restartApp(phone);

  await expectText('I have an invitation');
});

test('accepts a code that is pasted after typed digits', async () => {
  const { code } = await openCodeEntry();
  await fillField('Email code', '48');

  await fillField('Email code', `48${code}`);

  await expectText('Confirm that it is you');
});

test('clears a wrong code and says so', async () => {
  const { code } = await openCodeEntry();

  await fillField('Email code', code === '000000' ? '111111' : '000000');

  await expectText('That code is not right');
  expect(screen.getByLabelText('Email code')).toHaveDisplayValue('');
});

test('says that a code has expired', async () => {
  const { api, code } = await openCodeEntry();
  await advanceClock(api, LIFETIMES_MS.emailCode);

  await fillField('Email code', code);

  await expectText('That code expired');
});

test('keeps the code after a network error, so that Continue sends it again', async () => {
  const { proxy, code } = await openCodeEntry();
  const restoreRequests = proxy.dropRequests('POST /auth/otp/verify');
  await fillField('Email code', code);
  await expectText('No connection');
  restoreRequests();

  await pressButton('Continue');

  await expectText('Confirm that it is you');
});

test('counts down a rate limit and disables Continue meanwhile', async () => {
  const { proxy, code } = await openCodeEntry();
  proxy.stubResponses('POST /auth/otp/verify', 429, { reason: 'rate_limited', retryAfter: 600 });

  await fillField('Email code', code);

  await expectText(/^You can try again in \d+:\d\d\.$/);
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('sends a new code once the resend countdown has ended', async () => {
  const { proxy } = await openCodeEntry();
  shiftPhoneClock(MINUTE_MS);

  await pressButton('Send a new code');

  await expectText('We sent a new code');
  expect(proxy.getRequests('POST /auth/otp/request')).toHaveLength(2);
});

test('refuses an incomplete address without a request', async () => {
  const { proxy } = await openSignIn(await createPhone());
  await fillField('Email', 'lucia@');

  await pressButton('Email me a code');

  await expectText(/^Type the full address/);
  expect(proxy.getRequests('POST /auth/otp/request')).toEqual([]);
});

test('requests one code when the return key and the button are pressed together', async () => {
  const { proxy } = await openSignIn(await createPhone());
  await fillField('Email', 'lucia@example.com');

  fireEvent(screen.getByLabelText('Email'), 'submitEditing');
  fireEvent.press(screen.getByRole('button', { name: 'Email me a code' }));

  await expectText('Check your email');
  expect(proxy.getRequests('POST /auth/otp/request')).toHaveLength(1);
});

test('gives the email field the email keyboard and autofill', async () => {
  await openSignIn(await createPhone());

  expect((await screen.findByLabelText('Email')).props).toMatchObject({
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    enterKeyHint: 'send',
  });
});

test('gives the code field the number pad and one-time-code autofill', async () => {
  await openCodeEntry();

  expect(screen.getByLabelText('Email code').props).toMatchObject({
    inputMode: 'numeric',
    autoComplete: 'one-time-code',
  });
});

test("keeps the code field's caret, without which Android offers no Paste", async () => {
  await openCodeEntry();

  expect(screen.getByLabelText('Email code')).not.toHaveProp('caretHidden');
});

test('stays on the choice of method when the passkey prompt is cancelled', async () => {
  const { proxy, services } = await openSignIn(await createPhone());
  proxy.stubResponses('POST /auth/passkey/options', 200, { challengeId: '1', options: {} });
  services.passkeys.getCredential.mockRejectedValue(new ApiError('passkey_cancelled'));

  await pressButton(/^Use a passkey/);

  await expectText('No passkey was used');
  expect(screen.getByRole('button', { name: 'Email me a code' })).toBeEnabled();
});

test('offers only the email code on a phone without passkeys', async () => {
  const phone = await createPhone();
  phone.services.passkeys.isSupported.mockReturnValue(false);

  await openSignIn(phone);

  await expectText('Passkeys do not work on this phone');
  expect(screen.queryByText('Use a passkey')).toBeNull();
});
