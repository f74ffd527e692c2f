import { ATTENTION_CONDITIONS } from '@tenlo/domain/backOffice';
import { z } from 'zod';
import { deviceSchema, inventorySchema } from '../devices/deviceSchemas.js';

export const overviewQuerySchema = z.object({
  timeZone: z
    .string()
    .regex(/^[A-Za-z]+(\/[\w+-]+){0,2}$/, 'must be an IANA time zone name')
    .default('UTC'),
});

export const overviewSchema = z.object({
  setup: z.object({ hasStore: z.boolean(), hasModels: z.boolean(), hasInvitation: z.boolean() }),
  statusCounts: inventorySchema.shape.statusCounts,
  storeCount: z.number().describe('Stores that have an active device'),
  pendingCommandCount: z.number(),
  delayedCommandCount: z.number().describe('Commands pending for more than 24 hours'),
  releasedThisMonthCount: z.number(),
  enrollments: z.array(z.object({ date: z.iso.date(), count: z.number() })),
  attentionCounts: z.record(z.enum(ATTENTION_CONDITIONS), z.number()),
  faceApprovalCount: z.number(),
  openDeletionRequestCount: z.number(),
  undeliveredInvitationCount: z.number(),
  refusedTacCount: z.number(),
  recentDevices: z.array(deviceSchema),
});
