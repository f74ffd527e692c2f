import { DAY_MS } from './durations.js';

/** A connected phone is out of contact once its last check-in is this old. */
export const OUT_OF_CONTACT_MS = 7 * DAY_MS;

/** Conditions of a device that the overview counts under "Needs attention". */
export const ATTENTION_CONDITIONS = [
  'never_connected',
  'out_of_contact',
  'unlock_undelivered',
  'command_undelivered',
];

export const DEVICE_CONDITIONS = [...ATTENTION_CONDITIONS, 'command_pending'];

export const EMPLOYEE_STATUSES = ['active', 'disabled', 'deletion_requested'];

export const FACE_STATUSES = [
  'no_consent',
  'not_enrolled',
  'approval_pending',
  'approved',
  'enrolled',
];

export const INVITATION_STATUSES = ['pending', 'accepted', 'expired', 'revoked'];

/** The maximum length of a blocklist note and of the reason for a release without delivery. */
export const NOTE_LENGTH = 200;

const PHONE_NUMBER = /^\+?[\d ().-]{3,30}$/;
const MIN_PHONE_DIGITS = 3;

export function isValidPhoneNumber(text) {
  return PHONE_NUMBER.test(text.trim()) && text.replace(/\D/g, '').length >= MIN_PHONE_DIGITS;
}
