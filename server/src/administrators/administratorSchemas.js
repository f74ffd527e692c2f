import { z } from 'zod';
import { localeSchema } from '../http/schemas.js';
import { passkeyResponseSchema } from '../passkeys/passkeySchemas.js';
import { accessSchema } from '../users/userSchemas.js';

const identitySchema = z.object({ name: z.string(), email: z.string(), locale: localeSchema });

export const sessionSchema = accessSchema
  .pick({ company: true, permissions: true, serverTime: true })
  .extend({ user: identitySchema.extend({ id: z.string() }), serverUrl: z.string() })
  .meta({ id: 'BackOfficeSession' });

export const setupTokenSchema = z.object({ token: z.string() });

export const setupCompletionSchema = passkeyResponseSchema.extend(setupTokenSchema.shape);

export const setupSummarySchema = identitySchema.extend({ companyName: z.string() });

export const setupLinkSchema = z.object({ url: z.string(), expiresAt: z.date() });
