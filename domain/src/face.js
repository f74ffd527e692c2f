import { assertStageReached } from './access.js';
import { MINUTE_MS, getExpiry, getSecondsUntil, hasExpired } from './durations.js';
import { ApiError } from './errors.js';

/** One frame is captured per step, in this order: facing, eyes closed, head turned. */
export const CHALLENGE_STEPS = ['look', 'blink', 'turn'];

/** Every `failureReason` of a face result. The app turns each into advice. */
export const FACE_FAILURE_REASONS = [
  'no_face',
  'multiple_faces',
  'too_dark',
  'too_far',
  'not_facing',
  'eyes_not_closed',
  'head_not_turned',
  'face_changed',
  'no_match',
];

export const MAX_FACE_FAILURES = 5;
export const FACE_FAILURE_WINDOW_MS = 15 * MINUTE_MS;
const FACE_LOCKOUT_MS = 15 * MINUTE_MS;

/** `failureCount` is the number of failures within the last FACE_FAILURE_WINDOW_MS. */
export function getFaceLockout(failureCount, now) {
  const remainingAttempts = Math.max(0, MAX_FACE_FAILURES - failureCount);
  const lockedUntil = remainingAttempts === 0 ? getExpiry(now, FACE_LOCKOUT_MS) : null;
  return { remainingAttempts, lockedUntil };
}

export function assertFaceUnlocked(lockedUntil, now) {
  if (hasExpired(lockedUntil, now)) return;
  const retryAfter = getSecondsUntil(lockedUntil, now);
  throw new ApiError('face_locked', `Face checks are locked for ${retryAfter} s`, { retryAfter });
}

export function assertCanEnrollFace(accessStage) {
  assertStageReached(accessStage, 'face_enrollment');
  if (accessStage !== 'face_enrollment') {
    throw new ApiError('face_already_enrolled', 'The user already has a face template');
  }
}

export function assertCanVerifyFace(accessStage) {
  assertStageReached(accessStage, 'face_check');
}
