import { SECOND_MS, getSecondsUntil } from '@tenlo/domain/durations';
import { ApiError } from '@tenlo/domain/errors';
import {
  FACE_FAILURE_WINDOW_MS,
  MAX_FACE_FAILURES,
  assertFaceUnlocked,
  getFaceLockout,
} from '@tenlo/domain/face';
import { recordAuditEvent } from '../audit/auditService.js';
import { lockUser } from '../users/userQueries.js';
import {
  countFaceChecks,
  deleteFaceCheck,
  insertFaceCheck,
  updateFaceCheck,
  updateFaceLockout,
} from './faceQueries.js';

// A reservation this old belongs to a process that died before it had a result.
const RESERVATION_LIFETIME_MS = 30 * SECOND_MS;

/**
 * Reserves one of the user's attempts before inference, so that concurrent requests cannot exceed
 * the limit. `actor` must come from `lockActor`. Returns the id of the face check.
 */
export async function reserveAttempt(transaction, actor, now) {
  assertFaceUnlocked(actor.faceLockedUntil, now);
  const { failureCount, reservedCount } = await countRecentChecks(transaction, actor, now);
  if (failureCount + reservedCount >= MAX_FACE_FAILURES) {
    throw new ApiError('face_locked', `The last ${reservedCount} attempts are in progress`, {
      retryAfter: RESERVATION_LIFETIME_MS / SECOND_MS,
    });
  }
  const { id } = await insertFaceCheck(transaction, actor.userId, now);
  return id;
}

/**
 * Runs `infer` for a reserved attempt and commits its result, or deletes the reservation when
 * there is none. Returns the outcome with `remainingAttempts` and, once locked, `retryAfter`.
 */
export async function runAttempt(context, actor, faceCheckId, infer) {
  const outcome = await runWithTimeout(infer, context.config.faceTimeoutMs).catch(async (error) => {
    await deleteFaceCheck(context.database, faceCheckId);
    throw error;
  });
  return { ...outcome, ...(await recordResult(context, actor, faceCheckId, outcome)) };
}

function recordResult({ database, clock }, actor, faceCheckId, outcome) {
  return database.runTransaction(async (transaction) => {
    const now = clock.now();
    await lockUser(transaction, actor.companyId, actor.userId);
    await updateFaceCheck(transaction, faceCheckId, outcome);

    const { failureCount } = await countRecentChecks(transaction, actor, now);
    const { remainingAttempts, lockedUntil } = getFaceLockout(failureCount, now);
    if (!lockedUntil) return { remainingAttempts };

    await updateFaceLockout(transaction, actor, lockedUntil);
    await recordAuditEvent(transaction, actor, {
      action: 'face.locked',
      targetId: actor.userId,
      at: now,
    });
    return { remainingAttempts, retryAfter: getSecondsUntil(lockedUntil, now) };
  });
}

function countRecentChecks(transaction, actor, now) {
  return countFaceChecks(transaction, actor.userId, {
    failedSince: new Date(now - FACE_FAILURE_WINDOW_MS),
    reservedSince: new Date(now - RESERVATION_LIFETIME_MS),
  });
}

function runWithTimeout(infer, timeoutMs) {
  const signal = AbortSignal.timeout(timeoutMs);
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => {
      reject(new ApiError('service_unavailable', `Face inference exceeded ${timeoutMs} ms`));
    });
    infer({ signal }).then(resolve, reject);
  });
}
