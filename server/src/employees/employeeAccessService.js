import { isDeepStrictEqual } from 'node:util';
import { createNotFoundError } from '@tenlo/domain/errors';
import { deleteUserSessions } from '../administrators/sessionQueries.js';
import { deleteSetupLink, deleteSetupLinksByCreator } from '../administrators/setupLinkQueries.js';
import { recordAuditEvent } from '../audit/auditService.js';
import { deleteUserTokens } from '../auth/tokenQueries.js';
import { clearFaceApproval } from '../face/faceQueries.js';
import { deletePasskey } from '../passkeys/passkeyQueries.js';
import { loadRole } from '../roles/roleService.js';
import { loadStores } from '../stores/storeAdminService.js';
import { insertUserStores, updateUserStatus } from '../users/userQueries.js';
import {
  deleteOtherUserStores,
  updateEmployeeRole,
  updatePermissionOverrides,
} from './employeeQueries.js';
import { changeEmployee } from './employeeService.js';

// Each returns its audit event, or null when the value is the one that the employee already has.
const FIELD_UPDATERS = {
  roleId: changeRole,
  storeIds: changeStores,
  permissionOverrides: changeOverrides,
  status: changeStatus,
};

export function updateEmployeeAccess(context, actor, userId, changes) {
  return changeEmployee(context, actor, userId, (transaction, employee, now) =>
    applyAccessChanges(transaction, actor, { employee, changes }, now),
  );
}

/** `employee` must come from `lockEmployee`. Each field that changes gets its own audit event. */
export async function applyAccessChanges(transaction, actor, { employee, changes }, now) {
  for (const [field, value] of Object.entries(changes)) {
    const event = await FIELD_UPDATERS[field](transaction, employee, value);
    if (!event) continue;
    await recordAuditEvent(transaction, actor, { ...event, targetId: employee.id, at: now });
  }
}

/** Whoever holds a lost passkey may be signed in, so its owner's other sessions end too. */
export function removeBackOfficePasskey(context, actor, userId, passkeyId) {
  return changeEmployee(context, actor, userId, async (transaction, employee, now) => {
    const deletedCount = await deletePasskey(transaction, 'back_office', employee.id, passkeyId);
    if (deletedCount === 0) throw createNotFoundError();
    await deleteUserSessions(transaction, employee.id, actor.tokenHash);
    await recordAuditEvent(transaction, actor, {
      action: 'passkey.removed',
      targetId: employee.id,
      details: { audience: 'back_office' },
      at: now,
    });
  });
}

export async function endBackOfficeAccess(transaction, userId) {
  await deleteUserSessions(transaction, userId);
  await deleteSetupLink(transaction, userId);
  // Whoever created a link for another administrator has seen its token.
  await deleteSetupLinksByCreator(transaction, userId);
}

async function changeRole(transaction, employee, roleId) {
  if (roleId === employee.roleId) return null;
  const role = await loadRole(transaction, employee.companyId, roleId);
  await updateEmployeeRole(transaction, employee, roleId);
  await endBackOfficeAccess(transaction, employee.id);
  return { action: 'user.role_changed', details: { from: employee.roleName, to: role.name } };
}

async function changeStores(transaction, employee, storeIds) {
  const stores = await loadStores(transaction, employee.companyId, storeIds);
  const added = listMissingStoreNames(stores, employee.stores);
  const removed = listMissingStoreNames(employee.stores, stores);
  if (added.length === 0 && removed.length === 0) return null;

  await deleteOtherUserStores(transaction, employee, storeIds);
  await insertUserStores(transaction, employee, storeIds);
  return { action: 'user.stores_changed', details: { added, removed } };
}

async function changeOverrides(transaction, employee, overrides) {
  if (isDeepStrictEqual(overrides, employee.permissionOverrides)) return null;
  await updatePermissionOverrides(transaction, employee, overrides);
  return { action: 'user.permissions_changed', details: { overrides } };
}

async function changeStatus(transaction, employee, status) {
  if (status === employee.status) return null;
  await updateUserStatus(transaction, employee, status);
  if (status === 'active') return { action: 'user.enabled' };

  await deleteUserTokens(transaction, employee.id);
  await clearFaceApproval(transaction, employee);
  await endBackOfficeAccess(transaction, employee.id);
  return { action: 'user.disabled' };
}

function listMissingStoreNames(stores, otherStores) {
  const otherIds = new Set(otherStores.map(({ id }) => id));
  return stores.filter(({ id }) => !otherIds.has(id)).map(({ name }) => name);
}
