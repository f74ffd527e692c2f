import { getMissingPhotoKinds } from '@tenlo/domain/devices';
import { ApiError } from '@tenlo/domain/errors';
import { isAlreadyConfirmed } from './retryPolicy';

// Every request here is idempotent, and the server's response lists the photos it has. An
// attempt therefore starts with the first request, whatever interrupted the previous attempt.

/** The body of POST /devices. */
export function getDeviceFields({ id, storeId, imei, customerRef }) {
  return { draftId: id, storeId, imei, customerRef };
}

/** Resolves with the confirmed device. Calls `onProgress({ device, uploadedKind })` on the way. */
export async function uploadDraft(services, draft, onProgress) {
  let device = await createOrReplaceDevice(services, getDeviceFields(draft));
  if (device.status !== 'enrolling') return device;
  onProgress({ device });

  // Retaken photos go first, because the last missing photo closes the enrollment.
  const missingKinds = getMissingPhotoKinds(device.photos);
  const staleKinds = draft.retakenKinds.filter((kind) => !missingKinds.includes(kind));
  for (const kind of [...staleKinds, ...missingKinds]) {
    device = await uploadPhoto(services, device, kind, draft.photos[kind]);
    onProgress({ device, uploadedKind: kind });
  }
  return device;
}

/** Frees the IMEI of a discarded draft. Repeating the creation is the way to learn the device id. */
export async function abandonDraft({ enrollmentService }, draft) {
  const { deviceId } = await findOrCreateDevice(enrollmentService, draft.sentFields);
  await enrollmentService.abandonDevice(deviceId);
}

async function createOrReplaceDevice({ enrollmentService }, fields) {
  const { device, deviceId } = await findOrCreateDevice(enrollmentService, fields);
  if (device) return device;

  await enrollmentService.abandonDevice(deviceId);
  return enrollmentService.createDevice(fields);
}

/** `device` is absent when `deviceId` was created from the fields that preceded a correction. */
async function findOrCreateDevice(enrollmentService, fields) {
  try {
    const device = await enrollmentService.createDevice(fields);
    return { device, deviceId: device.id };
  } catch (error) {
    if (error.reason !== 'draft_conflict' || isAlreadyConfirmed(error)) throw error;
    return { deviceId: error.details.deviceId };
  }
}

async function uploadPhoto({ enrollmentService, fileStorage }, device, photoKind, fileName) {
  try {
    const jpegBuffer = await fileStorage.readPhoto(fileName);
    return await enrollmentService.uploadPhoto(device.id, photoKind, jpegBuffer);
  } catch (error) {
    // Only the file system throws an error without a reason.
    const { reason = 'invalid_image', message, details } = error;
    throw new ApiError(reason, message, { ...details, photoKind, cause: error });
  }
}
