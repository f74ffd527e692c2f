import { idParamsSchema } from '../http/schemas.js';
import { passkeyOptionsSchema } from '../passkeys/passkeySchemas.js';
import {
  sessionSchema,
  setupCompletionSchema,
  setupLinkSchema,
  setupSummarySchema,
  setupTokenSchema,
} from './administratorSchemas.js';
import { setSessionCookie } from './sessionCookie.js';
import { describeSession } from './sessionService.js';
import {
  completeSetup,
  createSetupLink,
  createSetupOptions,
  getSetupLinkOwner,
} from './setupLinkService.js';

export async function registerSetupLinkRoutes(server, { context }) {
  server.post('/employees/:id/setup-link', {
    config: { access: 'administrator' },
    schema: {
      summary: 'Create the single-use link with which an administrator registers a passkey',
      params: idParamsSchema,
      response: { 201: setupLinkSchema },
    },
    async handler({ actor, params }, reply) {
      const setupLink = await createSetupLink(context, actor, params.id);
      return reply.status(201).send(setupLink);
    },
  });

  server.post('/setup/lookup', {
    config: { access: 'public' },
    schema: {
      summary: 'Look up a setup link without consuming it',
      body: setupTokenSchema,
      response: { 200: setupSummarySchema },
    },
    handler: ({ body }) => getSetupLinkOwner(context, body.token),
  });

  server.post('/setup/options', {
    config: { access: 'public' },
    schema: {
      summary: 'Start registering a back-office passkey',
      body: setupTokenSchema,
      response: { 200: passkeyOptionsSchema },
    },
    handler: ({ body }) => createSetupOptions(context, body.token),
  });

  server.post('/setup', {
    config: { access: 'public' },
    schema: {
      summary: 'Register a back-office passkey, consume the link and sign in',
      body: setupCompletionSchema,
      response: { 200: sessionSchema },
    },
    async handler({ body }, reply) {
      const { token, actor } = await completeSetup(context, body);
      return setSessionCookie(reply, context.config, token).send(describeSession(context, actor));
    },
  });
}
