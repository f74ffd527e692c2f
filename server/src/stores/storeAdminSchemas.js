import { isValidPhoneNumber } from '@tenlo/domain/backOffice';
import { STORE_RADIUS_M } from '@tenlo/domain/presence';
import { z } from 'zod';
import { createPageQuerySchema, createPageSchema } from '../http/pagination.js';
import { idSchema, nameSchema, searchQuerySchema } from '../http/schemas.js';
import { presenceSchema, storeSchema } from './storeSchemas.js';

const describeRadiusError = ({ input }) =>
  `must be between ${STORE_RADIUS_M.min} and ${STORE_RADIUS_M.max}, received ${input}`;

export const storeFieldsSchema = presenceSchema.pick({ lat: true, lng: true }).extend({
  name: nameSchema,
  supportPhone: z
    .string()
    .trim()
    .refine(isValidPhoneNumber, 'must be a phone number')
    .nullable()
    .default(null),
  radiusM: z
    .int()
    .min(STORE_RADIUS_M.min, { error: describeRadiusError })
    .max(STORE_RADIUS_M.max, { error: describeRadiusError })
    .default(STORE_RADIUS_M.default),
});

export const storeNamesSchema = z.array(z.object({ id: z.string(), name: z.string() }));

export const storeQuerySchema = createPageQuerySchema(nameSchema, idSchema).extend({
  q: searchQuerySchema,
});

export const storePageSchema = createPageSchema(
  'stores',
  storeSchema.extend({
    employeeCount: z.number().describe('Active employees assigned to the store'),
    deviceCount: z.number().describe('Active and locked devices'),
  }),
);
