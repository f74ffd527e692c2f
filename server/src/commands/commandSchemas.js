import { COMMAND_TYPES } from '@tenlo/domain/commands';
import { LIMITS } from '@tenlo/domain/limits';
import { z } from 'zod';
import { createPageQuerySchema, createPageSchema } from '../http/pagination.js';
import { createTextSchema, idParamsSchema, idSchema } from '../http/schemas.js';

const MAX_IDEMPOTENCY_KEY_LENGTH = 255;

export const commandSchema = z
  .object({
    id: z.string(),
    deviceId: z.string(),
    type: z.enum(COMMAND_TYPES),
    text: z.string().nullable(),
    state: z.enum(['pending', 'delivered', 'failed', 'expired']),
    error: z.string().nullable().describe("`cancelled`, `device_released` or the agent's own text"),
    issuedBy: z.string(),
    issuedByName: z.string().nullable().describe('Null once the account has been deleted'),
    issuedAt: z.date(),
    expiresAt: z.date(),
    completedAt: z.date().nullable(),
  })
  .meta({ id: 'Command' });

export const commandRequestSchema = z
  .object({
    type: z.enum(COMMAND_TYPES),
    text: createTextSchema(LIMITS.messageLength).nullable().default(null),
  })
  .refine(({ type, text }) => (type === 'message') === (text !== null), {
    path: ['text'],
    error: 'is required for a message and not allowed for other types',
  });

export const commandHeadersSchema = z.looseObject({
  'idempotency-key': createTextSchema(MAX_IDEMPOTENCY_KEY_LENGTH).optional(),
});

export const commandParamsSchema = idParamsSchema.extend({ commandId: idSchema });

export const commandPageQuerySchema = createPageQuerySchema(z.int());

export const commandPageSchema = createPageSchema('commands', commandSchema);
