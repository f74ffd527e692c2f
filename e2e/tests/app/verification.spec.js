import {
  advanceClock,
  createEnrolledAccount,
  findStore,
  scriptFaceResult,
} from '@tenlo/dev/testing/accountFactories.js';
import { SAMPLE_FRAMES } from '@tenlo/dev/testing/sampleJpeg.js';
import { createReturningEmployee } from '@tenlo/dev/testing/stageFactories.js';
import { LIFETIMES_MS } from '@tenlo/domain/durations';
import {
  buildFix,
  getHeading,
  openTab,
  pressButton,
  validatePresence,
} from '../../support/accountSteps.js';
import { expect, test } from '../../support/appTest.js';
import { getImeiField } from '../../support/enrollmentSteps.js';
import { setForeground } from '../../support/preview.js';

test('acceptance check 3: five spoofed checks lock sign-in for 15 minutes', async ({
  page,
  server,
  openApp,
}) => {
  const employee = await createReturningEmployee(server, 'associate');
  await scriptFaceResult(server, 'spoof');
  await openApp(employee);

  await pressButton(page, 'Start');
  for (const attemptsLeft of ['4 attempts', '3 attempts', '2 attempts', '1 attempt']) {
    await expect(page.getByText(`${attemptsLeft} left`)).toBeVisible();
    await expect(getHeading(page, 'We could not see a live person')).toBeVisible();
    await pressButton(page, 'Retry');
  }

  await expect(page.getByRole('timer')).toHaveText(/^(15:00|14:\d\d)$/);
  expect((await employee.post('/face/verify', { frames: SAMPLE_FRAMES })).status).toBe(423);
});

test('acceptance check 4: a fix 400 m from the store fails and shows the distance', async ({
  page,
  server,
  openApp,
  scriptPreview,
}) => {
  const employee = await createEnrolledAccount(server, 'associate');
  await scriptPreview({ location: buildFix(await findStore(employee, 'Plaza Centro'), 400) });
  await openApp(employee);

  await validatePresence(page);

  await expect(page.getByText('You are 400 m from Plaza Centro')).toBeVisible();
  await expect(page.getByText('You need to be within 170 m.')).toBeVisible();
});

test('typed input survives checks that expire in the background', async ({
  page,
  server,
  openAppAs,
}) => {
  await openAppAs('associate');
  await openTab(page, 'Enroll');
  await getImeiField(page).fill('35915694');
  await setForeground(page, false);
  await advanceClock(server, LIFETIMES_MS.faceCheck);

  await setForeground(page, true);
  await pressButton(page, 'Start');
  await validatePresence(page);

  await expect(getImeiField(page)).toHaveValue('35 915694');
});
