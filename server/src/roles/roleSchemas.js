import { PERMISSIONS, ROLE_NAMES } from '@tenlo/domain/permissions';
import { z } from 'zod';

const permissionsSchema = z.array(z.enum(PERMISSIONS));

export const roleSchema = z
  .object({
    id: z.string(),
    name: z.enum(ROLE_NAMES),
    permissions: permissionsSchema,
    employeeCount: z.number().describe('Active employees with this role'),
  })
  .meta({ id: 'Role' });

export const roleListSchema = z.object({ roles: z.array(roleSchema) });

export const roleChangeSchema = z.object({
  permissions: permissionsSchema.overwrite((permissions) =>
    PERMISSIONS.filter((permission) => permissions.includes(permission)),
  ),
});
