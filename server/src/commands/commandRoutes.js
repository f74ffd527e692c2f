import { idParamsSchema } from '../http/schemas.js';
import {
  commandHeadersSchema,
  commandPageQuerySchema,
  commandPageSchema,
  commandParamsSchema,
  commandRequestSchema,
  commandSchema,
} from './commandSchemas.js';
import { cancelCommand, issueCommand, listCommands } from './commandService.js';

/** Registered for the app and for the back office, each with its own `access`. */
export async function registerCommandRoutes(server, { context, access }) {
  server.post('/devices/:id/commands', {
    config: { access },
    schema: {
      summary: 'Issue a lock, unlock, message or release',
      params: idParamsSchema,
      headers: commandHeadersSchema,
      body: commandRequestSchema,
      response: { 201: commandSchema },
    },
    async handler({ actor, params, headers, body }, reply) {
      const input = { ...body, idempotencyKey: headers['idempotency-key'] };
      const command = await issueCommand(context, actor, params.id, input);
      return reply.status(201).send(command);
    },
  });

  server.get('/devices/:id/commands', {
    config: { access },
    schema: {
      summary: "List a device's commands, newest first",
      params: idParamsSchema,
      querystring: commandPageQuerySchema,
      response: { 200: commandPageSchema },
    },
    handler: ({ actor, params, query }) => listCommands(context, actor, params.id, query),
  });

  server.post('/devices/:id/commands/:commandId/cancel', {
    config: { access },
    schema: {
      summary: 'Cancel a pending command',
      params: commandParamsSchema,
      response: { 200: commandSchema },
    },
    handler: ({ actor, params }) => cancelCommand(context, actor, params.id, params.commandId),
  });
}
