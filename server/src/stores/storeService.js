import { LIFETIMES_MS, getExpiry } from '@tenlo/domain/durations';
import { createNotFoundError } from '@tenlo/domain/errors';
import { validatePresence } from '@tenlo/domain/presence';
import { recordAuditEvent } from '../audit/auditService.js';
import { lockActor } from '../auth/actorService.js';
import { findAssignedStore, replaceStoreSession, selectAssignedStores } from './storeQueries.js';

export async function listAssignedStores({ database }, actor) {
  return { stores: await selectAssignedStores(database, actor) };
}

/** Only the distance and accuracy of `fix` are stored, never its coordinates. */
export function openStoreSession({ database, clock }, actor, { storeId, ...fix }) {
  return database.runTransaction(async (transaction) => {
    const now = clock.now();
    await lockActor(transaction, actor, now);
    const store = await findAssignedStore(transaction, actor, storeId);
    if (!store) throw createNotFoundError();

    const distanceM = validatePresence(store, fix);
    const session = await replaceStoreSession(transaction, actor, {
      storeId,
      distanceM,
      accuracyM: fix.accuracyM,
      validatedAt: now,
      expiresAt: getExpiry(now, LIFETIMES_MS.storeSession),
    });
    await recordAuditEvent(transaction, actor, {
      action: 'store.validated',
      targetId: storeId,
      at: now,
    });
    return { ...session, storeName: store.name };
  });
}
