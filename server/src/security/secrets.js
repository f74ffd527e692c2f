import { createHmac, hash, randomBytes, randomInt } from 'node:crypto';
import { EMAIL_CODE_LENGTH } from '@tenlo/domain/access';
import { CODE_ALPHABET, CODE_LENGTH } from '@tenlo/domain/codes';

const TOKEN_BYTES = 32;

export function generateToken() {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

/** An invitation or activation code. */
export function generateCode() {
  return generateRandomText(CODE_ALPHABET, CODE_LENGTH);
}

export function generateEmailCode() {
  return generateRandomText('0123456789', EMAIL_CODE_LENGTH);
}

/** For values too random to guess: tokens and installation ids. */
export function hashToken(token) {
  return hash('sha256', token, 'buffer');
}

/** For short values. Without the key, a copy of the database cannot be searched for them. */
export function hashWithKey(config, value) {
  return createHmac('sha256', config.hashKey).update(value).digest();
}

function generateRandomText(alphabet, length) {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}
