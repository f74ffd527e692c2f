import { INELIGIBILITY_REASONS } from '@tenlo/domain/devices';
import { MINUTE_MS, SECOND_MS } from '@tenlo/domain/durations';

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 2 * MINUTE_MS;

const INPUT_REASONS = ['invalid_request', 'invalid_imei', 'invalid_image', 'payload_too_large'];
const CONFIRMED_STATUSES = ['active', 'locked', 'released'];

/** Whether the server refused a request because the draft's device already has all its photos. */
export function isAlreadyConfirmed(error) {
  return CONFIRMED_STATUSES.includes(error.details?.deviceStatus);
}

export function getRetryDelayMs(retryIndex) {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryIndex, MAX_RETRY_DELAY_MS);
}

/**
 * Returns `{ reason, photoKind }` if repeating the submission cannot succeed. Any other error,
 * known or not, gives null and is retried. The reason `already_confirmed` means that the enrollment
 * was completed before its correction or its discard arrived.
 */
export function getRejection(error) {
  const { reason, details } = error;
  if (isAlreadyConfirmed(error)) return { reason: 'already_confirmed' };
  if (INELIGIBILITY_REASONS.includes(reason)) return { reason };
  if (INPUT_REASONS.includes(reason)) return { reason, photoKind: details.photoKind };
  return null;
}

/** Whether an `enrolling` device can still hold the IMEI of a draft after `rejection`. */
export function mayHaveEnrollingDevice(rejection) {
  return INPUT_REASONS.includes(rejection.reason);
}
