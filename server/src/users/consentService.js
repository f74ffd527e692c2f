import { recordAuditEvent } from '../audit/auditService.js';
import { loadActor, lockActor } from '../auth/actorService.js';
import { buildAccess } from '../auth/buildAccess.js';
import { deleteUserTokens } from '../auth/tokenQueries.js';
import { deleteFaceTemplate, updateTrustedInstallation } from '../face/faceQueries.js';
import { buildSecurityNoticeEmail } from '../mail/emails.js';
import { POLICY_VERSION } from '../pages/privacyPolicy.js';
import { insertConsentRecord, updateUserConsent } from './userQueries.js';

/** Saves both consents and returns `Access`. Turning face consent off is a revocation. */
export function saveConsent(context, actor, consent) {
  return changeConsent(context, actor, { consent, alwaysSignOut: false });
}

export function revokeFaceConsent(context, actor) {
  const consent = { dataConsent: actor.dataConsentAt !== null, faceConsent: false };
  return changeConsent(context, actor, { consent, alwaysSignOut: true });
}

/** Writes a consent with its record and audit event. Without face consent, erases the template. */
export async function writeConsent(transaction, actor, consent, now) {
  const { dataConsent, faceConsent, locale = actor.locale } = consent;
  const record = { dataConsent, faceConsent, locale, policyVersion: POLICY_VERSION };

  if (!faceConsent) await deleteFaceTemplate(transaction, actor);
  await updateUserConsent(transaction, actor, record, now);
  await insertConsentRecord(transaction, actor.userId, record, now);
  await recordAuditEvent(transaction, actor, {
    action: getConsentAction(actor, faceConsent),
    targetId: actor.userId,
    details: record,
    at: now,
  });
}

async function changeConsent(
  { database, clock, mailer },
  requestActor,
  { consent, alwaysSignOut },
) {
  const outcome = await database.runTransaction(async (transaction) => {
    const now = clock.now();
    const actor = await lockActor(transaction, requestActor, now);
    const isRevocation = actor.faceConsent && !consent.faceConsent;

    await writeConsent(transaction, actor, consent, now);
    // A token that has passed a face check, however long ago, is on the employee's own phone.
    if (isRevocation && actor.faceCheckExpiresAt)
      await updateTrustedInstallation(transaction, actor);

    const access = buildAccess(await loadActor(transaction, actor.tokenHash, now), now);
    if (isRevocation || alwaysSignOut) await deleteUserTokens(transaction, actor.userId);
    return { access, isRevocation };
  });

  if (outcome.isRevocation) mailer.send(buildSecurityNoticeEmail(requestActor, 'faceRevoked'));
  return outcome.access;
}

function getConsentAction(actor, faceConsent) {
  if (faceConsent) return 'consent.granted';
  return actor.faceConsent ? 'consent.revoked' : 'consent.declined';
}
