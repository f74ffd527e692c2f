import { hasExpired } from './durations.js';
import { ApiError, createNotFoundError } from './errors.js';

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

/** `actor` has the fields of the user and of the token that signs them in. */
export function getAccessStage(actor, now) {
  if (!actor.faceConsent) return 'consent';
  if (!actor.faceTemplateRef) {
    const isApproved = !hasExpired(actor.faceApprovalExpiresAt, now);
    return actor.isTrustedInstallation || isApproved ? 'face_enrollment' : 'face_approval';
  }
  return getSessionStage(actor, now);
}

/** The stage of an enrolled user, which changes with time alone. */
export function getSessionStage({ faceCheckExpiresAt, storeSession }, now) {
  if (hasExpired(faceCheckExpiresAt, now)) return 'face_check';
  if (hasExpired(storeSession?.expiresAt, now)) return 'store_selection';
  return 'ready';
}

export function assertAccountActive({ status }) {
  if (status !== 'active') throw new ApiError('account_disabled', `The user's status is ${status}`);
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
  if (!storeIds.includes(storeId)) throw createNotFoundError();
  if (storeSession?.storeId !== storeId) {
    throw new ApiError('store_session_required', `storeId ${storeId} has no StoreSession`, {
      storeId,
    });
  }
}
