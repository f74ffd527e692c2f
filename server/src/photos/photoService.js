import {
  createIneligibleError,
  createTransitionError,
  getMissingPhotoKinds,
} from '@tenlo/domain/devices';
import { createNotFoundError } from '@tenlo/domain/errors';
import { assertPermission } from '@tenlo/domain/permissions';
import { insertAgent } from '../agent/agentQueries.js';
import { recordDeviceEvent } from '../audit/auditService.js';
import { isImeiBlocklisted } from '../catalog/catalogQueries.js';
import { updateDeviceStatus } from '../devices/deviceQueries.js';
import { changeDevice, getDevice, loadDevice } from '../devices/deviceService.js';
import { deletePhotoRows, upsertPhoto } from './photoQueries.js';
import { renderPhoto } from './renderPhoto.js';

/** Stores one photo of an `enrolling` device. The last missing one completes the enrollment. */
export async function uploadPhoto(context, actor, { deviceId, kind, bytes }) {
  assertPermission(actor, 'enroll');
  const images = await renderPhoto(bytes);

  const updated = await changeDevice(context, actor, deviceId, async (transaction, device, now) => {
    if (device.status === 'rejected') {
      throw createTransitionError(device, 'add a photo to a device');
    }
    if (device.status !== 'enrolling') return device;

    await context.photoStorage.writePhoto({ deviceId, kind, size: 'thumbnail' }, images.thumbnail);
    await context.photoStorage.writePhoto({ deviceId, kind, size: 'full' }, images.full);
    await upsertPhoto(transaction, { deviceId, kind, bytes: images.full.length });

    const missingKinds = getMissingPhotoKinds(device.photos);
    if (missingKinds.includes(kind)) {
      const event = { action: 'device.photo_added', deviceId, details: { kind }, at: now };
      await recordDeviceEvent(transaction, actor, event);
      if (missingKinds.length === 1) await completeEnrollment(transaction, actor, device, now);
    }
    return loadDevice(transaction, actor, deviceId, now);
  });

  if (updated.status === 'rejected') {
    await deleteRejectedPhotos(context, deviceId);
    throw createIneligibleError(updated.imei, 'blocklisted');
  }
  return updated;
}

export async function readPhoto(context, actor, { deviceId, kind, size }) {
  const device = await getDevice(context, actor, deviceId);
  if (getMissingPhotoKinds(device.photos).includes(kind)) throw createNotFoundError();
  return context.photoStorage.readPhoto({ deviceId, kind, size });
}

/** A failure is only logged: the rows stay, so the maintenance job tries again. */
export async function deleteRejectedPhotos({ database, photoStorage, logger }, deviceId) {
  try {
    await photoStorage.deletePhotos(deviceId);
    await deletePhotoRows(database, deviceId);
  } catch (error) {
    logger.warn({ err: error, deviceId }, 'Deleting the photos of a rejected device failed');
  }
}

async function completeEnrollment(transaction, actor, device, now) {
  const isBlocklisted = await isImeiBlocklisted(transaction, actor.companyId, device.imei);
  await updateDeviceStatus(transaction, device, isBlocklisted ? 'rejected' : 'active', now);
  if (!isBlocklisted) await insertAgent(transaction, device.id);

  const action = isBlocklisted ? 'device.rejected' : 'device.enrolled';
  await recordDeviceEvent(transaction, actor, { action, deviceId: device.id, at: now });
}
