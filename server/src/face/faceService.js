import { LIFETIMES_MS, getExpiry } from '@tenlo/domain/durations';
import { assertCanEnrollFace, assertCanVerifyFace } from '@tenlo/domain/face';
import { LIMITS } from '@tenlo/domain/limits';
import { recordAuditEvent } from '../audit/auditService.js';
import { lockActor } from '../auth/actorService.js';
import { updateFaceCheckExpiry } from '../auth/tokenQueries.js';
import { buildSecurityNoticeEmail } from '../mail/emails.js';
import { assertJpeg } from '../photos/jpegInput.js';
import { decryptBytes, encryptBytes } from '../security/encryption.js';
import { reserveAttempt, runAttempt } from './faceAttemptService.js';
import { findFaceTemplate, insertFaceTemplate } from './faceQueries.js';

export async function enrollFace(context, actor, frames) {
  const { database, clock, faceVerifier, mailer } = context;
  await assertFrames(frames);

  const faceCheckId = await database.runTransaction(async (transaction) => {
    const now = clock.now();
    const lockedActor = await lockActor(transaction, actor, now);
    assertCanEnrollFace(lockedActor.accessStage);
    return reserveAttempt(transaction, lockedActor, now);
  });
  const { template, ...outcome } = await runAttempt(context, actor, faceCheckId, (options) =>
    faceVerifier.enroll(frames, options),
  );

  if (outcome.result === 'pass') {
    await saveTemplate(context, actor, template);
    mailer.send(buildSecurityNoticeEmail(actor, 'faceEnrolled'));
  }
  return outcome;
}

export async function verifyFace(context, actor, frames) {
  const { database, clock, config, faceVerifier } = context;
  await assertFrames(frames);

  const { faceCheckId, template } = await database.runTransaction(async (transaction) => {
    const now = clock.now();
    const lockedActor = await lockActor(transaction, actor, now);
    assertCanVerifyFace(lockedActor.accessStage);
    return {
      faceCheckId: await reserveAttempt(transaction, lockedActor, now),
      template: await loadTemplate(transaction, config, lockedActor),
    };
  });
  const outcome = await runAttempt(context, actor, faceCheckId, (options) =>
    faceVerifier.verify(frames, template, options),
  );

  if (outcome.result === 'pass') await renewFaceCheck(database, actor, clock.now());
  return outcome;
}

export function assertFrames(frames) {
  return Promise.all(
    frames.map((frame, index) =>
      assertJpeg(frame, { field: `frames.${index}`, maxBytes: LIMITS.frameBytes }),
    ),
  );
}

async function loadTemplate(executor, config, { userId, faceTemplateRef }) {
  const { modelVersion, ciphertext } = await findFaceTemplate(executor, faceTemplateRef);
  return { modelVersion, data: decryptBytes(config.templateKey, ciphertext, userId) };
}

function saveTemplate({ database, clock, config }, actor, { modelVersion, data }) {
  return database.runTransaction(async (transaction) => {
    const now = clock.now();
    // Consent can be revoked, or another enrollment can finish, while inference runs.
    const { accessStage } = await lockActor(transaction, actor, now);
    assertCanEnrollFace(accessStage);

    const ciphertext = encryptBytes(config.templateKey, data, actor.userId);
    await insertFaceTemplate(transaction, actor, { modelVersion, ciphertext }, now);
    await renewFaceCheck(transaction, actor, now);
    await recordAuditEvent(transaction, actor, {
      action: 'face.enrolled',
      targetId: actor.userId,
      at: now,
    });
  });
}

function renewFaceCheck(executor, actor, now) {
  return updateFaceCheckExpiry(executor, actor.tokenId, getExpiry(now, LIFETIMES_MS.faceCheck));
}
