import { LIMITS } from '@tenlo/domain/limits';
import { deviceSchema } from '../devices/deviceSchemas.js';
import { registerRawBodyParser } from '../http/bodyParsers.js';
import { photoParamsSchema, photoQuerySchema } from './photoSchemas.js';
import { readPhoto, uploadPhoto } from './photoService.js';

export async function registerPhotoUploadRoute(server, { context }) {
  // The bytes decide whether the body is a JPEG, whatever its Content-Type says.
  registerRawBodyParser(server);

  server.put('/devices/:id/photos/:kind', {
    config: { access: 'store_validated' },
    bodyLimit: LIMITS.photoBytes,
    schema: {
      summary: 'Upload a photo as a raw image/jpeg body; the fourth activates the device',
      params: photoParamsSchema,
      response: { 200: deviceSchema },
    },
    handler: ({ actor, params, body = Buffer.alloc(0) }) =>
      uploadPhoto(context, actor, { deviceId: params.id, kind: params.kind, bytes: body }),
  });
}

/** Registered for the app and for the back office, each with its own `access`. */
export async function registerPhotoDownloadRoute(server, { context, access }) {
  server.get('/devices/:id/photos/:kind', {
    config: { access },
    schema: {
      summary: 'Download a photo as image/jpeg',
      params: photoParamsSchema,
      querystring: photoQuerySchema,
    },
    async handler({ actor, params, query }, reply) {
      const key = { deviceId: params.id, kind: params.kind, size: query.size };
      const bytes = await readPhoto(context, actor, key);
      return reply.type('image/jpeg').send(bytes);
    },
  });
}
