import { ROLE_NAMES } from '@tenlo/domain/permissions';
import { z } from 'zod';
import { codeSchema } from '../http/schemas.js';

export const invitationCodeSchema = z.object({ code: codeSchema });

export const invitationSummarySchema = z.object({
  companyName: z.string(),
  email: z.string(),
  roleName: z.enum(ROLE_NAMES),
});
