import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';

export const KEY_BYTES = 32;

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Derives one key per purpose from ENCRYPTION_KEY. Stored data depends on these labels. */
export function deriveKeys(masterKey) {
  const deriveKey = (label) => Buffer.from(hkdfSync('sha256', masterKey, '', label, KEY_BYTES));
  return { templateKey: deriveKey('face-template'), hashKey: deriveKey('keyed-hash') };
}

/** Returns nonce, tag and ciphertext in one buffer, which decrypts only with the same `ownerId`. */
export function encryptBytes(key, plaintext, ownerId) {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(Buffer.from(ownerId));
  const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()]);
  return Buffer.concat([nonce, cipher.getAuthTag(), ciphertext]);
}

export function decryptBytes(key, encrypted, ownerId) {
  const ciphertextOffset = NONCE_BYTES + TAG_BYTES;
  const decipher = createDecipheriv(ALGORITHM, key, encrypted.subarray(0, NONCE_BYTES))
    .setAAD(Buffer.from(ownerId))
    .setAuthTag(encrypted.subarray(NONCE_BYTES, ciphertextOffset));
  return Buffer.concat([decipher.update(encrypted.subarray(ciphertextOffset)), decipher.final()]);
}
