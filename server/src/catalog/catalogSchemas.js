import { NOTE_LENGTH } from '@tenlo/domain/backOffice';
import { z } from 'zod';
import {
  createPageQuerySchema,
  createPageSchema,
  cursorTimestampSchema,
} from '../http/pagination.js';
import {
  createTextSchema,
  imeiSchema,
  localeSchema,
  nameSchema,
  searchQuerySchema,
} from '../http/schemas.js';

const tacSchema = z.string().regex(/^\d{8}$/, 'must have 8 digits');

export const tacParamsSchema = z.object({ tac: tacSchema });

export const modelNameSchema = z.object({ brand: nameSchema, model: nameSchema });

export const modelFieldsSchema = modelNameSchema.extend({ tacs: z.array(tacSchema).min(1) });

export const modelQuerySchema = createPageQuerySchema(nameSchema, nameSchema).extend({
  q: searchQuerySchema,
});

export const modelPageSchema = createPageSchema(
  'models',
  z.object({
    brand: z.string(),
    model: z.string(),
    tacCount: z.number(),
    tacs: z.array(z.string()).describe('The first five that match `q`'),
  }),
);

export const modelTacQuerySchema = createPageQuerySchema(tacSchema).extend(modelNameSchema.shape);

export const modelTacPageSchema = createPageSchema('tacs', z.string());

export const refusedTacQuerySchema = createPageQuerySchema(cursorTimestampSchema, tacSchema);

export const refusedTacPageSchema = createPageSchema(
  'refusedTacs',
  z.object({
    tac: z.string(),
    attemptCount: z.number(),
    lastStoreName: z.string(),
    lastRefusedAt: z.date(),
  }),
);

export const imeiParamsSchema = z.object({ imei: imeiSchema });

export const blocklistFieldsSchema = imeiParamsSchema.extend({
  note: createTextSchema(NOTE_LENGTH).nullable().default(null),
});

export const blocklistEntrySchema = z
  .object({ imei: z.string(), note: z.string().nullable(), createdAt: z.date() })
  .meta({ id: 'BlocklistEntry' });

export const blocklistQuerySchema = createPageQuerySchema(cursorTimestampSchema, imeiSchema).extend(
  {
    q: searchQuerySchema,
  },
);

export const blocklistPageSchema = createPageSchema('entries', blocklistEntrySchema);

export const importResultSchema = z
  .object({
    importedCount: z.number(),
    duplicateCount: z.number(),
    conflictCount: z.number().optional().describe('Duplicates that are listed as another model'),
    conflicts: z
      .array(z.object({ line: z.number(), tac: z.string(), brand: z.string(), model: z.string() }))
      .optional()
      .describe('The first 1,000 of them, each with the model that it keeps'),
  })
  .meta({ id: 'ImportResult' });

export const templateQuerySchema = z.object({ locale: localeSchema.default('en') });
