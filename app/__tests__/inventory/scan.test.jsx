import { UNKNOWN_MODEL_IMEI } from '@tenlo/dev/demo/demoCompanies.js';
import { screen } from '@testing-library/react-native';
import { expectText, pressButton } from '../support/interactions';
import {
  createDevice,
  expectStatus,
  openInventory,
  scanToFind,
} from '../support/inventoryFactories';

test('opens a scanned device from the cache while offline', async () => {
  const phone = await openInventory([{ status: 'locked' }]);
  phone.services.network.setOnline(false);

  await scanToFind(phone, phone.devices[0].imei);

  await expectStatus('Locked');
});

test('opens the new enrollment of a scanned IMEI that the cache has as released', async () => {
  const phone = await openInventory([{ status: 'released' }]);
  const { imei } = createDevice(phone, { imei: phone.devices[0].imei });

  await scanToFind(phone, imei);

  await expectStatus('Active');
});

test('keeps scanning after an IMEI that is not in the store', async () => {
  const phone = await openInventory([{}]);

  await scanToFind(phone, UNKNOWN_MODEL_IMEI);

  await expectText('Not in this store');
  expect(screen.getByTestId('camera-barcode')).toBeOnTheScreen();
});

test('reports the connection, not a missing device, for an uncached IMEI while offline', async () => {
  const phone = await openInventory([{}]);
  phone.services.network.setOnline(false);

  await scanToFind(phone, UNKNOWN_MODEL_IMEI);

  await expectText('No connection');
});

test('offers typing after a first refusal, which leaves the permission undetermined', async () => {
  const { services } = await openInventory([{}]);
  services.camera.permission = 'undetermined';

  await pressButton('Scan to find');

  expect(await screen.findByRole('button', { name: 'Search by typing' })).toBeOnTheScreen();
  expect(screen.queryByText('Go straight to a device')).not.toBeOnTheScreen();
});
