import { z } from 'zod';
import { codeSchema, emailSchema, idSchema, localeSchema, nameSchema } from '../http/schemas.js';
import { passkeyResponseSchema } from '../passkeys/passkeySchemas.js';
import { accessSchema } from '../users/userSchemas.js';

function createSignInBodySchema(credentialSchema) {
  return credentialSchema
    .extend({
      installationId: idSchema,
      invitationCode: codeSchema.nullish(),
      name: nameSchema.nullish(),
    })
    .refine(({ invitationCode, name }) => !invitationCode || name, {
      path: ['name'],
      error: 'is required with invitationCode',
    });
}

export const emailCodeRequestSchema = z.object({
  email: emailSchema,
  invitationCode: codeSchema.nullish(),
  locale: localeSchema.nullish(),
});

export const emailCodeSignInSchema = createSignInBodySchema(
  z.object({ email: emailSchema, code: codeSchema }),
);

export const passkeyOptionsRequestSchema = z.object({
  invitationCode: codeSchema.nullish(),
  name: nameSchema.nullish(),
});

export const passkeySignInSchema = createSignInBodySchema(passkeyResponseSchema);

export const signInSchema = accessSchema.extend({ token: z.string() });
