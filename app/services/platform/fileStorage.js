import { Directory, File, Paths } from 'expo-file-system';

const getPhotoDirectory = () => new Directory(Paths.document, 'draft-photos');

const getPhotoFile = (fileName) => new File(getPhotoDirectory(), fileName);

function deleteFile(file) {
  if (file.exists) file.delete();
}

/** A photo is known by its file name alone, because an iOS update moves the document directory. */
export const fileStorage = {
  /** Moves the file at `temporaryUri` out of the cache directory, which the system may empty. */
  async savePhoto(temporaryUri, fileName) {
    getPhotoDirectory().create({ idempotent: true });
    await new File(temporaryUri).move(getPhotoFile(fileName));
  },

  getPhotoUri: (fileName) => getPhotoFile(fileName).uri,

  readPhoto: (fileName) => getPhotoFile(fileName).arrayBuffer(),

  listPhotos() {
    const directory = getPhotoDirectory();
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },

  deletePhoto: (fileName) => deleteFile(getPhotoFile(fileName)),

  /** Resolves with the size in bytes. */
  getTemporaryFileSize: async (uri) => new File(uri).size,

  /** Deletes a file that the camera or the image service wrote to the cache directory. */
  deleteTemporaryFile: (uri) => deleteFile(new File(uri)),
};
