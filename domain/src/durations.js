export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const LIFETIMES_MS = {
  activationCode: 30 * MINUTE_MS,
  appToken: 30 * DAY_MS,
  command: 72 * HOUR_MS,
  emailCode: 10 * MINUTE_MS,
  enrollment: 72 * HOUR_MS,
  faceApproval: 24 * HOUR_MS,
  faceCheck: 12 * HOUR_MS,
  invitation: 7 * DAY_MS,
  passkeyChallenge: 5 * MINUTE_MS,
  storeSession: 12 * HOUR_MS,
};

export function getExpiry(start, lifetimeMs) {
  return new Date(new Date(start).getTime() + lifetimeMs);
}

/** A null `expiresAt` counts as expired, as for a session that was never opened. */
export function hasExpired(expiresAt, now) {
  return !expiresAt || new Date(expiresAt) <= now;
}

export function getSecondsUntil(deadline, now) {
  return Math.max(0, Math.ceil((new Date(deadline) - now) / SECOND_MS));
}
