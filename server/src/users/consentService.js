import { recordAuditEvent } from '../audit/auditService.js';
import { loadActor, lockActor } from '../auth/actorService.js';
import { buildAccess } from '../auth/buildAccess.js';
import { deleteUserTokens } from '../auth/tokenQueries.js';
import {
  clearFaceApproval,
  deleteFaceTemplate,
  updateTrustedInstallation,
} from '../face/faceQueries.js';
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

/** Writes the consent of `user`, with its record and an audit event in the name of `actor`. */
export async function writeConsent(transaction, actor, { user, consent }, now) {
  const { dataConsent, faceConsent, locale = user.locale } = consent;
  const record = { dataConsent, faceConsent, locale, policyVersion: POLICY_VERSION };

  if (!faceConsent) {
    await deleteFaceTemplate(transaction, user);
    await clearFaceApproval(transaction, user);
  }
  await updateUserConsent(transaction, user, record, now);
  await insertConsentRecord(transaction, user.userId, record, now);
  await recordAuditEvent(transaction, actor, {
    action: getConsentAction(user, faceConsent),
    targetId: user.userId,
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

    await writeConsent(transaction, actor, { user: actor, consent }, now);
    // A token that has passed a face check, however long ago, is on the employee's own phone.
    if (isRevocation && actor.faceCheckExpiresAt) {
      await updateTrustedInstallation(transaction, actor);
    }

    const access = buildAccess(await loadActor(transaction, actor.tokenHash, now), now);
    if (isRevocation || alwaysSignOut) await deleteUserTokens(transaction, actor.userId);
    return { access, isRevocation };
  });

  if (outcome.isRevocation) mailer.send(buildSecurityNoticeEmail(requestActor, 'faceRevoked'));
  return outcome.access;
}

function getConsentAction(user, faceConsent) {
  if (faceConsent) return 'consent.granted';
  return user.faceConsent ? 'consent.revoked' : 'consent.declined';
}
