import { advanceClock } from '@tenlo/dev/testing/accountFactories.js';
import { LIFETIMES_MS } from '@tenlo/domain/durations';
import { screen, waitFor } from '@testing-library/react-native';
import { createPhoneWithDraft, readStoredDrafts, resumeDraft } from '../support/draftFactories';
import {
  openCamera,
  openEnrollTab,
  passVerification,
  startWizard,
  takePhotos,
} from '../support/enrollmentSteps';
import { expectText, fillField, pressButton, pressControl } from '../support/interactions';
import { restartApp } from '../support/renderApp';

async function restartOnEnrollTab(phone) {
  await restartApp(phone);
  await pressControl('tab', 'Enroll');
}

test('keeps a partly typed IMEI across a tab change', async () => {
  await startWizard();
  await fillField('IMEI', '3591');
  await pressControl('tab', 'Inventory');

  await pressControl('tab', 'Enroll');

  expect(await screen.findByLabelText('IMEI')).toHaveDisplayValue('35 91');
});

test('returns to the same step after an expired session', async () => {
  const { api, services } = await resumeDraft();
  await fillField('Customer reference', 'CR-77');
  services.appState.setForeground(false);
  await advanceClock(api, LIFETIMES_MS.storeSession);
  services.appState.setForeground(true);

  await passVerification();

  expect(await screen.findByLabelText('Customer reference')).toHaveDisplayValue('CR-77');
});

test('resumes with its photos after a restart', async () => {
  const phone = await startWizard();
  await openCamera();
  await takePhotos(['front', 'back']);
  await restartOnEnrollTab(phone);

  await pressButton('Resume');

  await expectText(/^2 of 4 taken/);
});

test('opens a photo after an update has moved the document directory', async () => {
  const phone = await startWizard();
  const { fileStorage } = phone.services;
  await openCamera();
  await takePhotos(['front']);
  fileStorage.directoryUri = 'file:///moved/';

  await restartOnEnrollTab(phone);

  const photo = await screen.findByLabelText('Front of the phone');
  expect(photo).toHaveProp('source', [{ uri: `file:///moved/${fileStorage.listPhotos()[0]}` }]);
});

test('deletes a discarded draft and its photos', async () => {
  const phone = await createPhoneWithDraft({ status: 'editing' });
  await openEnrollTab(phone);
  await pressButton('Discard');

  await pressButton('Discard enrollment');

  await waitFor(() => expect(phone.services.fileStorage.listPhotos()).toEqual([]));
  expect(readStoredDrafts(phone)).toEqual([]);
});

test('keeps a draft whose discard is not confirmed', async () => {
  const phone = await resumeDraft();
  await pressButton('Discard');

  await pressButton('Keep it');

  await expectText('Step 4 of 4');
  expect(phone.services.fileStorage.listPhotos()).toHaveLength(4);
});
