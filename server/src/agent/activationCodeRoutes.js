import { idParamsSchema } from '../http/schemas.js';
import { issueActivationCode } from './activationService.js';
import { activationCodeSchema } from './agentSchemas.js';

/** Registered for the app and for the back office, each with its own `access`. */
export async function registerActivationCodeRoutes(server, { context, access }) {
  server.post('/devices/:id/activation-code', {
    config: { access },
    schema: {
      summary: "Issue the code that connects the phone's agent; detaches a connected phone",
      params: idParamsSchema,
      response: { 201: activationCodeSchema },
    },
    async handler({ actor, params }, reply) {
      const activationCode = await issueActivationCode(context, actor, params.id);
      return reply.status(201).send(activationCode);
    },
  });
}
