import { DEVICE_STATUSES, INELIGIBILITY_REASONS, PHOTO_KINDS } from '@tenlo/domain/devices';
import { LIMITS } from '@tenlo/domain/limits';
import { z } from 'zod';
import { commandSchema } from '../commands/commandSchemas.js';
import {
  createPageQuerySchema,
  createPageSchema,
  cursorTimestampSchema,
} from '../http/pagination.js';
import { createTextSchema, idSchema, imeiSchema, searchQuerySchema } from '../http/schemas.js';

const deviceStatusSchema = z.enum(DEVICE_STATUSES);

export const deviceSchema = z
  .object({
    id: z.string(),
    companyId: z.string(),
    storeId: z.string(),
    storeName: z.string(),
    imei: z.string(),
    brand: z.string(),
    model: z.string(),
    customerRef: z.string(),
    status: deviceStatusSchema,
    photos: z.array(z.object({ kind: z.enum(PHOTO_KINDS), path: z.string(), bytes: z.number() })),
    enrolledBy: z.string(),
    enrolledByName: z.string().nullable().describe('Null once the account has been deleted'),
    enrolledAt: z.date(),
    releasedAt: z.date().nullable(),
    connectedAt: z.date().nullable().describe("Null until the phone's agent has checked in"),
    lastCheckInAt: z.date().nullable(),
    lastStatusCommand: commandSchema
      .pick({ id: true, type: true, state: true, error: true })
      .nullable()
      .describe('The most recent lock, unlock or release'),
  })
  .meta({ id: 'Device' });

export const eligibilityRequestSchema = z.object({ imei: imeiSchema });

export const eligibilitySchema = z.discriminatedUnion('eligible', [
  z.object({ eligible: z.literal(true), brand: z.string(), model: z.string() }),
  z.object({ eligible: z.literal(false), reason: z.enum(INELIGIBILITY_REASONS) }),
]);

export const draftSchema = z.object({
  draftId: idSchema,
  storeId: idSchema,
  imei: imeiSchema,
  customerRef: createTextSchema(LIMITS.customerRefLength),
});

export const inventoryQuerySchema = createPageQuerySchema(cursorTimestampSchema, idSchema).extend({
  storeId: idSchema.optional().describe("Defaults to the StoreSession's store"),
  status: deviceStatusSchema.optional(),
  q: searchQuerySchema,
});

export const inventorySchema = createPageSchema('devices', deviceSchema).extend({
  statusCounts: z.record(deviceStatusSchema, z.number()),
});
