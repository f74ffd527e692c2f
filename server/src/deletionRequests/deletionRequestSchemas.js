import { ROLE_NAMES } from '@tenlo/domain/permissions';
import { z } from 'zod';
import {
  createPageQuerySchema,
  createPageSchema,
  cursorTimestampSchema,
} from '../http/pagination.js';
import { idSchema } from '../http/schemas.js';
import { deletionRequestSchema } from '../users/userSchemas.js';

export const deletionDetailSchema = deletionRequestSchema.extend({
  name: z.string().nullable().describe('Null once the request is done'),
  email: z.string().nullable().describe('Null once the request is done'),
  roleName: z.enum(ROLE_NAMES),
  completedAt: z.date().nullable(),
});

export const deletionPageSchema = createPageSchema('deletionRequests', deletionDetailSchema);

export const deletionQuerySchema = createPageQuerySchema(cursorTimestampSchema, idSchema).extend({
  state: deletionRequestSchema.shape.state.optional(),
});
