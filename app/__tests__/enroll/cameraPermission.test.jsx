import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { enterImei, openCamera, openEnrollTab } from '../support/enrollmentSteps';
import { expectText, pressButton } from '../support/interactions';
import { createSignedInPhone } from '../support/renderApp';

async function startWithCameraDenied() {
  const phone = await createSignedInPhone();
  phone.services.camera.permission = 'denied';
  await openEnrollTab(phone);
  await expectText('Tenlo cannot use the camera');
  return phone;
}

test('asks for the camera the first time that the scanner opens', async () => {
  const phone = await createSignedInPhone();
  phone.services.camera.permission = 'undetermined';
  phone.services.camera.requestPermission.mockResolvedValue('granted');

  await openEnrollTab(phone);

  expect(await screen.findByTestId('camera-barcode')).toBeOnTheScreen();
});

test('does not repeat a prompt that the user refused', async () => {
  const phone = await createSignedInPhone();
  const { appState, camera } = phone.services;
  camera.permission = 'undetermined';
  camera.requestPermission.mockResolvedValue('denied');
  await openEnrollTab(phone);
  await expectText('Tenlo cannot use the camera');
  appState.setForeground(false);

  appState.setForeground(true);

  await enterImei();
  expect(camera.requestPermission).toHaveBeenCalledTimes(1);
});

test('shows the steps of this platform', async () => {
  await startWithCameraDenied();

  await expectText(Platform.select({ ios: 'Turn on Camera.', android: /tap Permissions/ }));
});

test('opens the settings', async () => {
  const { services } = await startWithCameraDenied();

  await pressButton('Open settings');

  expect(services.system.openAppSettings).toHaveBeenCalledTimes(1);
});

test('accepts a typed IMEI', async () => {
  await startWithCameraDenied();

  await enterImei();

  await expectText('Ready to enroll');
});

test('blocks the photos', async () => {
  await startWithCameraDenied();

  await openCamera();

  await expectText(/Your progress is kept/);
  expect(screen.getByLabelText('Take photo. Front')).toBeDisabled();
});

test('takes photos once the user comes back with the camera allowed', async () => {
  const { services } = await startWithCameraDenied();
  await openCamera();
  await expectText(/Your progress is kept/);
  services.appState.setForeground(false);
  services.camera.permission = 'granted';
  services.appState.setForeground(true);

  await pressButton('Take photo. Front');

  expect(await screen.findByTestId('camera-front')).toBeOnTheScreen();
});
