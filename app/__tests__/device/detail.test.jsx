import { buildImei } from '@tenlo/dev/demo/demoCompanies.js';
import { issueCommand } from '@tenlo/dev/testing/deviceFactories.js';
import { HOUR_MS } from '@tenlo/domain/durations';
import { screen } from '@testing-library/react-native';
import { expectText, pressButton } from '../support/interactions';
import {
  expectStatus,
  openDevice,
  openDeviceDetail,
  openInventory,
  pressDeviceRow,
  pullToRefresh,
} from '../support/inventoryFactories';

function listActionLabels() {
  const buttons = screen.queryAllByRole('button', {
    name: /^(Lock|Unlock|Message|Release|Discard)$/,
  });
  return buttons.map(({ props }) => props.accessibilityLabel);
}

test('shows the model, status, IMEI, customer reference and last check-in', async () => {
  await openDeviceDetail({
    imei: buildImei(802_441),
    customerRef: 'CR-204518',
    lastCheckInAt: new Date(Date.now() - 3 * HOUR_MS),
  });

  expect(screen.getByTestId('device-summary')).toHaveTextContent(
    /Samsung.*Galaxy A15.*Active.*35 915694 802441 \d.*CR-204518.*3 h ago/,
  );
});

test.each([
  ['associate', 'active', ['Message']],
  ['associate', 'locked', ['Message']],
  ['associate', 'enrolling', ['Discard']],
  ['supervisor', 'active', ['Lock', 'Message']],
  ['supervisor', 'locked', ['Unlock', 'Message']],
  ['admin', 'active', ['Lock', 'Message', 'Release']],
  ['admin', 'released', []],
  ['admin', 'rejected', []],
])(
  'offers the role %s, for the status %s, the actions %j',
  async (role, status, expectedLabels) => {
    await openDeviceDetail({ role, status });

    expect(listActionLabels()).toEqual(expectedLabels);
  },
);

test('shows who enrolled a device that has no commands', async () => {
  await openDeviceDetail();

  await expectText('No actions yet');
  await expectText('Mateo Ruiz');
});

test('loads earlier commands on request', async () => {
  const {
    employee,
    devices: [device],
  } = await openInventory([{}]);
  for (let index = 0; index <= 10; index += 1) {
    await issueCommand(employee, device, 'message', `Reminder ${index}`);
  }
  await openDevice(device);

  await pressButton('Show earlier');

  await expectText('Reminder 0');
});

test('replaces a listed device that the server cannot find', async () => {
  const { api, devices } = await openInventory([{}]);
  api.state.devices = [];

  await pressDeviceRow(devices[0]);

  await expectText('We could not find it');
  expect(listActionLabels()).toEqual([]);
});

test("does not ask for a store validation for a device that moved to the user's other store", async () => {
  const { api, devices, proxy } = await openInventory([{}]);
  devices[0].storeId = api.state.stores[1].id;
  proxy.holdResponses('GET /me');

  await pressDeviceRow(devices[0]);

  await expectText('We could not find it');
});

test('shows offline the status in the list, which is newer than an earlier visit', async () => {
  const { device, services } = await openDeviceDetail();
  await pressButton('Back');
  device.status = 'locked';
  pullToRefresh();
  await screen.findByRole('radio', { name: 'Locked, 1' });
  services.network.setOnline(false);

  await pressDeviceRow(device);

  await expectStatus('Locked');
});

test('rejects an enrolling device once Discard is confirmed', async () => {
  await openDeviceDetail({ status: 'enrolling', photos: [] });
  await pressButton('Discard');

  await pressButton('Discard enrollment');

  await expectStatus('Rejected');
});

test('shows a discard whose response was lost once its sheet is closed', async () => {
  const { proxy } = await openDeviceDetail({ status: 'enrolling', photos: [] });
  proxy.dropResponses(/^DELETE /);
  await pressButton('Discard');
  await pressButton('Discard enrollment');
  await expectText('No connection');

  await pressButton('Cancel');

  await expectStatus('Rejected');
});
