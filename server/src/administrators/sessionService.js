import { assertAccountActive } from '@tenlo/domain/access';
import { HOUR_MS, getExpiry } from '@tenlo/domain/durations';
import { ApiError } from '@tenlo/domain/errors';
import { resolvePermissions } from '@tenlo/domain/permissions';
import { recordAuditEvent } from '../audit/auditService.js';
import { lockEmployee } from '../employees/employeeService.js';
import { createUnauthenticatedError } from '../http/routeAccess.js';
import { verifyAuthentication } from '../passkeys/webAuthnService.js';
import { generateToken, hashToken } from '../security/secrets.js';
import { deleteSession, findSession, insertSession } from './sessionQueries.js';

const SESSION_LIFETIME_MS = 12 * HOUR_MS;

/** Returns the actor behind a session cookie, or throws `unauthenticated`. */
export async function loadAdministrator(executor, token, now) {
  const row = await findSession(executor, hashToken(token), now);
  if (!row) throw createUnauthenticatedError();
  const permissions = resolvePermissions(row.rolePermissions, row.permissionOverrides);
  return { ...row, permissions, isBackOffice: true };
}

export async function signInToBackOffice(context, input) {
  const user = await verifyAuthentication(context, 'back_office', input);
  return context.database.runTransaction((transaction) =>
    openSession(transaction, user, context.clock.now()),
  );
}

/** Signs in a user whose credential has been verified. Returns `{ token, actor }`. */
export async function openSession(transaction, user, now) {
  const employee = await lockEmployee(transaction, user.companyId, user.id, now);
  assertAccountActive(employee);
  if (employee.roleName !== 'admin') {
    throw new ApiError('permission_denied', `roleName must be admin, but is ${employee.roleName}`);
  }

  const token = generateToken();
  const expiresAt = getExpiry(now, SESSION_LIFETIME_MS);
  await insertSession(transaction, { tokenHash: hashToken(token), userId: user.id, expiresAt });
  const actor = await loadAdministrator(transaction, token, now);
  const event = { action: 'administrator.signed_in', targetId: user.id, at: now };
  await recordAuditEvent(transaction, actor, event);
  return { token, actor };
}

export function closeSession({ database, clock }, actor) {
  return database.runTransaction(async (transaction) => {
    await deleteSession(transaction, actor.tokenHash);
    const event = { action: 'administrator.signed_out', targetId: actor.userId, at: clock.now() };
    await recordAuditEvent(transaction, actor, event);
  });
}

export function describeSession({ config, clock }, actor) {
  const { userId, name, email, locale, permissions } = actor;
  return {
    user: { id: userId, name, email, locale },
    company: { id: actor.companyId, name: actor.companyName, locales: actor.companyLocales },
    permissions,
    serverUrl: config.publicUrl,
    serverTime: clock.now(),
  };
}
