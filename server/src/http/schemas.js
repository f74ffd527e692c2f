import { normalizeCode } from '@tenlo/domain/codes';
import { isValidImei } from '@tenlo/domain/imei';
import { LIMITS } from '@tenlo/domain/limits';
import {
  LOCALES,
  countCharacters,
  isValidEmail,
  isValidText,
  normalizeEmail,
  normalizeText,
} from '@tenlo/domain/text';
import { z } from 'zod';

// Lone surrogates, and control characters other than tab and line breaks.
const UNSTORABLE_CHARACTER = /\p{Cs}|(?![\t\n\r])\p{Cc}/u;
const MAX_TYPED_CODE_LENGTH = 32;

const storableStringSchema = z
  .string()
  .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'must not contain control characters');

/** Trimmed, NFC-normalized text of 1 to `maxLength` code points. */
export function createTextSchema(maxLength) {
  return storableStringSchema
    .overwrite(normalizeText)
    .refine((text) => isValidText(text, maxLength), {
      error: ({ input }) =>
        `must have 1 to ${maxLength} characters, received ${countCharacters(input)}`,
    })
    .meta({ minLength: 1, maxLength });
}

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const localeSchema = z.enum(LOCALES);
export const nameSchema = createTextSchema(LIMITS.nameLength);
export const searchQuerySchema = storableStringSchema.max(LIMITS.searchLength).default('');
export const emptyResponseSchema = z.undefined().describe('No content');

/** An invitation or activation code, as a person types it. */
export const codeSchema = z.string().max(MAX_TYPED_CODE_LENGTH).overwrite(normalizeCode).min(1);

export const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .refine(isValidEmail, 'must be an email address')
  .meta({ format: 'email' });

export const imeiSchema = z.string().refine(isValidImei, {
  error: 'must have 15 digits and a valid Luhn check digit',
  params: { reason: 'invalid_imei' },
});
