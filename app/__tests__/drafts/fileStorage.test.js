import { File, Paths } from 'expo-file-system';
import { fileStorage } from '../../services/platform/fileStorage';

const JPEG_BYTES = [0xff, 0xd8, 0xff, 0xd9];

function createTemporaryFile() {
  const file = new File(Paths.cache, 'picture.jpg');
  file.write(Uint8Array.from(JPEG_BYTES));
  return file;
}

afterEach(() => Paths.document.list().forEach((entry) => entry.delete()));

test('moves a photo from the cache to the document directory', async () => {
  const temporaryFile = createTemporaryFile();

  await fileStorage.savePhoto(temporaryFile.uri, 'front.jpg');

  expect(temporaryFile.exists).toBe(false);
  expect(fileStorage.listPhotos()).toEqual(['front.jpg']);
  expect(fileStorage.getPhotoUri('front.jpg')).toBe(`${Paths.document.uri}draft-photos/front.jpg`);
});

test('reads the bytes of a photo', async () => {
  await fileStorage.savePhoto(createTemporaryFile().uri, 'front.jpg');

  const buffer = await fileStorage.readPhoto('front.jpg');

  expect([...new Uint8Array(buffer)]).toEqual(JPEG_BYTES);
});

test('lists no photo before the first is saved', () => {
  expect(fileStorage.listPhotos()).toEqual([]);
});

test('deletes only the named photo', async () => {
  await fileStorage.savePhoto(createTemporaryFile().uri, 'front.jpg');
  await fileStorage.savePhoto(createTemporaryFile().uri, 'back.jpg');

  fileStorage.deletePhoto('front.jpg');

  expect(fileStorage.listPhotos()).toEqual(['back.jpg']);
});

test('ignores the deletion of a photo that does not exist', () => {
  expect(() => fileStorage.deletePhoto('missing.jpg')).not.toThrow();
});
