import { scriptFaceResult } from '@tenlo/dev/testing/accountFactories.js';
import { SAMPLE_FRAMES } from '@tenlo/dev/testing/sampleJpeg.js';
import { createReturningEmployee } from '@tenlo/dev/testing/stageFactories.js';
import { MINUTE_MS } from '@tenlo/domain/durations';
import { ApiError } from '@tenlo/domain/errors';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { expectText, pressButton } from '../support/interactions';
import { shiftPhoneClock } from '../support/phoneClock';
import { createSignedInPhone, renderApp, restartApp } from '../support/renderApp';

async function openFaceCheck({ result = 'pass', failureReason, failureCount = 0 } = {}) {
  const phone = await createSignedInPhone({ createEmployee: createReturningEmployee });
  await scriptFaceResult(phone.api, result, failureReason);
  for (let index = 0; index < failureCount; index += 1) {
    await phone.employee.post('/face/verify', { frames: SAMPLE_FRAMES });
  }
  await renderApp(phone);
  return phone;
}

async function pauseAtBlink() {
  const phone = await openFaceCheck();
  phone.services.timer.waitMs.mockResolvedValueOnce().mockReturnValueOnce(new Promise(() => {}));
  await pressButton('Start');
  await expectText('Close your eyes');
  return phone;
}

async function reachLockout() {
  const phone = await openFaceCheck({ result: 'spoof', failureCount: 4 });
  await pressButton('Start');
  await expectText('Sign-in is locked');
  return phone;
}

test('captures three frames and goes on to store selection', async () => {
  const { services } = await openFaceCheck();

  await pressButton('Start');

  await expectText('Where are you today?');
  expect(services.camera.takePicture).toHaveBeenCalledTimes(3);
});

test('vibrates when a step ends', async () => {
  const { services } = await pauseAtBlink();

  expect(services.haptics.playCue).toHaveBeenCalledTimes(1);
});

test('speaks each step to screen reader users', async () => {
  await pauseAtBlink();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Keep your eyes closed',
  );
});

test('shows advice and the attempts left after a failure', async () => {
  await openFaceCheck({ result: 'fail', failureReason: 'too_dark' });

  await pressButton('Start');

  await expectText(/^It was too dark/);
  await expectText('4 attempts left');
});

test('shows a countdown and no way to retry after the fifth failure', async () => {
  await reachLockout();

  expect(screen.getByRole('timer')).toHaveTextContent(/^\d+:\d\d$/);
  expect(screen.queryByRole('button', { name: /Retry|Start/ })).toBeNull();
});

test('still shows the lockout after a restart', async () => {
  const phone = await reachLockout();

  await restartApp(phone);

  await expectText('Sign-in is locked');
});

test('offers the check again when the lockout ends', async () => {
  await reachLockout();

  shiftPhoneClock(15 * MINUTE_MS);

  expect(await screen.findByRole('button', { name: 'Start' })).toBeEnabled();
});

test('does not present a rate limit as a lockout', async () => {
  const { proxy } = await openFaceCheck();
  proxy.stubResponses('POST /face/verify', 429, { reason: 'rate_limited', retryAfter: 600 });

  await pressButton('Start');

  await expectText('Too many attempts');
});

test('shows a lockout that another phone caused', async () => {
  const { proxy } = await openFaceCheck();
  proxy.stubResponses('POST /face/verify', 423, { reason: 'face_locked', retryAfter: 600 });

  await pressButton('Start');

  await expectText('Sign-in is locked');
});

test('spends no attempt when the server is unreachable', async () => {
  const { proxy } = await openFaceCheck({ result: 'fail' });
  const restoreRequests = proxy.dropRequests('POST /face/verify');
  await pressButton('Start');
  await expectText('No connection');
  restoreRequests();

  await pressButton('Retry');

  await expectText('4 attempts left');
});

test('sends nothing when a capture fails', async () => {
  const { proxy, services } = await openFaceCheck();
  services.camera.takePicture.mockRejectedValueOnce(new ApiError('camera_unavailable'));

  await pressButton('Start');

  await expectText('The camera did not respond');
  expect(proxy.getRequests('POST /face/verify')).toEqual([]);
});

test('releases the camera in the background', async () => {
  const { services } = await pauseAtBlink();

  services.appState.setForeground(false);

  expect(services.camera.previewProps).toBeNull();
});

test('starts the challenge again after a return from the background', async () => {
  const { services } = await pauseAtBlink();
  services.appState.setForeground(false);
  services.camera.takePicture.mockClear();

  services.appState.setForeground(true);

  await expectText('Where are you today?');
  expect(services.camera.takePicture).toHaveBeenCalledTimes(3);
});

test('leads to the settings when the camera is denied', async () => {
  const { services } = await openFaceCheck();
  services.camera.permission = 'denied';
  await pressButton('Start');

  await pressButton('Open settings');

  expect(services.system.openAppSettings).toHaveBeenCalled();
});

test('lets a locked-out user revoke face consent', async () => {
  await reachLockout();

  await pressButton('Your account');
  await pressButton('Revoke face consent');
  await pressButton('Revoke and sign out');

  await expectText('Your face data was erased');
});
