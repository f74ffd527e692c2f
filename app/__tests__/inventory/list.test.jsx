import { issueCommand } from '@tenlo/dev/testing/deviceFactories.js';
import { screen } from '@testing-library/react-native';
import { expectText, pressButton, pressControl } from '../support/interactions';
import {
  LIST_ROUTE,
  createDevice,
  expectNoDeviceRow,
  findDeviceRow,
  openInventory,
  pullToRefresh,
} from '../support/inventoryFactories';
import { createSignedInPhone, renderApp } from '../support/renderApp';

async function renderRowWithLock(lockFields) {
  const phone = await createSignedInPhone();
  const device = createDevice(phone);
  await issueCommand(phone.employee, device, 'lock');
  Object.assign(device.commands[0], lockFields);
  await renderApp(phone);
  return screen.findByRole('button', { name: device.customerRef });
}

test('shows a skeleton until the first page arrives', async () => {
  const phone = await createSignedInPhone();
  phone.proxy.holdResponses(LIST_ROUTE);

  await renderApp(phone);

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('counts the devices of each status in its chip', async () => {
  await openInventory([{}, {}, { status: 'locked' }]);

  const labels = screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);

  expect(labels).toEqual([
    'All, 3',
    'Active, 2',
    'Locked, 1',
    'Enrolling, 0',
    'Released, 0',
    'Rejected, 0',
  ]);
});

test('lists only the devices of the selected chip', async () => {
  const {
    devices: [active, locked],
  } = await openInventory([{}, { status: 'locked' }]);

  await pressControl('radio', 'Locked, 1');

  await expectNoDeviceRow(active);
  expect(await findDeviceRow(locked)).toBeOnTheScreen();
});

test('says when no device has the selected status', async () => {
  await openInventory([{}]);

  await pressControl('radio', 'Locked, 0');

  await expectText('No locked devices');
});

test('leads from an empty store to the Enroll tab', async () => {
  await renderApp(await createSignedInPhone());
  await expectText('No devices yet');

  await pressButton('Enroll');

  expect(await screen.findByRole('tab', { name: 'Enroll', selected: true })).toBeOnTheScreen();
});

test('recovers with Retry from an error without a cache', async () => {
  const phone = await createSignedInPhone();
  const device = createDevice(phone);
  const restoreRequests = phone.proxy.dropRequests(LIST_ROUTE);
  await renderApp(phone);
  await expectText('No connection');
  restoreRequests();

  await pressButton('Retry');

  expect(await findDeviceRow(device)).toBeOnTheScreen();
});

test('shows a new device after a pull to refresh', async () => {
  const phone = await openInventory([{}]);
  const newDevice = createDevice(phone);

  pullToRefresh();

  expect(await findDeviceRow(newDevice)).toBeOnTheScreen();
});

test('marks a row whose phone is not connected', async () => {
  await openInventory([{ connectedAt: null }]);

  await expectText('Not connected');
});

test.each([
  ['pending', /Lock is on its way/],
  ['failed', /Lock failed/],
  ['expired', /Lock did not arrive/],
])('marks a row whose last lock is %s', async (state, expectedMarker) => {
  const row = await renderRowWithLock({ state });

  expect(row).toHaveTextContent(expectedMarker);
});

test('does not mark a row whose last lock was cancelled', async () => {
  const row = await renderRowWithLock({ state: 'failed', error: 'cancelled' });

  expect(row).not.toHaveTextContent(/Lock/);
});

test('does not call the store empty when only an empty status has loaded', async () => {
  const phone = await createSignedInPhone();
  createDevice(phone);
  // Only the list of locked devices gets a response.
  phone.proxy.interceptRequests(LIST_ROUTE, async ({ forwardToApi, relayToApp }) => {
    const { url } = phone.proxy.getRequests(LIST_ROUTE).at(-1);
    if (url.includes('status=locked')) relayToApp(await forwardToApi());
  });
  await renderApp(phone);
  await pressControl('radio', /^Locked/);
  await expectText('No locked devices');
  phone.proxy.dropRequests(LIST_ROUTE);

  await pressControl('radio', 'All, 1');

  await expectText('No connection');
  expect(screen.queryByText('No devices yet')).not.toBeOnTheScreen();
});
