import { assertStageReached, getAccessStage } from '@tenlo/domain/access';
import { resolvePermissions } from '@tenlo/domain/permissions';
import { createUnauthenticatedError, getBearerToken } from '../http/routeAccess.js';
import { hashToken } from '../security/secrets.js';
import { lockUser } from '../users/userQueries.js';
import { findToken } from './tokenQueries.js';

/** The values of `config.access` for the app's routes. */
export function createAppGuards({ database, clock }) {
  const createGuard = (requiredStage) => async (request) => {
    const actor = await loadActor(database, hashToken(getBearerToken(request)), clock.now());
    assertStageReached(actor.accessStage, requiredStage);
    return actor;
  };
  return {
    signed_in: createGuard('consent'),
    face_checked: createGuard('store_selection'),
    store_validated: createGuard('ready'),
  };
}

/** Returns the employee behind an app token, or throws `unauthenticated`. */
export async function loadActor(executor, tokenHash, now) {
  const row = await findToken(executor, tokenHash, now);
  if (!row) throw createUnauthenticatedError();

  const actor = {
    ...row,
    tokenHash,
    permissions: resolvePermissions(row.rolePermissions, row.permissionOverrides),
    storeSession: row.sessionId && buildStoreSession(row),
  };
  return { ...actor, accessStage: getAccessStage(actor, now) };
}

/**
 * Locks the user's row and reads the actor again. Every change to an account starts here, so it
 * cannot act on a token, consent or template that a concurrent request has just removed.
 */
export async function lockActor(transaction, actor, now) {
  await lockUser(transaction, actor.companyId, actor.userId);
  return loadActor(transaction, actor.tokenHash, now);
}

function buildStoreSession(row) {
  const { userId, storeId, storeName, validatedAt, distanceM, accuracyM } = row;
  const { sessionId: id, sessionExpiresAt: expiresAt } = row;
  return { id, userId, storeId, storeName, validatedAt, distanceM, accuracyM, expiresAt };
}
