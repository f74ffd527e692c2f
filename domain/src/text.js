import { LIMITS } from './limits.js';

export const LOCALES = ['es', 'en'];

const EMAIL_PATTERN = /^[a-z0-9.!#$%&'*+/=?^_`{|}~-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/;

export function normalizeText(text) {
  return text.trim().normalize('NFC');
}

/** Counts the code points that would be stored, so an emoji counts once. */
export function countCharacters(text) {
  return [...normalizeText(text)].length;
}

export function isValidText(text, maxLength) {
  const length = countCharacters(text);
  return length >= 1 && length <= maxLength;
}

export function normalizeEmail(email) {
  return email.trim().toLowerCase();
}

export function isValidEmail(email) {
  const address = normalizeEmail(email);
  return address.length <= LIMITS.emailLength && EMAIL_PATTERN.test(address);
}

export function getInitials(name) {
  const nameParts = name.trim().split(/\s+/).slice(0, 2);
  return nameParts.map(([initial = '']) => initial.toUpperCase()).join('');
}
