import { hasExpired } from './durations.js';
import { ApiError } from './errors.js';

/** Invitation and activation codes omit the look-alike characters 0, O, 1, I and L. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const CODE_LENGTH = 8;

export function normalizeCode(text) {
  return text.toUpperCase().replace(/[\s-]/g, '');
}

export function formatCode(code) {
  return `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`;
}

export function createCodeInvalidError() {
  return new ApiError('code_invalid', 'The code is wrong, already used or replaced by a newer one');
}

export function assertCodeUnexpired(expiresAt, now) {
  if (hasExpired(expiresAt, now)) {
    throw new ApiError('code_expired', `The code expired at ${expiresAt.toISOString()}`);
  }
}
