import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ApiError } from '@tenlo/domain/errors';

/** The path is deterministic, so a retry overwrites whatever an interrupted upload left. */
export function getPhotoFilePath(rootDirectory, { deviceId, kind, size }) {
  return path.join(getDeviceDirectory(rootDirectory, deviceId), `${kind}.${size}.jpg`);
}

export function createPhotoStorage(rootDirectory) {
  const getFilePath = (key) => getPhotoFilePath(rootDirectory, key);

  return {
    /** The caller must hold the device's lock, since the temporary name is not unique. */
    writePhoto: (key, bytes) => writeAtomically(getFilePath(key), bytes).catch(throwUnavailable),
    readPhoto: (key) => readFile(getFilePath(key)).catch(throwUnavailable),
    deletePhotos: (deviceId) =>
      rm(getDeviceDirectory(rootDirectory, deviceId), { recursive: true, force: true }).catch(
        throwUnavailable,
      ),
  };
}

function getDeviceDirectory(rootDirectory, deviceId) {
  return path.join(rootDirectory, deviceId.slice(0, 2), deviceId);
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
