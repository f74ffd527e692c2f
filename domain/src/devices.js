import { ApiError } from './errors.js';
import { assertPermission } from './permissions.js';

export const DEVICE_STATUSES = ['active', 'locked', 'enrolling', 'released', 'rejected'];

/** A device in one of these statuses holds its IMEI: no company can enroll it again. */
export const MANAGED_STATUSES = ['enrolling', 'active', 'locked'];

export const PHOTO_KINDS = ['front', 'back', 'imei', 'box'];

export const INELIGIBILITY_REASONS = ['already_enrolled', 'blocklisted', 'unknown_model'];

/** Whether a device in `status` takes commands and activation codes. */
export function isControllable(status) {
  return status === 'active' || status === 'locked';
}

export function getMissingPhotoKinds(photos) {
  return PHOTO_KINDS.filter((kind) => !photos.some((photo) => photo.kind === kind));
}

export function getPhotoPath(deviceId, kind) {
  return `/devices/${deviceId}/photos/${kind}`;
}

/** The content of the QR code that the phone's agent scans. */
export function buildActivationPayload({ serverUrl, imei, activationCode }) {
  return JSON.stringify({ serverUrl, imei, activationCode });
}

/** A new activation code detaches a connected phone, so it needs the release permission. */
export function getActivationPermission(device) {
  return device.connectedAt ? 'release' : 'enroll';
}

/** `brand` and `model` are null when the company's catalogue lacks the IMEI's TAC. */
export function decideEligibility({ isEnrolled, isBlocklisted, brand, model }) {
  if (isEnrolled) return { eligible: false, reason: 'already_enrolled' };
  if (isBlocklisted) return { eligible: false, reason: 'blocklisted' };
  if (!model) return { eligible: false, reason: 'unknown_model' };
  return { eligible: true, brand, model };
}

/** Throws unless a repeated `draft` has the fields that created `device`. */
export function assertSameDraft(device, draft) {
  const field = ['storeId', 'imei', 'customerRef'].find((name) => device[name] !== draft[name]);
  if (field) {
    throw new ApiError(
      'draft_conflict',
      `draftId ${draft.draftId} was used with another ${field}`,
      { deviceId: device.id, deviceStatus: device.status },
    );
  }
}

export function createTransitionError(device, operation) {
  return new ApiError('invalid_transition', `Cannot ${operation} with status ${device.status}`, {
    deviceStatus: device.status,
  });
}

export function createIneligibleError(imei, reason) {
  return new ApiError(reason, `imei ${imei} is not eligible: ${reason}`);
}

export function hasCompletedEnrollment(status) {
  return status !== 'enrolling' && status !== 'rejected';
}

/** A rejected device passes, so that a client can repeat a request whose response was lost. */
export function assertAbandonable(device) {
  if (hasCompletedEnrollment(device.status)) {
    throw createTransitionError(device, 'abandon a device');
  }
}

export function assertCanIssueActivationCode(actor, device) {
  assertPermission(actor, getActivationPermission(device));
  if (!isControllable(device.status)) throw createTransitionError(device, 'connect a device');
}
