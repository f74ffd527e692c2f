import { DEVICE_CONDITIONS, NOTE_LENGTH } from '@tenlo/domain/backOffice';
import { z } from 'zod';
import { createExportQuerySchema } from '../csv/csvSchemas.js';
import { createPageSchema } from '../http/pagination.js';
import { createTextSchema, idSchema } from '../http/schemas.js';
import { deviceSchema, draftSchema, inventoryQuerySchema } from './deviceSchemas.js';

export const deviceQuerySchema = inventoryQuerySchema.extend({
  storeId: idSchema.optional(),
  condition: z.enum(DEVICE_CONDITIONS).optional(),
});

export const deviceExportQuerySchema = createExportQuerySchema(deviceQuerySchema);

export const devicePageSchema = createPageSchema('devices', deviceSchema);

export const deviceCorrectionSchema = draftSchema
  .pick({ customerRef: true, storeId: true })
  .partial();

export const releaseReasonSchema = z.object({ reason: createTextSchema(NOTE_LENGTH) });
