export const fakeFileStorage = {
  deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),
};
