import { recordAuditEvent } from '../audit/auditService.js';
import { loadActor, lockActor } from '../auth/actorService.js';
import { buildAccess } from '../auth/buildAccess.js';
import { deleteUserTokens } from '../auth/tokenQueries.js';
import { writeConsent } from './consentService.js';
import { insertDeletionRequest, updateUserPreferences, updateUserStatus } from './userQueries.js';

export async function savePreferences({ database, clock }, actor, preferences) {
  const now = clock.now();
  await updateUserPreferences(database, actor, preferences);
  return buildAccess(await loadActor(database, actor.tokenHash, now), now);
}

/** Disables the account and erases its face template now. An administrator erases the rest. */
export function requestDeletion({ database, clock }, requestActor) {
  return database.runTransaction(async (transaction) => {
    const now = clock.now();
    const actor = await lockActor(transaction, requestActor, now);

    if (actor.dataConsentAt) {
      await writeConsent(transaction, actor, { dataConsent: false, faceConsent: false }, now);
    }
    await updateUserStatus(transaction, actor, 'deletion_requested');
    await deleteUserTokens(transaction, actor.userId);
    const event = { action: 'deletion.requested', targetId: actor.userId, at: now };
    await recordAuditEvent(transaction, actor, event);
    return insertDeletionRequest(transaction, actor, now);
  });
}
