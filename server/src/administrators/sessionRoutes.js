import { emptyResponseSchema } from '../http/schemas.js';
import { passkeyOptionsSchema, passkeyResponseSchema } from '../passkeys/passkeySchemas.js';
import { createAuthenticationOptions } from '../passkeys/webAuthnService.js';
import { sessionSchema } from './administratorSchemas.js';
import { clearSessionCookie, setSessionCookie } from './sessionCookie.js';
import { closeSession, describeSession, signInToBackOffice } from './sessionService.js';

export async function registerSessionRoutes(server, { context }) {
  server.post('/session/options', {
    config: { access: 'public' },
    schema: { summary: 'Start a back-office sign-in', response: { 200: passkeyOptionsSchema } },
    handler: () => createAuthenticationOptions(context, 'back_office'),
  });

  server.post('/session', {
    config: { access: 'public' },
    schema: {
      summary: 'Sign in with a back-office passkey',
      body: passkeyResponseSchema,
      response: { 200: sessionSchema },
    },
    async handler({ body }, reply) {
      const { token, actor } = await signInToBackOffice(context, body);
      return setSessionCookie(reply, context.config, token).send(describeSession(context, actor));
    },
  });

  server.get('/session', {
    config: { access: 'administrator' },
    schema: { summary: 'Read the signed-in administrator', response: { 200: sessionSchema } },
    handler: async ({ actor }) => describeSession(context, actor),
  });

  server.delete('/session', {
    config: { access: 'administrator' },
    schema: { summary: 'Sign out of the back office', response: { 204: emptyResponseSchema } },
    async handler({ actor }, reply) {
      await closeSession(context, actor);
      return clearSessionCookie(reply, context.config).status(204).send();
    },
  });
}
