import { signInAs, validateStore } from '@tenlo/dev/testing/accountFactories.js';
import { LIMITS } from '@tenlo/domain/limits';
import { screen, waitFor } from '@testing-library/react-native';
import { expectText, fillField, pressButton, pressControl } from '../support/interactions';
import {
  CACHE_KEY,
  LIST_ROUTE,
  createDevice,
  createDevices,
  expectNoDeviceRow,
  expectStatus,
  findDeviceRow,
  openDevice,
  openInventory,
  pressDeviceRow,
  pullToRefresh,
  queryDeviceRow,
  waitForStoredCache,
} from '../support/inventoryFactories';
import { createSignedInPhone, renderApp, restartApp, storeSignIn } from '../support/renderApp';

const MEGABYTE = 1_000_000;

async function restartOffline(phone) {
  await waitForStoredCache(phone);
  phone.services.network.setOnline(false);
  await restartApp(phone);
}

async function openLargeInventory(deviceCount, fields) {
  const phone = await createSignedInPhone();
  const devices = createDevices(phone, deviceCount, fields);
  await renderApp(phone);
  await waitForStoredCache(phone);
  return { ...phone, devices };
}

test('shows the cache on launch, before the server answers', async () => {
  const phone = await openInventory([{}]);
  await waitForStoredCache(phone);
  phone.proxy.holdResponses(LIST_ROUTE);

  await restartApp(phone);

  expect(await findDeviceRow(phone.devices[0])).toBeOnTheScreen();
});

test('shows the cache with its last update after a restart offline', async () => {
  const phone = await openInventory([{}]);

  await restartOffline(phone);

  await expectText(/^Last updated /);
  expect(await findDeviceRow(phone.devices[0])).toBeOnTheScreen();
});

test('falls back to the cache when the server is down and the network is up', async () => {
  const phone = await openInventory([{}]);
  await waitForStoredCache(phone);
  phone.proxy.stubResponses(LIST_ROUTE, 503, { reason: 'service_unavailable' });

  await restartApp(phone);

  await expectText('Could not update');
  expect(await findDeviceRow(phone.devices[0])).toBeOnTheScreen();
});

test('keeps the outage notice while the request for another chip is in flight', async () => {
  const { proxy } = await openInventory([{}]);
  proxy.dropRequests(LIST_ROUTE);
  pullToRefresh();
  await expectText('Could not update');
  proxy.holdResponses(LIST_ROUTE);

  await pressControl('radio', 'Active, 1');

  expect(screen.getByText('Could not update')).toBeOnTheScreen();
});

test('fills the cache at the next refresh after a failed attempt', async () => {
  const phone = await createSignedInPhone();
  const devices = createDevices(phone, 60);
  // The first request is for the list on screen, and the second is for the cache.
  phone.proxy.interceptRequests(LIST_ROUTE, ({ forwardToApi, relayToApp, sendStatus }) =>
    phone.proxy.getRequests(LIST_ROUTE).length === 2
      ? sendStatus(503, { reason: 'service_unavailable' })
      : forwardToApi().then(relayToApp),
  );
  await renderApp(phone);
  await waitFor(() => expect(phone.proxy.getRequests(LIST_ROUTE)).toHaveLength(2));

  pullToRefresh();

  await waitForStoredCache(phone);
  expect(phone.services.keyValueStorage.items.get(CACHE_KEY)).toContain(devices.at(-1).imei);
});

test('does not write the cache again for a device that has not changed', async () => {
  const phone = await openInventory([{}]);
  await waitForStoredCache(phone);
  const { setItem } = phone.services.keyValueStorage;
  setItem.mockClear();

  await openDevice(phone.devices[0]);

  expect(setItem).not.toHaveBeenCalledWith(CACHE_KEY, expect.anything());
});

test('updates the list by itself when the connection returns', async () => {
  const phone = await openInventory([{}]);
  phone.services.network.setOnline(false);
  const newDevice = createDevice(phone);

  phone.services.network.setOnline(true);

  expect(await findDeviceRow(newDevice)).toBeOnTheScreen();
  expect(screen.queryByText(/^Last updated /)).not.toBeOnTheScreen();
});

test('filters the cache by chip', async () => {
  const phone = await openInventory([{}, { status: 'locked' }]);
  await restartOffline(phone);

  await pressControl('radio', 'Locked, 1');

  await expectNoDeviceRow(phone.devices[0]);
  expect(await findDeviceRow(phone.devices[1])).toBeOnTheScreen();
});

test('finds offline a device from a page that was never on screen', async () => {
  const phone = await openLargeInventory(250);
  const oldestDevice = phone.devices.at(-1);
  await restartOffline(phone);

  await fillField('Search the inventory', oldestDevice.customerRef);

  expect(await findDeviceRow(oldestDevice)).toBeOnTheScreen();
});

test("shows a device's summary from the cache", async () => {
  const phone = await openInventory([{ status: 'locked', customerRef: 'CR-77' }]);
  await restartOffline(phone);

  await pressDeviceRow(phone.devices[0]);

  await expectStatus('Locked');
  expect(screen.getByTestId('device-summary')).toHaveTextContent(/Galaxy A15.*CR-77/);
});

test('says when the cache holds only part of the store', async () => {
  const phone = await openLargeInventory(700);

  phone.services.network.setOnline(false);

  await expectText('Only the newest 600 of 700 are available.');
});

test('keeps every stored value under 1 MB for 20,000 devices with the longest fields', async () => {
  const { services } = await openLargeInventory(20_000, {
    brand: 'ñ'.repeat(LIMITS.nameLength),
    model: 'ñ'.repeat(LIMITS.nameLength),
    customerRef: '🙂'.repeat(LIMITS.customerRefLength),
  });

  const byteCounts = [...services.keyValueStorage.items.values()].map((value) =>
    Buffer.byteLength(value),
  );

  expect(Math.max(...byteCounts)).toBeLessThan(MEGABYTE);
});

test('removes the stored devices on sign-out', async () => {
  const phone = await openInventory([{}]);
  await waitForStoredCache(phone);
  await pressControl('tab', 'Profile');

  await pressButton('Sign out');

  await waitFor(() =>
    expect(phone.services.keyValueStorage.items.get(CACHE_KEY)).not.toContain(
      phone.devices[0].imei,
    ),
  );
});

test("shows another user none of the first user's cache", async () => {
  const phone = await openInventory([{}]);
  await waitForStoredCache(phone);
  screen.unmount();
  await storeSignIn(phone, await signInAs(phone.api, 'associate'));
  phone.services.network.setOnline(false);

  await renderApp(phone);

  await expectText('No connection');
  expect(queryDeviceRow(phone.devices[0])).not.toBeOnTheScreen();
});

test("shows none of the previous store's cache", async () => {
  const phone = await openInventory([{}]);
  await waitForStoredCache(phone);
  await validateStore(phone.employee, phone.api.state.stores[1]);
  phone.proxy.dropRequests(LIST_ROUTE);

  await restartApp(phone);

  await expectText('Galerías Norte');
  expect(queryDeviceRow(phone.devices[0])).not.toBeOnTheScreen();
});
