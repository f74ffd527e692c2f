import { createTransitionError, getMissingPhotoKinds, getPhotoPath } from '@tenlo/domain/devices';
import { createNotFoundError } from '@tenlo/domain/errors';
import { LIMITS } from '@tenlo/domain/limits';
import { assertPermission } from '@tenlo/domain/permissions';
import { parseInput } from '@tenlo/server/src/http/validation.js';
import { assertJpeg } from '@tenlo/server/src/photos/jpegInput.js';
import { photoParamsSchema } from '@tenlo/server/src/photos/photoSchemas.js';
import express from 'express';
import { authorizeDeviceRequest, serializeDevice } from './devices.js';

/** Photos are kept as uploaded: they are not decoded, and a thumbnail is the whole photo. */
export function registerPhotoRoutes(routes, state) {
  const parseJpegBody = express.raw({ type: 'image/jpeg', limit: LIMITS.photoBytes });

  routes.put('/devices/:id/photos/:kind', parseJpegBody, async (request, response) => {
    const { actor, device } = authorizeDeviceRequest(state, request);
    const { kind } = parseInput(photoParamsSchema, request.params);
    const { body: content = Buffer.alloc(0) } = request;
    assertPermission(actor, 'enroll');
    await assertJpeg(content, { field: 'body', maxBytes: LIMITS.photoBytes });
    if (device.status === 'rejected') {
      throw createTransitionError(device, 'add a photo to a device');
    }

    if (device.status === 'enrolling') {
      const photo = { kind, path: getPhotoPath(device.id, kind), bytes: content.length, content };
      device.photos = [...device.photos.filter((other) => other.kind !== kind), photo];
      if (getMissingPhotoKinds(device.photos).length === 0) device.status = 'active';
    }
    response.json(serializeDevice(device));
  });

  routes.get('/devices/:id/photos/:kind', (request, response) => {
    const { device } = authorizeDeviceRequest(state, request);
    const photo = device.photos.find(({ kind }) => kind === request.params.kind);
    if (!photo) throw createNotFoundError();
    response.type('image/jpeg').send(photo.content);
  });
}
