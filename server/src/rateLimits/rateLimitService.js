import { MINUTE_MS, getExpiry, getSecondsUntil } from '@tenlo/domain/durations';
import { ApiError } from '@tenlo/domain/errors';
import { acquireAdvisoryLock } from '../database/advisoryLocks.js';
import { hashWithKey } from '../security/secrets.js';
import { countRateLimitEvents, insertRateLimitEvent } from './rateLimitQueries.js';

const WINDOW_MS = 15 * MINUTE_MS;

export const RATE_LIMITS = {
  emailCodeRequests: { name: 'email code requests', maxEventCount: 5 },
  invalidEmailCodes: { name: 'invalid email codes', maxEventCount: 5 },
  invalidCodes: { name: 'invalid invitation and activation codes', maxEventCount: 20 },
};

/** Counts one event for `key`, or throws `rate_limited`. */
export function consumeRateLimit(context, limit, key) {
  return context.database.runTransaction(async (transaction) => {
    const counter = await lockCounter(context, transaction, limit, key);
    await counter.increment();
  });
}

/**
 * Runs `attempt` in a transaction and returns its result, unless `key` has reached `limit`.
 * `attempt` reports a failure by returning null, so that the transaction commits the new count.
 */
export function limitFailedAttempts(context, limit, key, attempt) {
  return context.database.runTransaction(async (transaction) => {
    const counter = await lockCounter(context, transaction, limit, key);
    const result = await attempt(transaction);
    if (result === null) await counter.increment();
    return result;
  });
}

async function lockCounter({ clock, config }, transaction, limit, key) {
  const keyHash = hashWithKey(config, `${limit.name}:${key}`);
  await acquireAdvisoryLock(transaction, keyHash.toString('hex'));

  const now = clock.now();
  const { eventCount, firstExpiry } = await countRateLimitEvents(transaction, keyHash, now);
  if (eventCount >= limit.maxEventCount) {
    throw new ApiError(
      'rate_limited',
      `Reached the limit of ${limit.maxEventCount} ${limit.name}`,
      { retryAfter: getSecondsUntil(firstExpiry, now) },
    );
  }
  return { increment: () => insertRateLimitEvent(transaction, keyHash, getExpiry(now, WINDOW_MS)) };
}
