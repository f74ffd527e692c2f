import { idParamsSchema } from '../http/schemas.js';
import {
  deletionDetailSchema,
  deletionPageSchema,
  deletionQuerySchema,
} from './deletionRequestSchemas.js';
import { completeDeletionRequest, listDeletionRequests } from './deletionRequestService.js';

export async function registerDeletionRequestRoutes(server, { context }) {
  server.get('/deletion-requests', {
    config: { access: 'administrator' },
    schema: {
      summary: 'List deletion requests, newest first',
      querystring: deletionQuerySchema,
      response: { 200: deletionPageSchema },
    },
    handler: ({ actor, query }) => listDeletionRequests(context, actor, query),
  });

  server.post('/deletion-requests/:id/complete', {
    config: { access: 'administrator' },
    schema: {
      summary: "Erase a person's name, email, passkeys and face checks",
      params: idParamsSchema,
      response: { 200: deletionDetailSchema },
    },
    handler: ({ actor, params }) => completeDeletionRequest(context, actor, params.id),
  });
}
