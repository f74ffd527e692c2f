import { AUDIT_ACTIONS } from '@tenlo/domain/auditActions';
import { z } from 'zod';
import { createExportQuerySchema } from '../csv/csvSchemas.js';
import {
  createPageQuerySchema,
  createPageSchema,
  cursorTimestampSchema,
} from '../http/pagination.js';
import { idSchema, imeiSchema } from '../http/schemas.js';

const timestampSchema = z.iso.datetime({ offset: true }).transform((text) => new Date(text));

const auditEventSchema = z
  .object({
    id: z.string(),
    at: z.date(),
    action: z.string(),
    userId: z.string().nullable().describe("Null for a phone's agent or the operator"),
    userName: z.string().nullable(),
    targetId: z.string(),
    targetName: z.string().nullable().describe('An employee, store, role or invited address'),
    deviceId: z.string().nullable(),
    deviceImei: z.string().nullable(),
    details: z.looseObject({}),
  })
  .meta({ id: 'AuditEvent' });

export const auditPageSchema = createPageSchema('auditEvents', auditEventSchema);

export const auditQuerySchema = createPageQuerySchema(cursorTimestampSchema, z.int()).extend({
  userId: idSchema.optional(),
  action: z.enum(AUDIT_ACTIONS).optional(),
  deviceId: idSchema.optional(),
  imei: imeiSchema.optional(),
  from: timestampSchema.optional().describe('Inclusive'),
  to: timestampSchema.optional().describe('Exclusive'),
});

export const auditExportQuerySchema = createExportQuerySchema(auditQuerySchema);
