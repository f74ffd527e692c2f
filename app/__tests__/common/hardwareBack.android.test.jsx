import { advanceClock } from '@tenlo/dev/testing/accountFactories.js';
import { LIFETIMES_MS } from '@tenlo/domain/durations';
import { BackHandler } from 'react-native';
import { expectText, pressButton } from '../support/interactions';
import {
  createPhone,
  createSignedInPhone,
  pressHardwareBack,
  renderApp,
} from '../support/renderApp';

async function openExpiredCheck() {
  const phone = await createSignedInPhone();
  await advanceClock(phone.api, LIFETIMES_MS.faceCheck);
  await renderApp(phone);
  await expectText('Confirm that it is still you');
  return phone;
}

test('Back returns from sign-in to Welcome', async () => {
  await renderApp(await createPhone());
  await pressButton(/^Sign in/);

  pressHardwareBack();

  await expectText('I have an invitation');
});

test('Back leaves the app instead of skipping an expired check', async () => {
  await openExpiredCheck();
  const exitApp = jest.spyOn(BackHandler, 'exitApp');

  pressHardwareBack();

  expect(exitApp).toHaveBeenCalled();
  await expectText('Confirm that it is still you');
});

test('Back cancels the face challenge', async () => {
  const { services } = await openExpiredCheck();
  services.timer.waitMs.mockReturnValue(new Promise(() => {}));
  await pressButton('Start');
  await expectText('Look at the camera');

  pressHardwareBack();

  await expectText('Confirm that it is still you');
  expect(services.camera.previewProps).toBeNull();
});
