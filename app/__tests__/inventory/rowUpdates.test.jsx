import { screen, waitFor } from '@testing-library/react-native';
import { expectText, pressButton, pressControl } from '../support/interactions';
import {
  LIST_ROUTE,
  deliverCommands,
  expectNoDeviceRow,
  expectStatus,
  issueLock,
  openDevice,
  openInventory,
  pressDeviceRow,
  scanToFind,
} from '../support/inventoryFactories';

async function expectChip(name) {
  expect(await screen.findByRole('radio', { name })).toBeOnTheScreen();
}

/** Resolves once Inventory has requested its list again, with the lock still pending. */
async function lockAndGoBack({ proxy }) {
  await issueLock();
  const requestCount = proxy.getRequests(LIST_ROUTE).length;
  await pressButton('Back');
  await waitFor(() => expect(proxy.getRequests(LIST_ROUTE).length).toBeGreaterThan(requestCount));
}

/** The lock is delivered on Device detail, and the connection is lost before Inventory refreshes. */
async function lockAndGoBackOffline(phone) {
  await openDevice(phone.devices[0]);
  await issueLock();
  deliverCommands(phone);
  await expectStatus('Locked');
  phone.services.network.setOnline(false);
  await pressButton('Back');
}

test('shows the delivery of a lock that was issued after a scan', async () => {
  const phone = await openInventory([{}]);
  await scanToFind(phone, phone.devices[0].imei);
  await lockAndGoBack(phone);

  deliverCommands(phone);

  await expectChip('Locked, 1');
});

test('shows the delivery of a lock after another device was opened', async () => {
  const phone = await openInventory([{}, {}]);
  await openDevice(phone.devices[0]);
  await lockAndGoBack(phone);
  await openDevice(phone.devices[1]);
  await pressButton('Back');

  deliverCommands(phone);

  await expectChip('Locked, 1');
});

test('removes a locked device from Active although the list cannot be read again', async () => {
  const phone = await openInventory([{}]);
  await pressControl('radio', 'Active, 1');

  await lockAndGoBackOffline(phone);

  await expectText('No active devices');
});

test('counts a locked device although the list cannot be read again', async () => {
  const phone = await openInventory([{}]);

  await lockAndGoBackOffline(phone);

  await expectChip('Locked, 1');
});

test('removes the row of a device that was not found', async () => {
  const { api, devices } = await openInventory([{}, {}]);
  api.state.devices = [devices[1]];
  await pressDeviceRow(devices[0]);

  await pressButton('Go to inventory');

  await expectChip('All, 1');
  await expectNoDeviceRow(devices[0]);
});
