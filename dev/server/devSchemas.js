import { DAY_MS, SECOND_MS } from '@tenlo/domain/durations';
import { FACE_FAILURE_REASONS } from '@tenlo/domain/face';
import { ROLE_NAMES } from '@tenlo/domain/permissions';
import { emailSchema, idSchema, localeSchema } from '@tenlo/server/src/http/schemas.js';
import { presenceSchema } from '@tenlo/server/src/stores/storeSchemas.js';
import { z } from 'zod';

const MAX_ADVANCE_SECONDS = (3650 * DAY_MS) / SECOND_MS;

export const emailQuerySchema = z.object({ to: z.string().trim().toLowerCase().optional() });

export const devInvitationSchema = z.object({
  email: emailSchema,
  role: z.enum(ROLE_NAMES),
  companyIndex: z.literal([0, 1]).default(0),
  locale: localeSchema.optional(),
  storeIds: z.array(idSchema).optional(),
});

export const faceScriptSchema = z.object({
  result: z.enum(['pass', 'fail', 'spoof', 'real']),
  failureReason: z.enum(FACE_FAILURE_REASONS).optional(),
});

export const clockAdvanceSchema = z.object({
  advanceSeconds: z.number().min(0).max(MAX_ADVANCE_SECONDS),
});

export const previewChangeSchema = z
  .object({
    location: presenceSchema.omit({ storeId: true }),
    locationState: z.enum(['granted', 'denied', 'disabled', 'approximate', 'timeout']),
    cameraPermission: z.enum(['granted', 'denied']),
    barcode: z.string().nullable(),
  })
  .partial();
