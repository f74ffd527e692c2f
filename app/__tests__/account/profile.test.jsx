import { screen, waitFor } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { expectText, pressButton, pressControl } from '../support/interactions';
import {
  createSignedInPhone,
  pressHardwareBack,
  renderApp,
  restartApp,
  waitForStoredState,
} from '../support/renderApp';

async function openProfile() {
  const phone = await createSignedInPhone();
  await renderApp(phone);
  await pressControl('tab', 'Profile');
  return phone;
}

test('shows the name, the role and the company', async () => {
  await openProfile();

  await expectText('Lucía Ortega');
  await expectText('Store supervisor · Móvil Norte');
});

test('applies a language at once', async () => {
  await openProfile();

  await pressControl('radio', 'Español');

  await expectText('Cerrar sesión');
});

test('shows the chosen language on the first screen after a restart', async () => {
  const phone = await openProfile();
  await pressControl('radio', 'Español');
  await waitForStoredState(phone, 'settings', { language: 'es' });

  await restartApp(phone);

  expect(screen.getByRole('tab', { name: 'Perfil' })).toBeOnTheScreen();
});

test('saves the language in the account for its emails', async () => {
  const { employee } = await openProfile();

  await waitFor(async () => expect((await employee.get('/me')).body.user.locale).toBe('en'));
});

test('turns the status bar light with the dark theme', async () => {
  await openProfile();

  await pressControl('radio', 'Dark');

  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('light');
});

test("applies the theme to the system's own views", async () => {
  const { services } = await openProfile();

  await pressControl('radio', 'Dark');

  expect(services.system.applyTheme).toHaveBeenLastCalledWith('dark');
});

test('opens the privacy policy in the in-app browser, in the language of the app', async () => {
  const { services } = await openProfile();
  await pressControl('radio', 'Español');

  await pressButton('Política de privacidad');

  expect(services.system.openBrowser).toHaveBeenCalledWith(`${services.apiUrl}/privacy?locale=es`);
});

test('changes to another store after validating presence there', async () => {
  const { api, services } = await openProfile();
  const { name, lat, lng } = api.state.stores[1];
  services.location.readFix.mockResolvedValue({ lat, lng, accuracyM: 20, mocked: false });

  await pressButton('Change store');
  await pressControl('radio', name);
  await pressButton('Validate presence');

  await screen.findByRole('button', { name: 'Change store' });
  await expectText(name);
});

test('ends the token on the server at sign-out', async () => {
  const { employee } = await openProfile();

  await pressButton('Sign out');

  await waitFor(async () => expect((await employee.get('/me')).status).toBe(401));
});

test('signs out without a connection after a confirmation', async () => {
  const { services } = await openProfile();
  services.network.setOnline(false);
  await pressButton('Sign out');

  await pressButton('Sign out anyway');

  await expectText('I have an invitation');
  expect(services.secureStore.items.has('token')).toBe(false);
});

test('signs out and says so after face consent is revoked', async () => {
  await openProfile();

  await pressButton('Revoke face consent');
  await pressButton('Revoke and sign out');

  await expectText('Your face data was erased');
});

test('stays signed in when a deletion request cannot be sent', async () => {
  const { proxy, services } = await openProfile();
  proxy.dropRequests('POST /me/deletion');
  await pressButton('Request account deletion');
  await pressButton('Request deletion');

  await pressButton('Delete my account');

  await expectText('No connection');
  expect(services.secureStore.items.has('token')).toBe(true);
});

test('lets the user retry a deletion request that failed after they pressed Back', async () => {
  const { proxy } = await openProfile();
  const request = new Promise((resolve) => proxy.interceptRequests('POST /me/deletion', resolve));
  await pressButton('Request account deletion');
  await pressButton('Request deletion');
  await pressButton('Delete my account');
  await screen.findByRole('button', { name: 'Delete my account', busy: true });
  pressHardwareBack();

  (await request).dropConnection();

  await expectText('No connection');
  await pressButton('Delete my account');
  await waitFor(() => expect(proxy.getRequests('POST /me/deletion')).toHaveLength(2));
});

test('gives the address of the privacy policy when no browser can open it', async () => {
  const { services } = await openProfile();
  services.system.openBrowser.mockRejectedValue(new Error('No matching browser activity found'));

  await pressButton('Privacy policy');

  await expectText(`Install or enable a browser, or read it at ${services.apiUrl}/privacy`);
});
