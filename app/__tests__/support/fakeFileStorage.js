import { SAMPLE_JPEG } from '@tenlo/dev/testing/sampleJpeg.js';

/** `photos` maps a file name to its bytes. Set `directoryUri` to move the document directory. */
export function createFakeFileStorage(photos = new Map()) {
  const fileStorage = {
    photos,
    directoryUri: 'file:///documents/',
    savePhoto: jest.fn(async (temporaryUri, fileName) => void photos.set(fileName, SAMPLE_JPEG)),
    getPhotoUri: (fileName) => fileStorage.directoryUri + fileName,
    async readPhoto(fileName) {
      if (!photos.has(fileName)) throw new Error(`fileName ${fileName} does not exist`);
      return photos.get(fileName);
    },
    listPhotos: () => [...photos.keys()],
    deletePhoto: (fileName) => photos.delete(fileName),
    deleteTemporaryFile: jest.fn(),
  };
  return fileStorage;
}
