import { z } from 'zod';
import { idSchema } from '../http/schemas.js';

export const storeSchema = z
  .object({
    id: z.string(),
    companyId: z.string(),
    name: z.string(),
    supportPhone: z.string().nullable(),
    lat: z.number(),
    lng: z.number(),
    radiusM: z.number(),
  })
  .meta({ id: 'Store' });

export const assignedStoresSchema = z.object({
  stores: z.array(storeSchema.extend({ lastValidatedAt: z.date().nullable() })),
});

export const presenceSchema = z.object({
  storeId: idSchema,
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  accuracyM: z.number().min(0).nullable().default(null),
  mocked: z.boolean().default(false),
});

export const storeSessionSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    storeId: z.string(),
    storeName: z.string(),
    distanceM: z.number(),
    accuracyM: z.number().nullable(),
    validatedAt: z.date(),
    expiresAt: z.date(),
  })
  .meta({ id: 'StoreSession' });
