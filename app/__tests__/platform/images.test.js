import { ImageManipulator } from 'expo-image-manipulator';
import { createImageService } from '../../services/platform/images';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PICTURE = { uri: 'camera.jpg', width: 3000, height: 4000 };

/** The encoder writes `compress` times `fullQualityBytes` bytes. `files` maps each URI to its size. */
function createImages({ fullQualityBytes = 500_000 } = {}) {
  const files = new Map([[PICTURE.uri, fullQualityBytes]]);
  const image = {
    release: jest.fn(),
    saveAsync: jest.fn(async ({ compress, base64 }) => {
      const uri = `quality-${compress}.jpg`;
      files.set(uri, fullQualityBytes * compress);
      return { uri, base64: base64 ? 'anBlZw==' : undefined };
    }),
  };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  const images = createImageService({
    getTemporaryFileSize: async (uri) => files.get(uri),
    deleteTemporaryFile: (uri) => files.delete(uri),
  });
  return { images, context, image, files };
}

test.each([
  [3000, 4000, { height: 1600 }],
  [4000, 3000, { width: 1600 }],
  [960, 1280, { height: 1280 }],
])('resizes a photo of %i by %i px to %j', async (width, height, expectedSize) => {
  const { images, context } = createImages();

  await images.compressPhoto({ ...PICTURE, width, height });

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('lowers the quality until a photo fits 500 KB', async () => {
  const { images } = createImages({ fullQualityBytes: 900_000 });

  const uri = await images.compressPhoto(PICTURE);

  expect(uri).toBe('quality-0.5.jpg');
});

test('deletes the files of oversized attempts', async () => {
  const { images, files } = createImages({ fullQualityBytes: 900_000 });

  const uri = await images.compressPhoto(PICTURE);

  expect([...files.keys()]).toEqual([uri]);
});

test('does not encode a photo as base64', async () => {
  const { images, image } = createImages();

  await images.compressPhoto(PICTURE);

  expect(image.saveAsync.mock.calls).toEqual([[{ format: 'jpeg', compress: 0.8 }]]);
});

test('resizes a face frame to the 640 px that the server analyses', async () => {
  const { images, context } = createImages();

  await images.encodeFrame(PICTURE);

  expect(context.resize).toHaveBeenCalledWith({ height: 640 });
});

test('leaves no file of a face frame', async () => {
  const { images, files } = createImages();

  await images.encodeFrame(PICTURE);

  expect([...files.keys()]).toEqual([]);
});

test('releases the native objects when saving fails', async () => {
  const { images, context, image } = createImages();
  image.saveAsync.mockRejectedValue(new Error('No space left on device'));

  await expect(images.compressPhoto(PICTURE)).rejects.toThrow('No space left on device');

  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});
