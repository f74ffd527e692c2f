import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import { camera } from '../../services/platform/camera';

jest.mock('expo-camera', () => ({ CameraView: jest.fn(() => null) }));

function renderPreview(props) {
  const previewRef = createRef();
  render(<camera.Preview ref={previewRef} {...props} />);
  const [nativeProps] = CameraView.mock.lastCall;
  const takePictureAsync = jest.fn();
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
