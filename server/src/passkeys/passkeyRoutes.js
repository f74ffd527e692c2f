import { z } from 'zod';
import { emptyResponseSchema, idParamsSchema } from '../http/schemas.js';
import { passkeyOptionsSchema, passkeyResponseSchema, passkeySchema } from './passkeySchemas.js';
import { addPasskey, createPasskeyOptions, listPasskeys, removePasskey } from './passkeyService.js';

export async function registerPasskeyRoutes(server, { context }) {
  server.get('/me/passkeys', {
    config: { access: 'face_checked' },
    schema: {
      summary: "List the user's app passkeys",
      response: { 200: z.object({ passkeys: z.array(passkeySchema) }) },
    },
    handler: ({ actor }) => listPasskeys(context, actor),
  });

  server.post('/me/passkeys/options', {
    config: { access: 'face_checked' },
    schema: { summary: 'Start adding a passkey', response: { 200: passkeyOptionsSchema } },
    handler: ({ actor }) => createPasskeyOptions(context, actor),
  });

  server.post('/me/passkeys', {
    config: { access: 'face_checked' },
    schema: {
      summary: 'Add a passkey',
      body: passkeyResponseSchema,
      response: { 201: passkeySchema },
    },
    async handler({ actor, body }, reply) {
      const passkey = await addPasskey(context, actor, body);
      return reply.status(201).send(passkey);
    },
  });

  server.delete('/me/passkeys/:id', {
    config: { access: 'face_checked' },
    schema: {
      summary: 'Remove a passkey',
      params: idParamsSchema,
      response: { 204: emptyResponseSchema },
    },
    async handler({ actor, params }, reply) {
      await removePasskey(context, actor, params.id);
      return reply.status(204).send();
    },
  });
}
