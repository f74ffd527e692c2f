import {
  advanceClock,
  createAccount,
  scriptFaceResult,
} from '@tenlo/dev/testing/accountFactories.js';
import { SAMPLE_FRAMES } from '@tenlo/dev/testing/sampleJpeg.js';
import {
  createReturningEmployee,
  createUnapprovedEmployee,
} from '@tenlo/dev/testing/stageFactories.js';
import { LIFETIMES_MS } from '@tenlo/domain/durations';
import { pressButton, submitConsent } from '../support/accountSteps.js';
import { holdRequests } from '../support/preview.js';
import { test } from '../support/screenshotTest.js';

/** Makes each capture wait for `releaseCapture`, which keeps the challenge on one step. */
function holdCaptures(page) {
  return page.evaluate(() => {
    const { convertToBlob } = OffscreenCanvas.prototype;
    window.heldCaptures = [];
    OffscreenCanvas.prototype.convertToBlob = async function convertWhenReleased(options) {
      await new Promise((resolve) => window.heldCaptures.push(resolve));
      return convertToBlob.call(this, options);
    };
  });
}

async function releaseCapture(page) {
  await page.waitForFunction(() => window.heldCaptures.length > 0);
  await page.evaluate(() => window.heldCaptures.shift()());
}

test('consent', async ({ page, server, openApp, captureState }) => {
  await openApp(await createAccount(server, 'supervisor'));
  await captureState('01-consent', 'Your data, your choice');

  await submitConsent(page, { faceConsent: false });
  await captureState('03-consent-declined', 'Review my choices');

  await pressButton(page, 'Review my choices');
  await page.getByRole('switch', { name: 'Face verification' }).click();
  await captureState('02-consent-accepted');

  await pressButton(page, 'Continue');
  await captureState('05-enrollment-introduction', 'Set up your face');
});

test('approval', async ({ server, openApp, captureState }) => {
  await openApp(await createUnapprovedEmployee(server, 'associate'));
  await captureState('04-approval', 'Waiting for approval');
});

test('a passed check', async ({ page, server, openApp, captureState }) => {
  await openApp(await createReturningEmployee(server, 'associate'));
  await captureState('06-check-introduction', 'Confirm that it is you');

  await holdCaptures(page);
  const releaseVerification = await holdRequests(page, '**/face/verify');
  await holdRequests(page, '**/me');
  await pressButton(page, 'Start');
  await captureState('07-look', 'Look at the camera');
  await releaseCapture(page);
  await captureState('08-blink', 'Close your eyes');
  await releaseCapture(page);
  await captureState('09-turn', 'Turn your head');
  await releaseCapture(page);
  await captureState('10-checking', 'Checking');
  releaseVerification();
  await captureState('11-pass', 'All set');
});

test('failed checks', async ({ page, server, openApp, captureState }) => {
  const employee = await createReturningEmployee(server, 'associate');
  await openApp(employee);
  await scriptFaceResult(server, 'fail', 'eyes_not_closed');
  await pressButton(page, 'Start');
  await captureState('12-fail', '4 attempts left');

  await scriptFaceResult(server, 'spoof');
  await pressButton(page, 'Retry');
  await captureState('13-spoof', '3 attempts left');

  for (let attempt = 3; attempt <= 5; attempt += 1) {
    await employee.post('/face/verify', { frames: SAMPLE_FRAMES });
  }
  await page.reload();
  await captureState('14-locked', 'Sign-in is locked');
});

test('an expired check', async ({ page, server, openAppAs, captureState }) => {
  await openAppAs('associate');
  await advanceClock(server, LIFETIMES_MS.faceCheck);
  await page.reload();
  await captureState('15-renewal', 'Confirm that it is still you');

  await holdRequests(page, '**/face/verify');
  await pressButton(page, 'Start');
  await page.getByText('Checking').waitFor();
  await captureState('16-timeout', 'This is taking too long');
});

test('a denied camera', async ({ page, server, openApp, scriptPreview, captureState }) => {
  await scriptPreview({ cameraPermission: 'denied' });
  await openApp(await createReturningEmployee(server, 'associate'));
  await captureState('17-camera-denied', 'Open settings');

  await pressButton(page, 'Your account');
  await captureState('18-account', 'Revoke face consent');
});
