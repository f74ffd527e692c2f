import { File } from 'expo-file-system';

export const fileStorage = {
  /** Deletes a file that the camera or the image service wrote to the cache directory. */
  deleteTemporaryFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
