import { readEmailCode } from '@tenlo/dev/testing/accountFactories.js';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { expectText, fillField, pressButton } from '../support/interactions';
import {
  createInvitedPhone,
  createSignedInPhone,
  renderApp,
  restartApp,
  waitForStoredState,
} from '../support/renderApp';

const SIGNED_IN_NOTICE = 'You are already signed in';

beforeEach(() => {
  Linking.addEventListener.mockClear();
  Linking.getInitialURL.mockResolvedValue(null);
});

function receiveLink(url) {
  act(() => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));
}

async function signUpFromLink() {
  const phone = await createInvitedPhone();
  Linking.getInitialURL.mockResolvedValue(`tenlo://invite/${phone.invitationCode}`);
  await renderApp(phone);
  await pressButton('Create my account');
  await fillField('Full name', 'Mateo Ruiz');
  await pressButton('Email me a code');
  await expectText('Check your email');
  await fillField('Email code', await readEmailCode(phone.api, phone.email));
  await waitForStoredState(phone, 'session', { access: { accessStage: 'consent' } });
  return phone;
}

describe.each([
  ['the custom scheme', ({ invitationCode }) => `tenlo://invite/${invitationCode}`],
  [
    "the API's host",
    ({ invitationCode, services }) => `${services.apiUrl}/invite/${invitationCode}?locale=es`,
  ],
])('a link with %s', (_, buildLink) => {
  test('opens the invitation on a cold start', async () => {
    const phone = await createInvitedPhone();
    Linking.getInitialURL.mockResolvedValue(buildLink(phone));

    await renderApp(phone);

    await expectText(phone.email);
  });

  test('opens the invitation on a warm start', async () => {
    const phone = await createInvitedPhone();
    await renderApp(phone);

    receiveLink(buildLink(phone));

    await expectText(phone.email);
  });
});

test('opens a launch link that the phone is slow to deliver', async () => {
  const phone = await createInvitedPhone();
  const url = `tenlo://invite/${phone.invitationCode}`;
  Linking.getInitialURL.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 500, url)),
  );

  await renderApp(phone);

  await expectText(phone.email);
});

test('tells a signed-in user why a link opens nothing', async () => {
  await renderApp(await createSignedInPhone());

  receiveLink('tenlo://invite/K7QM4XTD');

  await expectText(SIGNED_IN_NOTICE);
});

test('tells a signed-in user why the link that launched the app opens nothing', async () => {
  Linking.getInitialURL.mockResolvedValue('tenlo://invite/K7QM4XTD');

  await renderApp(await createSignedInPhone());

  await expectText(SIGNED_IN_NOTICE);
});

test('ignores the link that created the account when a restart delivers it again', async () => {
  const phone = await signUpFromLink();

  await restartApp(phone);

  await expectText('Your data, your choice');
  expect(screen.queryByText(SIGNED_IN_NOTICE)).toBeNull();
});
