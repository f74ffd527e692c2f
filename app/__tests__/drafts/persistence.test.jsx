import { SAMPLE_JPEG } from '@tenlo/dev/testing/sampleJpeg.js';
import { waitFor } from '@testing-library/react-native';
import { createRuntime } from '../../createRuntime';
import { addPhoto } from '../../redux/draftThunks';
import { createPhoneWithDraft, failStorageReads } from '../support/draftFactories';
import { expectText } from '../support/interactions';
import { renderApp, restartApp } from '../support/renderApp';

test('deletes a photo that belongs to no draft on launch', async () => {
  const phone = await createPhoneWithDraft({ status: 'editing' });
  const { fileStorage } = phone.services;
  fileStorage.photos.set('orphan.jpg', SAMPLE_JPEG);

  await renderApp(phone);

  await waitFor(() => expect(fileStorage.listPhotos()).toEqual(Object.values(phone.draft.photos)));
});

test('drops a photo that finishes saving after its draft was submitted', async () => {
  const { services, draft } = await createPhoneWithDraft();
  const { store } = await createRuntime(services);

  await store.dispatch(addPhoto(draft.id, 'front', await services.camera.takePicture()));

  expect(services.fileStorage.listPhotos()).toEqual(Object.values(draft.photos));
});

test('loses no draft in a launch that cannot read them', async () => {
  const phone = await createPhoneWithDraft();
  const restoreReads = failStorageReads(phone);
  await renderApp(phone);
  await expectText('No devices yet');
  restoreReads();

  await restartApp(phone);

  await expectText('Enrollment confirmed');
});
