import { ACCESS_STAGES, THEMES } from '@tenlo/domain/access';
import { EMPLOYEE_STATUSES } from '@tenlo/domain/backOffice';
import { PERMISSIONS, ROLE_NAMES } from '@tenlo/domain/permissions';
import { z } from 'zod';
import { localeSchema } from '../http/schemas.js';
import { storeSessionSchema } from '../stores/storeSchemas.js';

export const overridesSchema = z.partialRecord(z.enum(PERMISSIONS), z.boolean());

const userSchema = z
  .object({
    id: z.string(),
    authSubject: z.string(),
    companyId: z.string(),
    name: z.string(),
    email: z.string(),
    roleId: z.string(),
    roleName: z.enum(ROLE_NAMES),
    permissionOverrides: overridesSchema,
    storeIds: z.array(z.string()),
    dataConsentAt: z.date().nullable(),
    faceConsent: z.boolean(),
    faceConsentAt: z.date().nullable(),
    faceTemplateRef: z.string().nullable(),
    status: z.enum(EMPLOYEE_STATUSES),
    locale: localeSchema,
    theme: z.enum(THEMES),
  })
  .meta({ id: 'User' });

export const accessSchema = z
  .object({
    user: userSchema,
    company: z.object({ id: z.string(), name: z.string(), locales: z.array(localeSchema) }),
    permissions: z.array(z.enum(PERMISSIONS)),
    accessStage: z.enum(ACCESS_STAGES),
    faceCheckExpiresAt: z.date().nullable(),
    faceLockedUntil: z.date().nullable(),
    storeSession: storeSessionSchema.nullable(),
    serverTime: z.date().describe("Lets a client correct deadlines for its own clock's offset"),
  })
  .meta({ id: 'Access' });

export const preferencesSchema = z.object({
  locale: localeSchema.optional(),
  theme: z.enum(THEMES).optional(),
});

export const consentSchema = z
  .object({
    dataConsent: z.boolean(),
    faceConsent: z.boolean(),
    locale: localeSchema.optional().describe('The language in which the consent was shown'),
  })
  .refine(({ dataConsent, faceConsent }) => dataConsent || !faceConsent, {
    path: ['dataConsent'],
    error: 'must be true when faceConsent is true',
  });

export const deletionRequestSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    requestedAt: z.date(),
    state: z.enum(['open', 'done']),
  })
  .meta({ id: 'DeletionRequest' });
