import { IMEI_LENGTH, TAC_LENGTH, parseImei } from './imei.js';

/** Every `reason` in the `errors` of an `invalid_rows` response. */
export const IMPORT_ERROR_REASONS = [
  'not_csv', // A workbook or another binary file
  'missing_header', // No row names `column` or any other required column
  'missing_column', // The header lacks `column`
  'duplicate_column', // The header has `column` twice
  'ambiguous_column', // An IMEI under a header such as "Replacement IMEI"
  'row_above_header',
  'no_rows',
  'too_many_rows', // More than LIMITS.csvRows
  'unclosed_quote',
  'too_many_cells', // More cells than the header: a delimiter inside an unquoted value
  'invalid_encoding', // The file was not saved as "CSV UTF-8"
  'missing_value',
  'too_long',
  'rounded_number', // A spreadsheet rounded it, as in 3.50003E+14
  'leading_zero_lost', // A spreadsheet dropped the zero that the number starts with
  'invalid_tac', // Not 8 digits
  'conflicting_tac', // An earlier row gives this TAC another model
  'invalid_imei', // Not 15 digits
  'imei_checksum',
];

// A spreadsheet marks a number as text with ="…" or a leading apostrophe.
const TEXT_MARKER = /^="(.*)"$|^'(.*)$/;
const ZERO_DECIMALS = /[.,]00?$/;
const GROUP_SEPARATORS = /[\s-]|[.,'’](?=\d{3})/g;
// Scientific notation, or its six significant digits written out again.
const ROUNDED_NUMBER = /^\d[\d.,]*E\+?\d|^\d{6}0{9}\b/i;
// The only TACs in use that start with a zero are those of reporting body 01.
const ZERO_PREFIX = '01';

/** Reads a typed TAC, or a spreadsheet's cell. Returns `{ tac }` or `{ error }`. */
export function parseTac(text) {
  const { digits, error } = readDigits(text, TAC_LENGTH);
  if (error) return { error };
  return /^\d{8}$/.test(digits) ? { tac: digits } : { error: 'invalid_tac' };
}

/** Reads a spreadsheet's cell that holds one IMEI. Returns `{ imei }` or `{ error }`. */
export function parseImeiCell(text) {
  const { digits, error } = readDigits(text, IMEI_LENGTH);
  if (error) return { error };
  // parseImei would pick the first of two IMEIs, and the second would be lost.
  if (digits.replace(/\D/g, '').length >= 2 * IMEI_LENGTH) return { error: 'invalid_imei' };

  const result = parseImei(digits);
  if (result.imei) return ROUNDED_NUMBER.test(result.imei) ? { error: 'rounded_number' } : result;
  return { error: result.error === 'checksum' ? 'imei_checksum' : 'invalid_imei' };
}

function readDigits(text, expectedLength) {
  const number = text.trim().replace(TEXT_MARKER, '$1$2');
  const digits = number.replace(ZERO_DECIMALS, '').replace(GROUP_SEPARATORS, '');
  if (ROUNDED_NUMBER.test(digits)) return { error: 'rounded_number' };

  const paddedDigits = `0${digits}`;
  const isZeroLost = paddedDigits.length === expectedLength && paddedDigits.startsWith(ZERO_PREFIX);
  return isZeroLost ? { error: 'leading_zero_lost' } : { digits };
}
