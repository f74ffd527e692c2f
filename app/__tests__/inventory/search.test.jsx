import { UNKNOWN_MODEL_IMEI, buildImei } from '@tenlo/dev/demo/demoCompanies.js';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { expectText, fillField, pressButton, pressControl } from '../support/interactions';
import {
  LIST_ROUTE,
  createDevice,
  expectNoDeviceRow,
  expectStatus,
  findDeviceRow,
  openInventory,
} from '../support/inventoryFactories';

const SEARCH_LABEL = 'Search the inventory';

async function scanImei({ services }, imei) {
  await pressButton('Scan to find');
  await services.camera.scanBarcode(imei);
}

test.each([
  ['part of its IMEI', '94 77-7777'],
  ['its model', 'moto g24'],
  ['its customer reference, without the accent', 'pena-7'],
])('finds a device by %s', async (_description, searchText) => {
  const {
    devices: [otherDevice, device],
  } = await openInventory([
    {},
    { imei: buildImei(777_777), model: 'Moto G24', customerRef: 'PEÑA-7' },
  ]);

  await fillField(SEARCH_LABEL, searchText);

  await expectNoDeviceRow(otherDevice);
  expect(await findDeviceRow(device)).toBeOnTheScreen();
});

test('sends one request for a burst of keystrokes', async () => {
  const { proxy } = await openInventory([{}]);
  const field = screen.getByLabelText(SEARCH_LABEL);

  jest.useFakeTimers();
  for (const text of ['n', 'no', 'nok', 'nokia']) fireEvent.changeText(field, text);
  act(() => jest.runOnlyPendingTimers());
  jest.useRealTimers();

  await expectText('No matches');
  const searchRequests = proxy.getRequests(LIST_ROUTE).filter(({ url }) => url.includes('q='));
  expect(searchRequests).toMatchObject([{ url: expect.stringContaining('q=nokia') }]);
});

test('announces the number of results', async () => {
  await openInventory([{}, { model: 'Moto G24' }]);

  await fillField(SEARCH_LABEL, 'moto');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('1 result'),
  );
});

test('widens a search that has no match under the selected chip', async () => {
  const {
    devices: [device],
  } = await openInventory([{}]);
  await pressControl('radio', 'Locked, 0');
  await fillField(SEARCH_LABEL, device.customerRef);

  await pressButton('Search all devices');

  expect(await findDeviceRow(device)).toBeOnTheScreen();
});

test('opens a scanned device from the cache while offline', async () => {
  const phone = await openInventory([{ status: 'locked' }]);
  phone.services.network.setOnline(false);

  await scanImei(phone, phone.devices[0].imei);

  await expectStatus('Locked');
});

test('opens the new enrollment of a scanned IMEI that the cache has as released', async () => {
  const phone = await openInventory([{ status: 'released' }]);
  const { imei } = createDevice(phone, { imei: phone.devices[0].imei });

  await scanImei(phone, imei);

  await expectStatus('Active');
});

test('keeps scanning after an IMEI that is not in the store', async () => {
  const phone = await openInventory([{}]);

  await scanImei(phone, UNKNOWN_MODEL_IMEI);

  await expectText('Not in this store');
  expect(screen.getByTestId('camera-barcode')).toBeOnTheScreen();
});

test('reports the connection, not a missing device, for an uncached IMEI while offline', async () => {
  const phone = await openInventory([{}]);
  phone.services.network.setOnline(false);

  await scanImei(phone, UNKNOWN_MODEL_IMEI);

  await expectText('No connection');
});
