import { screen } from '@testing-library/react-native';
import QRCode from 'react-qr-code';
import { expectText, pressButton } from '../support/interactions';
import {
  ACTIVATION_CODE_ROUTE,
  DEVICE_ROUTE,
  openDeviceDetail,
  waitForSheetToClose,
} from '../support/inventoryFactories';
import { pressHardwareBack } from '../support/renderApp';

const findQrCode = () => screen.findByLabelText('Activation QR code');

async function showQrCode() {
  await pressButton('Show QR code');
  await findQrCode();
}

test('advises connecting the phone, and issues no code until asked', async () => {
  const { proxy } = await openDeviceDetail({ connectedAt: null });

  await expectText('Connect it before handing it over');
  expect(proxy.getRequests(ACTIVATION_CODE_ROUTE)).toEqual([]);
});

test('shows the code as a QR code and as text', async () => {
  const { device, proxy } = await openDeviceDetail({ connectedAt: null });
  proxy.stubResponses(ACTIVATION_CODE_ROUTE, 201, { activationCode: 'ABCD2345' });

  await showQrCode();

  await expectText('ABCD-2345');
  expect(JSON.parse(screen.UNSAFE_getByType(QRCode).props.value)).toEqual({
    serverUrl: proxy.url,
    imei: device.imei,
    activationCode: 'ABCD2345',
  });
});

test('reports by itself that the phone has connected', async () => {
  const { device } = await openDeviceDetail({ connectedAt: null });
  await showQrCode();

  device.connectedAt = new Date();

  await expectText('Phone connected');
  expect(screen.queryByText('Connect it before handing it over')).not.toBeOnTheScreen();
});

test('keeps the code when its sheet is opened again', async () => {
  const { proxy } = await openDeviceDetail({ connectedAt: null });
  await showQrCode();
  pressHardwareBack();
  await waitForSheetToClose();

  await showQrCode();

  expect(proxy.getRequests(ACTIVATION_CODE_ROUTE)).toHaveLength(1);
});

test('does not detach a phone that connected after the screen loaded', async () => {
  const { device, proxy } = await openDeviceDetail({ role: 'admin', connectedAt: null });
  device.connectedAt = new Date();

  await pressButton('Show QR code');

  await expectText('Phone connected');
  expect(proxy.getRequests(ACTIVATION_CODE_ROUTE)).toEqual([]);
});

test('issues the code on Retry after a failed request', async () => {
  const { proxy } = await openDeviceDetail({ connectedAt: null });
  const restoreRequests = proxy.dropRequests(ACTIVATION_CODE_ROUTE);
  await pressButton('Show QR code');
  await expectText('No connection');
  restoreRequests();

  await pressButton('Retry');

  expect(await findQrCode()).toBeOnTheScreen();
});

test('warns an administrator before detaching a connected phone', async () => {
  const { proxy } = await openDeviceDetail({ role: 'admin' });

  await pressButton('Reconnect this phone');

  await expectText(/It disconnects at once/);
  expect(proxy.getRequests(ACTIVATION_CODE_ROUTE)).toEqual([]);
});

test('shows a code once an administrator confirms the reconnection', async () => {
  const { services } = await openDeviceDetail({ role: 'admin' });
  await pressButton('Reconnect this phone');

  await pressButton('Disconnect and continue');

  expect(await findQrCode()).toBeOnTheScreen();
  expect(services.haptics.playSuccess).not.toHaveBeenCalled();
});

test('shows the code of a reconnection although the device cannot be read', async () => {
  const { proxy } = await openDeviceDetail({ role: 'admin' });
  await pressButton('Reconnect this phone');
  proxy.dropRequests(DEVICE_ROUTE);

  await pressButton('Disconnect and continue');

  expect(await findQrCode()).toBeOnTheScreen();
});

test('keeps the sheet open while the code is being issued', async () => {
  const { device, proxy } = await openDeviceDetail({ role: 'admin' });
  const releaseResponses = proxy.holdResponses(ACTIVATION_CODE_ROUTE);
  await pressButton('Reconnect this phone');
  await pressButton('Disconnect and continue');
  await screen.findByRole('button', { name: 'Disconnect and continue', busy: true });

  pressHardwareBack();
  releaseResponses();

  await findQrCode();
  // Only an open sheet polls the device, whereas a closing one still shows the code.
  device.connectedAt = new Date();
  await expectText('Phone connected');
});

test('does not offer a supervisor to reconnect a phone', async () => {
  await openDeviceDetail({ role: 'supervisor' });

  expect(screen.queryByRole('button', { name: 'Reconnect this phone' })).not.toBeOnTheScreen();
});
