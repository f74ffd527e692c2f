import { createNotFoundError } from '@tenlo/domain/errors';
import { recordAuditEvent } from '../audit/auditService.js';
import { findRole, lockRole, selectRoles, updateRolePermissions } from './roleQueries.js';

export async function listRoles({ database }, actor) {
  return { roles: await selectRoles(database, actor.companyId) };
}

export async function loadRole(executor, companyId, roleId) {
  const role = await findRole(executor, companyId, roleId);
  if (!role) throw createNotFoundError();
  return role;
}

export function saveRolePermissions({ database, clock }, actor, roleId, permissions) {
  return database.runTransaction(async (transaction) => {
    await lockRole(transaction, actor.companyId, roleId);
    const role = await loadRole(transaction, actor.companyId, roleId);
    const added = permissions.filter((permission) => !role.permissions.includes(permission));
    const removed = role.permissions.filter((permission) => !permissions.includes(permission));
    if (added.length === 0 && removed.length === 0) return role;

    await updateRolePermissions(transaction, actor.companyId, roleId, permissions);
    await recordAuditEvent(transaction, actor, {
      action: 'role.updated',
      targetId: roleId,
      details: { added, removed },
      at: clock.now(),
    });
    return { ...role, permissions };
  });
}
