import { LIMITS } from '@tenlo/domain/limits';
import { z } from 'zod';
import { commandSchema } from '../commands/commandSchemas.js';
import { codeSchema, idSchema, imeiSchema } from '../http/schemas.js';
import { normalizeAgentError } from './normalizeAgentError.js';

export const activationCodeSchema = z.object({ activationCode: z.string(), expiresAt: z.date() });

export const activationRequestSchema = z.object({ imei: imeiSchema, activationCode: codeSchema });

export const activationSchema = z.object({ deviceToken: z.string() });

const commandResultSchema = z.object({
  commandId: idSchema,
  state: z.enum(['delivered', 'failed']),
  error: z.string().transform(normalizeAgentError).nullish(),
});

export const checkInRequestSchema = z.object({
  commandResults: z.array(commandResultSchema).nullish(),
  timeoutSeconds: z.number().min(0).max(LIMITS.longPollSeconds).nullish(),
});

export const agentStateSchema = z.object({
  status: z.enum(['active', 'locked', 'released']),
  commands: z.array(commandSchema.pick({ id: true, type: true, text: true })),
  lockScreen: z
    .object({ companyName: z.string(), storeName: z.string(), supportPhone: z.string().nullable() })
    .nullable(),
});
