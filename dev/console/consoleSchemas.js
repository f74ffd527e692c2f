import { imeiSchema } from '@tenlo/server/src/http/schemas.js';
import { presenceSchema } from '@tenlo/server/src/stores/storeSchemas.js';
import { z } from 'zod';

export const storeLocationSchema = presenceSchema.pick({ lat: true, lng: true });

export const phoneQuerySchema = z.object({ q: z.string().default('') });

export const phoneParamsSchema = z.object({ imei: imeiSchema });

export const phoneChangeSchema = z.object({ isOnline: z.boolean() });
