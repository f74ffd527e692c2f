import { EMPLOYEE_STATUSES, FACE_STATUSES } from '@tenlo/domain/backOffice';
import { PERMISSIONS, ROLE_NAMES } from '@tenlo/domain/permissions';
import { z } from 'zod';
import { createPageQuerySchema, createPageSchema } from '../http/pagination.js';
import { idParamsSchema, idSchema, nameSchema, searchQuerySchema } from '../http/schemas.js';
import { passkeySchema } from '../passkeys/passkeySchemas.js';
import { storeNamesSchema } from '../stores/storeAdminSchemas.js';
import { overridesSchema } from '../users/userSchemas.js';

const employeeSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string(),
  roleId: z.string(),
  roleName: z.enum(ROLE_NAMES),
  stores: storeNamesSchema,
  permissionOverrides: overridesSchema,
  permissions: z.array(z.enum(PERMISSIONS)),
  status: z.enum(EMPLOYEE_STATUSES),
  faceStatus: z.enum(FACE_STATUSES),
  waitingInstallationCount: z.number().describe('App installations that wait for a face approval'),
  approvalRequestedAt: z.date().nullable().describe('The latest sign-in of those installations'),
  faceApprovalExpiresAt: z.date().nullable(),
  faceLockedUntil: z.date().nullable(),
  createdAt: z.date(),
});

export const employeeSchema = employeeSummarySchema
  .extend({ backOfficePasskeys: z.array(passkeySchema) })
  .meta({ id: 'Employee' });

export const employeePageSchema = createPageSchema('employees', employeeSummarySchema);

export const employeeQuerySchema = createPageQuerySchema(nameSchema, idSchema).extend({
  q: searchQuerySchema,
  status: z.enum(EMPLOYEE_STATUSES).optional(),
  roleId: idSchema.optional(),
  storeId: idSchema.optional(),
  faceStatus: z.enum(FACE_STATUSES).optional(),
});

export const accessChangesSchema = z
  .object({
    roleId: idSchema,
    storeIds: z.array(idSchema),
    permissionOverrides: overridesSchema.describe('Replaces every override'),
    status: z.enum(['active', 'disabled']),
  })
  .partial();

export const employeePasskeyParamsSchema = idParamsSchema.extend({ passkeyId: idSchema });
