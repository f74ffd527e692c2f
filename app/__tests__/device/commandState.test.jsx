import { signInAs } from '@tenlo/dev/testing/accountFactories.js';
import { issueCommand } from '@tenlo/dev/testing/deviceFactories.js';
import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { expectText, pressButton } from '../support/interactions';
import {
  DEVICE_ROUTE,
  HISTORY_ROUTE,
  createDevice,
  deliverCommands,
  expectStatus,
  findDeviceRow,
  issueLock,
  openDevice,
  openDeviceDetail,
  openInventory,
  pressDeviceRow,
} from '../support/inventoryFactories';
import { createSignedInPhone, renderApp } from '../support/renderApp';

async function openPendingLock(options) {
  const phone = await openDeviceDetail(options);
  await issueLock();
  return phone;
}

test('disables the status commands, but not Message, while a lock is pending', async () => {
  await openPendingLock({ role: 'admin' });

  expect(screen.getByRole('button', { name: 'Lock' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Release' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Message' })).toBeEnabled();
});

test('shows the device as locked once its lock is delivered', async () => {
  const phone = await openPendingLock();

  deliverCommands(phone);

  await expectText('Delivered');
  await expectStatus('Locked');
});

test.each([
  ['delivered', 'Phone locked', 'playSuccess'],
  ['failed', 'Lock failed', 'playError'],
  ['expired', 'Lock did not arrive', 'playError'],
])('reports a %s lock by announcement and haptic', async (state, expectedText, hapticName) => {
  const { device, services } = await openPendingLock();

  device.commands[0].state = state;

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expectedText),
  );
  expect(services.haptics[hapticName]).toHaveBeenCalledTimes(1);
});

test('updates the status when the first read after a delivery fails', async () => {
  const phone = await openPendingLock();
  const restoreRequests = phone.proxy.dropRequests(DEVICE_ROUTE);
  deliverCommands(phone);
  await expectText('Could not update');

  restoreRequests();

  await expectStatus('Locked');
});

test('allows another lock after a cancellation', async () => {
  await openPendingLock();

  await pressButton('Cancel the lock');

  await expectText('Lock cancelled');
  expect(await screen.findByRole('button', { name: 'Lock', disabled: false })).toBeOnTheScreen();
});

test('offers an unlock when the cancelled lock was already delivered', async () => {
  const phone = await openPendingLock();
  phone.proxy.holdResponses(HISTORY_ROUTE);
  deliverCommands(phone);

  await pressButton('Cancel the lock');

  await expectText('The lock already arrived');
  expect(screen.getByRole('button', { name: 'Unlock phone' })).toBeEnabled();
});

test('does not replace an open message sheet with the offer to unlock', async () => {
  const phone = await openPendingLock();
  phone.proxy.holdResponses(HISTORY_ROUTE);
  const releaseCancellation = phone.proxy.holdResponses(/\/cancel$/);
  deliverCommands(phone);
  await pressButton('Cancel the lock');
  await pressButton('Message');

  releaseCancellation();

  await expectText('Too late to cancel');
  expect(screen.getByRole('button', { name: 'Send message' })).toBeOnTheScreen();
});

test('shows a pending lock offline, without its history', async () => {
  const phone = await createSignedInPhone();
  const device = createDevice(phone);
  await issueCommand(phone.employee, device, 'lock');
  await renderApp(phone);
  await findDeviceRow(device);
  phone.services.network.setOnline(false);

  await pressDeviceRow(device);

  await expectText('It arrives when the phone is online.');
});

test('keeps a lock pending when it is cancelled offline', async () => {
  const { services } = await openPendingLock();
  services.network.setOnline(false);

  await pressButton('Cancel the lock');

  await expectText('No connection');
  await expectText('Lock is on its way');
});

test("does not offer an associate to cancel a supervisor's lock", async () => {
  const {
    api,
    devices: [device],
  } = await openInventory([{}], { role: 'associate' });
  await issueCommand(await signInAs(api, 'supervisor'), device, 'lock');

  await openDevice(device);

  await expectText('Lock is on its way');
  expect(screen.queryByRole('button', { name: 'Cancel the lock' })).not.toBeOnTheScreen();
});
