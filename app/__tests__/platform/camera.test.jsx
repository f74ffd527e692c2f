import { act, render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { camera } from '../../services/platform/camera';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(() => null),
}));

beforeAll(() => jest.useFakeTimers());

function renderPreview(props) {
  const previewRef = createRef();
  render(<camera.Preview ref={previewRef} {...props} />);
  const [nativeProps] = CameraView.mock.lastCall;
  const takePictureAsync = jest.fn(async () => ({ uri: 'picture.jpg' }));
  nativeProps.ref.current = { takePictureAsync };
  return { preview: previewRef.current, nativeProps, takePictureAsync };
}

test.each([
  ['face', 'front'],
  ['barcode', 'back'],
  ['front', 'back'],
])('the subject %s uses the %s camera', (subject, facing) => {
  expect(renderPreview({ subject }).nativeProps.facing).toBe(facing);
});

test("passes on a scanned barcode's text", () => {
  const onBarcode = jest.fn();
  const { nativeProps } = renderPreview({ subject: 'barcode', onBarcode });

  nativeProps.onBarcodeScanned({ type: 'code128', data: '490154203237518' });

  expect(onBarcode).toHaveBeenCalledWith('490154203237518');
});

test('runs no scanner without onBarcode', () => {
  expect(renderPreview({ subject: 'box' }).nativeProps.onBarcodeScanned).toBeUndefined();
});

test('captures without the shutter sound and with orientation processing', async () => {
  const { preview, takePictureAsync } = renderPreview({ subject: 'face' });

  await preview.takePicture();

  expect(takePictureAsync).toHaveBeenCalledWith({ quality: 0.9, shutterSound: false });
});

test('reports a failed capture as camera_unavailable', async () => {
  const { preview, takePictureAsync } = renderPreview({ subject: 'box' });
  takePictureAsync.mockRejectedValue(new Error('Failed to capture image'));

  await expect(preview.takePicture()).rejects.toMatchObject({ reason: 'camera_unavailable' });
});

test('reports a capture that never settles as camera_unavailable', async () => {
  const { preview, takePictureAsync } = renderPreview({ subject: 'box' });
  takePictureAsync.mockReturnValue(new Promise(() => {}));

  const [outcome] = await Promise.allSettled([preview.takePicture(), jest.runAllTimersAsync()]);

  expect(outcome.reason).toMatchObject({ reason: 'camera_unavailable' });
});

test('reports a camera that never becomes ready', () => {
  const onError = jest.fn();
  renderPreview({ subject: 'face', onError });

  jest.runAllTimers();

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ reason: 'camera_unavailable' }));
});

test('reports no timeout once the camera is ready', () => {
  const onError = jest.fn();
  const { nativeProps } = renderPreview({ subject: 'face', onError });
  act(() => nativeProps.onCameraReady());

  jest.runAllTimers();

  expect(onError).not.toHaveBeenCalled();
});

test('limits the picture size on Android only', () => {
  expect(renderPreview({ subject: 'face' }).nativeProps.pictureSize).toBe(
    Platform.select({ android: '1280x960', ios: undefined }),
  );
});

test.each([
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
  [{ status: 'granted', canAskAgain: true }, 'granted'],
])('reads the permission %j as %s', async (permission, expected) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(permission);

  await expect(camera.getPermission()).resolves.toBe(expected);
});
