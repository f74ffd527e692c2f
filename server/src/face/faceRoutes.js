import { LIMITS } from '@tenlo/domain/limits';
import { faceResultSchema, framesSchema } from './faceSchemas.js';
import { enrollFace, verifyFace } from './faceService.js';

export async function registerFaceRoutes(server, { context }) {
  server.post('/face/enroll', {
    config: { access: 'signed_in' },
    bodyLimit: LIMITS.faceBodyBytes,
    schema: { summary: 'Enroll a face', body: framesSchema, response: { 200: faceResultSchema } },
    handler: ({ actor, body }) => enrollFace(context, actor, body.frames),
  });

  server.post('/face/verify', {
    config: { access: 'signed_in' },
    bodyLimit: LIMITS.faceBodyBytes,
    schema: { summary: 'Check a face', body: framesSchema, response: { 200: faceResultSchema } },
    handler: ({ actor, body }) => verifyFace(context, actor, body.frames),
  });
}
