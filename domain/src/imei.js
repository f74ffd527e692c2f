export const IMEI_LENGTH = 15;
export const TAC_LENGTH = 8;

const IMEISV_LENGTH = 16;
const SYMBOLOGY_PREFIX = /^\][A-Za-z][0-9A-Za-z]/;
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const TYPOGRAPHIC_HYPHENS = /[\u2010-\u2015\u2212]/g;
const SOFTWARE_VERSION_SUFFIX = /\/\s*\d{2}\s*$/;
const FIELD_SEPARATOR = /[\s;,|/]+/;
const GROUPED_DIGITS = /^[\d\s./-]+$/;
// Captures the SIM slot and the number of "IMEI: …", "IMEI1=…" or "IMEI (slot 2) …".
const LABELLED_NUMBER = /IMEI[ _-]?(?:(?:\([a-z ]*)?([12])(?!\d))?[^\da-z]*(\d\d[\d ./-]*)/gi;

/** Returns the Luhn check digit for the first 14 digits of an IMEI. */
export function computeCheckDigit(digits) {
  const sum = [...digits].reduce((total, digit, index) => {
    const value = index % 2 === 0 ? Number(digit) : Number(digit) * 2;
    return total + (value > 9 ? value - 9 : value);
  }, 0);
  return String((10 - (sum % 10)) % 10);
}

export function isValidImei(imei) {
  return /^\d{15}$/.test(imei) && computeCheckDigit(imei.slice(0, -1)) === imei.slice(-1);
}

export function getTac(imei) {
  return imei.slice(0, TAC_LENGTH);
}

/** Groups digits 2-6-6-1. Accepts a partial IMEI, and keeps any extra digits in the last group. */
export function formatImei(digits) {
  const groups = [digits.slice(0, 2), digits.slice(2, 8), digits.slice(8, 14), digits.slice(14)];
  return groups.filter(Boolean).join(' ');
}

/**
 * Reads an IMEI from typed, pasted or scanned text. Returns `{ imei }`, or `{ error }` with one of
 * `empty`, `not_imei`, `second_imei`, `too_short`, `sixteen_digits`, `too_long` and `checksum`.
 */
export function parseImei(input) {
  const text = cleanInput(input);
  if (text === '') return { error: 'empty' };

  const labels = [...text.matchAll(LABELLED_NUMBER)].map(([, slot, number]) => ({ slot, number }));
  if (labels.length === 0) return validateDigits(extractDigits(text));

  const firstSlot = labels.find(({ slot }) => slot !== '2');
  return firstSlot ? validateDigits(extractDigits(firstSlot.number)) : { error: 'second_imei' };
}

function cleanInput(input) {
  return input
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(TYPOGRAPHIC_HYPHENS, '-')
    .trim()
    .replace(SYMBOLOGY_PREFIX, '');
}

function extractDigits(text) {
  const digits = text.replace(/\D/g, '');
  const isNumeric = GROUPED_DIGITS.test(text);
  if (isNumeric && digits.length <= IMEISV_LENGTH) return digits;

  const hasSoftwareVersion = SOFTWARE_VERSION_SUFFIX.test(text);
  if (isNumeric && hasSoftwareVersion && digits.length === IMEI_LENGTH + 2) {
    return digits.slice(0, IMEI_LENGTH);
  }

  const imeiField = text.split(FIELD_SEPARATOR).find((field) => /^\d{15}$/.test(field));
  return imeiField ?? (isNumeric ? digits : '');
}

function validateDigits(digits) {
  if (digits === '') return { error: 'not_imei' };
  if (digits.length < IMEI_LENGTH) return { error: 'too_short' };
  if (digits.length === IMEISV_LENGTH) return { error: 'sixteen_digits' };
  if (digits.length > IMEISV_LENGTH) return { error: 'too_long' };
  return isValidImei(digits) ? { imei: digits } : { error: 'checksum' };
}
