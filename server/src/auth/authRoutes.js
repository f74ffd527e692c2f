import { z } from 'zod';
import { emptyResponseSchema } from '../http/schemas.js';
import { passkeyOptionsSchema } from '../passkeys/passkeySchemas.js';
import {
  emailCodeRequestSchema,
  emailCodeSignInSchema,
  passkeyOptionsRequestSchema,
  passkeySignInSchema,
  signInSchema,
} from './authSchemas.js';
import { requestEmailCode, signInWithEmailCode } from './emailCodeService.js';
import {
  createSignInOptions,
  signInWithPasskey,
  signUpWithPasskey,
} from './passkeySignInService.js';
import { signOut } from './signInService.js';

export async function registerAuthRoutes(server, { context }) {
  server.post('/auth/otp/request', {
    config: { access: 'public' },
    schema: {
      summary: 'Email a sign-in code',
      body: emailCodeRequestSchema,
      response: { 202: z.object({}) },
    },
    async handler({ body, ip }, reply) {
      await requestEmailCode(context, body, ip);
      return reply.status(202).send({});
    },
  });

  server.post('/auth/otp/verify', {
    config: { access: 'public' },
    schema: {
      summary: 'Sign in, or create an invited account, with an email code',
      body: emailCodeSignInSchema,
      response: { 200: signInSchema },
    },
    handler: ({ body, ip }) => signInWithEmailCode(context, body, ip),
  });

  server.post('/auth/passkey/options', {
    config: { access: 'public' },
    schema: {
      summary: 'Start a passkey sign-in, or the passkey registration of an invited account',
      body: passkeyOptionsRequestSchema,
      response: { 200: passkeyOptionsSchema },
    },
    handler: ({ body, ip }) => createSignInOptions(context, body, ip),
  });

  server.post('/auth/passkey', {
    config: { access: 'public' },
    schema: {
      summary: 'Sign in, or create an invited account, with a passkey',
      body: passkeySignInSchema,
      response: { 200: signInSchema },
    },
    handler: ({ body, ip }) =>
      body.invitationCode ? signUpWithPasskey(context, body, ip) : signInWithPasskey(context, body),
  });

  server.delete('/auth/session', {
    config: { access: 'signed_in' },
    schema: { summary: 'Sign out', response: { 204: emptyResponseSchema } },
    async handler({ actor }, reply) {
      await signOut(context, actor);
      return reply.status(204).send();
    },
  });
}
