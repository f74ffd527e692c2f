import { BLOCKLISTED_IMEI } from '@tenlo/dev/demo/demoCompanies.js';
import { ApiError } from '@tenlo/domain/errors';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPhoneWithDraft, resumeDraft, storeDraft } from '../support/draftFactories';
import { openCamera, openEnrollTab, startWizard, takePhotos } from '../support/enrollmentSteps';
import { expectText, pressButton, pressControl } from '../support/interactions';

async function openCameraWithFullDisk() {
  const phone = await startWizard();
  phone.services.fileStorage.savePhoto.mockRejectedValue(new Error('The disk is full'));
  await openCamera();
  return phone;
}

test('goes from one photo to the next, then shows all four', async () => {
  const { services } = await startWizard();
  await openCamera();

  await takePhotos();

  await expectText(/^4 of 4 taken/);
  expect(services.fileStorage.listPhotos()).toHaveLength(4);
});

test('keeps the compressed photo, not the picture of the camera', async () => {
  const { services } = await startWizard();
  services.images.compressPhoto.mockResolvedValue('file:///cache/compressed.jpg');
  await openCamera();

  await takePhotos(['front']);

  expect(services.fileStorage.savePhoto).toHaveBeenCalledWith(
    'file:///cache/compressed.jpg',
    expect.any(String),
  );
});

test('takes one photo on a double tap', async () => {
  const { services } = await startWizard();
  await openCamera();
  const shutter = await screen.findByRole('button', { name: 'Take photo', disabled: false });

  await Promise.all([fireEvent.press(shutter), fireEvent.press(shutter)]);

  expect(services.camera.takePicture).toHaveBeenCalledTimes(1);
});

test('does not continue while a photo is missing', async () => {
  await resumeDraft({ step: 'photos', photoKinds: ['front', 'back', 'imei'] });

  await expectText(/^3 of 4 taken/);
  expect(screen.getByLabelText('Continue')).toBeDisabled();
});

test('previews a photo from the camera, then returns to the first missing one', async () => {
  await resumeDraft({ step: 'photos', photoKinds: ['front', 'back'] });
  await pressButton('Take photo. Box');
  await pressControl('tab', 'Front');

  await pressButton('Keep photo');

  expect(await screen.findByTestId('camera-imei')).toBeOnTheScreen();
});

test('replaces the file of a retaken photo', async () => {
  const { services, draft } = await resumeDraft({ step: 'photos' });
  await pressButton('View or retake. Back');
  await pressButton('Retake');

  await takePhotos(['back']);

  await waitFor(() => expect(services.fileStorage.listPhotos()).not.toContain(draft.photos.back));
  expect(services.fileStorage.listPhotos()).toHaveLength(4);
});

test('stays on a photo that the camera failed to take', async () => {
  const { services } = await startWizard();
  services.camera.takePicture.mockRejectedValueOnce(new ApiError('camera_unavailable', 'In use'));
  await openCamera();

  await takePhotos(['front']);

  await expectText('The camera did not respond');
  expect(screen.getByTestId('camera-front')).toBeOnTheScreen();
});

test('reports a photo that could not be saved', async () => {
  await openCameraWithFullDisk();

  await takePhotos(['front']);

  await expectText('Could not save on your phone');
});

test('deletes the temporary file of a photo that could not be saved', async () => {
  const { services } = await openCameraWithFullDisk();

  await takePhotos(['front']);

  expect(services.fileStorage.deleteTemporaryFile).toHaveBeenCalledTimes(1);
});

test('shows the guide of another photo after a failed capture', async () => {
  await openCameraWithFullDisk();
  await takePhotos(['front']);
  await expectText('Could not save on your phone');

  await pressControl('tab', 'Box');

  await expectText('Show the side that names the model');
});

test('closes the camera of a draft that was discarded from Drafts', async () => {
  const phone = await createPhoneWithDraft({ imei: BLOCKLISTED_IMEI });
  storeDraft(phone, { status: 'editing', step: 'photos', photoKinds: ['front'] });
  const releaseResponses = phone.proxy.holdResponses('POST /devices');
  await openEnrollTab(phone);
  await pressButton('Resume');
  await pressButton('Take photo. Box');
  releaseResponses();
  await pressButton(/Enrollment rejected/);
  fireEvent.press((await screen.findAllByLabelText('Discard')).at(-1));
  await pressButton('Discard enrollment');

  await pressButton('Back');

  await expectText('Step 1 of 4');
});
