/** Invitation and activation codes omit the look-alike characters 0, O, 1, I and L. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const CODE_LENGTH = 8;

export function normalizeCode(text) {
  return text.toUpperCase().replace(/[\s-]/g, '');
}

export function formatCode(code) {
  return `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`;
}
