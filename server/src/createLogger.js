import pino from 'pino';

/** Writes JSON lines to `destination`, by default standard output. */
export function createLogger(level, destination) {
  // PostgreSQL quotes row values in these fields of its errors.
  return pino({ level, redact: { paths: ['err.detail', 'err.where'], remove: true } }, destination);
}
