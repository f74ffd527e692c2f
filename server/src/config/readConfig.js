import path from 'node:path';
import { SECOND_MS } from '@tenlo/domain/durations';
import { deriveKeys } from '../security/encryption.js';
import { environmentSchema } from './environmentSchema.js';

const FACE_TIMEOUT_MS = 10 * SECOND_MS;
const BACK_OFFICE_DIRECTORY = path.join(import.meta.dirname, '../../../backoffice/dist');

/** Reads the production configuration. Throws one error that lists every problem. */
export function readConfig(environment) {
  return buildConfig(
    parseVariables(environmentSchema, environment, findTransportProblems(environment)),
  );
}

/** Reads the part of the configuration that the operator's commands use. */
export function readOperatorConfig(environment) {
  const schema = environmentSchema.pick({ DATABASE_URL: true, PUBLIC_URL: true });
  const variables = parseVariables(schema, environment);
  return { databaseUrl: variables.DATABASE_URL, publicUrl: variables.PUBLIC_URL };
}

/** Builds `context.config` from variables that `environmentSchema` has parsed. */
export function buildConfig(variables) {
  const { PUBLIC_URL: publicUrl, TLS_CERT_FILE: cert, TLS_KEY_FILE: key } = variables;
  return {
    databaseUrl: variables.DATABASE_URL,
    poolSize: variables.DATABASE_POOL_SIZE,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl,
    tls: cert ? { cert, key } : null,
    trustedProxies: variables.TRUSTED_PROXIES ?? false,
    logLevel: variables.LOG_LEVEL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    photoDirectory: variables.PHOTO_DIRECTORY,
    backOfficeDirectory: BACK_OFFICE_DIRECTORY,
    ...deriveKeys(variables.ENCRYPTION_KEY),
    faceWorkerCount: variables.FACE_WORKER_COUNT,
    faceTimeoutMs: FACE_TIMEOUT_MS,
    applicationId: variables.APPLICATION_ID,
    appleTeamId: variables.APPLE_TEAM_ID,
    androidCertFingerprints: variables.ANDROID_CERT_FINGERPRINTS,
    downloadLinks: [
      { label: 'App Store', url: variables.APP_STORE_URL },
      { label: 'Google Play', url: variables.PLAY_STORE_URL },
    ].filter(({ url }) => url),
    relyingPartyId: new URL(publicUrl).hostname,
    passkeyOrigins: {
      app: [publicUrl, ...variables.ANDROID_CERT_FINGERPRINTS.map(getAndroidOrigin)],
      back_office: [publicUrl],
    },
  };
}

function parseVariables(schema, environment, otherProblems = []) {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = schema.safeParse(variables);

  const problems = (error?.issues ?? []).map(
    ({ path: [name], message }) => `${name} ${variables[name] ? message : 'is required'}`,
  );
  problems.push(...otherProblems);
  if (problems.length > 0) {
    throw new Error(['Invalid configuration:', ...new Set(problems)].join('\n  - '));
  }
  return data;
}

function findTransportProblems({ TLS_CERT_FILE, TLS_KEY_FILE, TRUSTED_PROXIES }) {
  if (TLS_CERT_FILE && !TLS_KEY_FILE) return ['TLS_KEY_FILE is required with TLS_CERT_FILE'];
  if (TLS_KEY_FILE && !TLS_CERT_FILE) return ['TLS_CERT_FILE is required with TLS_KEY_FILE'];
  if (TLS_CERT_FILE || TRUSTED_PROXIES) return [];
  return ['TLS_CERT_FILE and TLS_KEY_FILE are required, or TRUSTED_PROXIES behind a TLS proxy'];
}

/** Android reports the hash of the app's signing certificate as its WebAuthn origin. */
function getAndroidOrigin(fingerprint) {
  const digest = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${digest.toString('base64url')}`;
}
