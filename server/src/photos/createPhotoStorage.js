import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ApiError } from '@tenlo/domain/errors';

/**
 * Stores photos as `<first two characters of deviceId>/<deviceId>/<kind>.<size>.jpg`. The names
 * are deterministic, so a retry overwrites whatever an interrupted upload left.
 */
export function createPhotoStorage(rootDirectory) {
  const getDirectory = (deviceId) => path.join(rootDirectory, deviceId.slice(0, 2), deviceId);
  const getFilePath = ({ deviceId, kind, size }) =>
    path.join(getDirectory(deviceId), `${kind}.${size}.jpg`);

  return {
    /** The caller must hold the device's lock, since the temporary name is not unique. */
    writePhoto: (key, bytes) => writeAtomically(getFilePath(key), bytes).catch(throwUnavailable),
    readPhoto: (key) => readFile(getFilePath(key)).catch(throwUnavailable),
    deletePhotos: (deviceId) =>
      rm(getDirectory(deviceId), { recursive: true, force: true }).catch(throwUnavailable),
  };
}

async function writeAtomically(filePath, bytes) {
  const temporaryPath = `${filePath}.tmp`;
  await mkdir(path.dirname(filePath), { recursive: true, mode: 0o750 });
  await writeFile(temporaryPath, bytes, { mode: 0o640, flush: true });
  await rename(temporaryPath, filePath);
}

function throwUnavailable(cause) {
  throw new ApiError('service_unavailable', `Photo storage is unavailable: ${cause.code}`, {
    cause,
  });
}
