import { hasExpired } from './durations.js';
import { ApiError } from './errors.js';

export const THEMES = ['system', 'light', 'dark'];

export const EMAIL_CODE_LENGTH = 6;

/** The stages that a sign-in passes, in order, each with the error for a request made too early. */
const STAGE_REASONS = {
  consent: 'consent_required',
  face_approval: 'face_approval_required',
  face_enrollment: 'face_check_required',
  face_check: 'face_check_required',
  store_selection: 'store_session_required',
  ready: null,
};

export const ACCESS_STAGES = Object.keys(STAGE_REASONS);

export function getAccessStage(
  { hasConsent, hasFaceTemplate, canEnrollFace, faceCheckExpiresAt, storeSession },
  now,
) {
  if (!hasConsent) return 'consent';
  if (!hasFaceTemplate) return canEnrollFace ? 'face_enrollment' : 'face_approval';
  if (hasExpired(faceCheckExpiresAt, now)) return 'face_check';
  if (hasExpired(storeSession?.expiresAt, now)) return 'store_selection';
  return 'ready';
}

export function assertStageReached(accessStage, requiredStage) {
  if (ACCESS_STAGES.indexOf(accessStage) < ACCESS_STAGES.indexOf(requiredStage)) {
    throw new ApiError(
      STAGE_REASONS[accessStage],
      `accessStage must be ${requiredStage} or later, but is ${accessStage}`,
    );
  }
}

/** Throws unless the employee is assigned to `storeId` and has validated presence there. */
export function assertStoreAccess({ storeIds, storeSession }, storeId) {
  if (!storeIds.includes(storeId)) {
    throw new ApiError('not_found', 'The resource does not exist in an assigned store');
  }
  if (storeSession?.storeId !== storeId) {
    throw new ApiError('store_session_required', `storeId ${storeId} has no StoreSession`);
  }
}
