import { advanceClock } from '@tenlo/dev/testing/accountFactories.js';
import { DAY_MS, LIFETIMES_MS } from '@tenlo/domain/durations';
import { screen, waitFor } from '@testing-library/react-native';
import { passVerification } from '../support/enrollmentSteps';
import { expectText, fillField, pressButton, pressControl } from '../support/interactions';
import { openDeviceDetail } from '../support/inventoryFactories';
import { shiftPhoneClock } from '../support/phoneClock';
import { createSignedInPhone, renderApp } from '../support/renderApp';

const RENEWAL_TITLE = 'Confirm that it is still you';

function reopenApp({ services: { appState } }) {
  appState.setForeground(false);
  appState.setForeground(true);
}

async function launchOfflineNextDay() {
  const phone = await createSignedInPhone();
  phone.services.network.setOnline(false);
  shiftPhoneClock(DAY_MS);
  await renderApp(phone);
  return phone;
}

test('shows Welcome when secure store throws on read', async () => {
  const phone = await createSignedInPhone();
  phone.services.secureStore.getItem.mockRejectedValue(new Error('Could not decrypt the value'));

  await renderApp(phone);

  await expectText('I have an invitation');
});

async function launchAfterReinstall() {
  const phone = await createSignedInPhone();
  phone.services.keyValueStorage.items.clear();
  await renderApp(phone);
  return phone;
}

test('shows Welcome after a reinstall', async () => {
  await launchAfterReinstall();

  await expectText('I have an invitation');
});

test('deletes the token of an earlier installation', async () => {
  const phone = await launchAfterReinstall();
  await expectText('I have an invitation');

  expect(phone.services.secureStore.items.has('token')).toBe(false);
});

test('stays signed in through repeated network errors', async () => {
  const phone = await createSignedInPhone();
  phone.proxy.dropRequests(/./);
  await renderApp(phone);

  for (let launchCount = 1; launchCount <= 10; launchCount += 1) {
    reopenApp(phone);
    await waitFor(() =>
      expect(phone.proxy.getRequests('GET /me').length).toBeGreaterThan(launchCount),
    );
  }

  expect(screen.getByRole('tab', { name: 'Inventory' })).toBeOnTheScreen();
  expect(phone.services.secureStore.items.get('token')).toBe(phone.employee.token);
});

test('says that the session ended when the token has expired', async () => {
  const phone = await createSignedInPhone();
  await advanceClock(phone.api, LIFETIMES_MS.appToken);

  await renderApp(phone);

  await expectText('I have an invitation');
  await expectText('Your session ended');
});

test('presents the face check by itself when it expires during use', async () => {
  const phone = await createSignedInPhone();
  await advanceClock(phone.api, LIFETIMES_MS.faceCheck - 3000);

  await renderApp(phone);

  await expectText(RENEWAL_TITLE);
});

test('returns to an open sheet and its typed text after an expiry', async () => {
  const { api } = await openDeviceDetail();
  await pressButton('Message');
  await fillField('Message to the customer', 'Your payment is due on Friday.');
  await advanceClock(api, LIFETIMES_MS.faceCheck);

  await pressButton('Send message');
  await passVerification();

  expect(await screen.findByLabelText('Message to the customer')).toHaveDisplayValue(
    'Your payment is due on Friday.',
  );
});

test('closes a device of the previous store when another store is validated', async () => {
  const phone = await openDeviceDetail();
  const { name, lat, lng } = phone.api.state.stores[1];
  phone.services.location.readFix.mockResolvedValue({ lat, lng });
  await advanceClock(phone.api, LIFETIMES_MS.faceCheck);
  reopenApp(phone);

  await pressButton('Start');
  await pressControl('radio', name);
  await pressButton('Validate presence');

  await expectText('No devices yet');
});

test('opens the tabs offline although the checks have expired', async () => {
  await launchOfflineNextDay();

  await pressControl('tab', 'Profile');

  await expectText('Validate again when online');
});

test('presents the expired check once the phone is online', async () => {
  const { services } = await launchOfflineNextDay();

  services.network.setOnline(true);

  await expectText(RENEWAL_TITLE);
});

test('lets the user continue offline when an expired check cannot reach the server', async () => {
  const phone = await createSignedInPhone();
  phone.proxy.dropRequests(/./);
  shiftPhoneClock(DAY_MS);
  await renderApp(phone);
  await pressButton('Start');

  await pressButton('Continue offline');

  expect(await screen.findByRole('tab', { name: 'Enroll' })).toBeOnTheScreen();
});
