const KEY_PREFIX = 'photo:';

function readDataUrl(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

const getPhotoUri = (fileName) => localStorage.getItem(KEY_PREFIX + fileName);

/** Keeps each photo in localStorage as a data URL, so that it survives a reload. */
export const fakeFileStorage = {
  async savePhoto(temporaryUri, fileName) {
    const blob = await (await fetch(temporaryUri)).blob();
    localStorage.setItem(KEY_PREFIX + fileName, await readDataUrl(blob));
    URL.revokeObjectURL(temporaryUri);
  },
  getPhotoUri,
  readPhoto: async (fileName) => (await fetch(new URL(getPhotoUri(fileName)))).arrayBuffer(),
  listPhotos: () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => key.slice(KEY_PREFIX.length)),
  deletePhoto: (fileName) => localStorage.removeItem(KEY_PREFIX + fileName),
  getTemporaryFileSize: async (uri) => (await (await fetch(uri)).blob()).size,
  deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),
};
