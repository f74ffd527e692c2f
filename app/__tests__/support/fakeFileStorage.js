export function createFakeFileStorage() {
  return { deleteTemporaryFile: jest.fn() };
}
