import { DAY_MS } from '@tenlo/domain/durations';
import { screen } from '@testing-library/react-native';
import { storeDraft } from '../support/draftFactories';
import { expectText, pressButton, pressControl } from '../support/interactions';
import { openInventory, pressDeviceRow, waitForStoredCache } from '../support/inventoryFactories';
import { shiftPhoneClock } from '../support/phoneClock';
import { createSignedInPhone, renderApp } from '../support/renderApp';

const RENEWAL_TITLE = 'Confirm that it is still you';

/** Launches with expired checks on a network that fails only the face upload, and defers them. */
async function deferVerification(phone) {
  phone.proxy.dropRequests('POST /face/verify');
  shiftPhoneClock(DAY_MS);
  await renderApp(phone);
  await pressButton('Start');
  await pressButton('Continue offline');
}

async function createPhoneWithCache() {
  const phone = await openInventory([{}]);
  await waitForStoredCache(phone);
  screen.unmount();
  return phone;
}

test('returns to the check from the cached inventory', async () => {
  await deferVerification(await createPhoneWithCache());

  await pressButton('Verify');

  await expectText(RENEWAL_TITLE);
});

test('returns to the check from an inventory that has no cache', async () => {
  await deferVerification(await createSignedInPhone());

  await pressButton('Verify');

  await expectText(RENEWAL_TITLE);
});

test('returns to the check from an enrollment that was just saved', async () => {
  const phone = await createSignedInPhone();
  storeDraft(phone, { status: 'editing' });
  await deferVerification(phone);
  await pressControl('tab', 'Enroll');
  await pressButton('Resume');
  await pressButton('Submit');

  await pressButton('Validate');

  await expectText(RENEWAL_TITLE);
});

test('asks for the check before a command can be sent', async () => {
  const phone = await createPhoneWithCache();
  await deferVerification(phone);
  await pressDeviceRow(phone.devices[0]);

  await pressButton('Lock');

  await expectText('Complete it to send this action.');
  expect(screen.getByRole('button', { name: 'Lock phone' })).toBeDisabled();
});

test('returns to the check from a store change that needs it', async () => {
  await deferVerification(await createSignedInPhone());
  await pressControl('tab', 'Profile');
  await pressButton('Change store');

  await pressButton('Verify');

  await expectText(RENEWAL_TITLE);
});
