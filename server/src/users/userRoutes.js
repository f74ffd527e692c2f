import { buildAccess } from '../auth/buildAccess.js';
import { requestOwnDeletion } from '../deletionRequests/deletionRequestService.js';
import { emptyResponseSchema } from '../http/schemas.js';
import { revokeFaceConsent, saveConsent } from './consentService.js';
import {
  accessSchema,
  consentSchema,
  deletionRequestSchema,
  preferencesSchema,
} from './userSchemas.js';
import { savePreferences } from './userService.js';

export async function registerUserRoutes(server, { context }) {
  server.get('/me', {
    config: { access: 'signed_in' },
    schema: { summary: "Read the user's access", response: { 200: accessSchema } },
    handler: async ({ actor }) => buildAccess(actor, context.clock.now()),
  });

  server.patch('/me', {
    config: { access: 'signed_in' },
    schema: {
      summary: 'Change language or theme',
      body: preferencesSchema,
      response: { 200: accessSchema },
    },
    handler: ({ actor, body }) => savePreferences(context, actor, body),
  });

  server.post('/consents', {
    config: { access: 'signed_in' },
    schema: {
      summary: 'Give or withdraw consent',
      body: consentSchema,
      response: { 200: accessSchema },
    },
    handler: ({ actor, body }) => saveConsent(context, actor, body),
  });

  server.delete('/me/face', {
    config: { access: 'signed_in' },
    schema: { summary: 'Revoke face consent', response: { 204: emptyResponseSchema } },
    async handler({ actor }, reply) {
      await revokeFaceConsent(context, actor);
      return reply.status(204).send();
    },
  });

  server.post('/me/deletion', {
    config: { access: 'signed_in' },
    schema: { summary: 'Request account deletion', response: { 202: deletionRequestSchema } },
    async handler({ actor }, reply) {
      const deletionRequest = await requestOwnDeletion(context, actor);
      return reply.status(202).send(deletionRequest);
    },
  });
}
