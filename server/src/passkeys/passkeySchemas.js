import { z } from 'zod';
import { idSchema } from '../http/schemas.js';

// WebAuthn limits a credential id to 1023 bytes, which is 1364 characters of base64url.
const MAX_CREDENTIAL_ID_LENGTH = 1364;

export const passkeyOptionsSchema = z
  .object({ challengeId: z.string(), options: z.looseObject({ challenge: z.string() }) })
  .meta({ id: 'PasskeyOptions' });

export const passkeyResponseSchema = z.object({
  challengeId: idSchema,
  credential: z.looseObject({
    id: z
      .string()
      .regex(/^[\w-]+$/)
      .max(MAX_CREDENTIAL_ID_LENGTH),
  }),
});

export const passkeySchema = z
  .object({ id: z.string(), createdAt: z.date(), lastUsedAt: z.date().nullable() })
  .meta({ id: 'Passkey' });
