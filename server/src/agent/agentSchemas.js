import { LIMITS } from '@tenlo/domain/limits';
import { z } from 'zod';
import { commandSchema } from '../commands/commandSchemas.js';
import { codeSchema, createTextSchema, idSchema, imeiSchema } from '../http/schemas.js';

const MAX_ERROR_LENGTH = 500;

export const activationCodeSchema = z.object({ activationCode: z.string(), expiresAt: z.date() });

export const activationRequestSchema = z.object({ imei: imeiSchema, activationCode: codeSchema });

export const activationSchema = z.object({ deviceToken: z.string() });

const commandResultSchema = z.object({
  commandId: idSchema,
  state: z.enum(['delivered', 'failed']),
  error: createTextSchema(MAX_ERROR_LENGTH).nullish(),
});

export const checkInRequestSchema = z.object({
  commandResults: z.array(commandResultSchema).default([]),
  timeoutSeconds: z.number().min(0).max(LIMITS.longPollSeconds).default(0),
});

export const agentStateSchema = z.object({
  status: z.enum(['active', 'locked', 'released']),
  commands: z.array(commandSchema.pick({ id: true, type: true, text: true })),
  lockScreen: z
    .object({ companyName: z.string(), storeName: z.string(), supportPhone: z.string().nullable() })
    .nullable(),
});
