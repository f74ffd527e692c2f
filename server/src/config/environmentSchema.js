import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { KEY_BYTES } from '../security/encryption.js';

const DEFAULT_PORT = 8443;

function createListSchema(itemSchema) {
  return z
    .string()
    .transform((text) => text.split(',').map((item) => item.trim()))
    .pipe(z.array(itemSchema));
}

function createIntegerSchema(min, max) {
  const error = `must be an integer from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
}

const fileContentSchema = z.string().transform((filePath, { issues }) => {
  try {
    return readFileSync(filePath);
  } catch (error) {
    issues.push({
      code: 'custom',
      message: `cannot read ${filePath} (${error.code})`,
      input: filePath,
    });
    return z.NEVER;
  }
});

const httpsUrlSchema = z.url({ protocol: /^https$/, error: 'must be an https URL', abort: true });

const addressRangeSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must list IP addresses or CIDR ranges, separated by commas',
});

const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(
    /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/,
    'must list SHA-256 fingerprints (AB:CD:…), separated by commas',
  );

/** The variables that identify the store builds of the app. */
export const appIdentitySchema = z.object({
  APPLICATION_ID: z.string().default('com.tenlo.app'),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[0-9A-Z]{10}$/, 'must have 10 upper-case letters or digits')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: createListSchema(fingerprintSchema).default([]),
  APP_STORE_URL: httpsUrlSchema.optional(),
  PLAY_STORE_URL: httpsUrlSchema.optional(),
});

export const environmentSchema = appIdentitySchema.extend({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  PORT: createIntegerSchema(0, 65535).default(DEFAULT_PORT),
  HOST: z.string().default('0.0.0.0'),
  PUBLIC_URL: httpsUrlSchema
    .refine((url) => new URL(url).pathname === '/', 'must have no path')
    .transform((url) => new URL(url).origin),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must contain an email address'),
  PHOTO_DIRECTORY: z.string(),
  ENCRYPTION_KEY: z
    .base64('must be base64')
    .transform((text) => Buffer.from(text, 'base64'))
    .refine((key) => key.length === KEY_BYTES, `must be ${KEY_BYTES} bytes in base64`),
  TLS_CERT_FILE: fileContentSchema.optional(),
  TLS_KEY_FILE: fileContentSchema.optional(),
  TRUSTED_PROXIES: createListSchema(addressRangeSchema).optional(),
  DATABASE_POOL_SIZE: createIntegerSchema(1, 1000).optional(),
  FACE_WORKER_COUNT: createIntegerSchema(0, 64).optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
});
