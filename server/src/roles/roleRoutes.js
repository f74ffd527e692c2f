import { idParamsSchema } from '../http/schemas.js';
import { roleChangeSchema, roleListSchema, roleSchema } from './roleSchemas.js';
import { listRoles, saveRolePermissions } from './roleService.js';

export async function registerRoleRoutes(server, { context }) {
  server.get('/roles', {
    config: { access: 'administrator' },
    schema: { summary: 'Read the permission matrix', response: { 200: roleListSchema } },
    handler: ({ actor }) => listRoles(context, actor),
  });

  server.patch('/roles/:id', {
    config: { access: 'administrator' },
    schema: {
      summary: "Replace a role's permissions",
      params: idParamsSchema,
      body: roleChangeSchema,
      response: { 200: roleSchema },
    },
    handler: ({ actor, params, body }) =>
      saveRolePermissions(context, actor, params.id, body.permissions),
  });
}
