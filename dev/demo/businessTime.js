import { DAY_MS, HOUR_MS } from '@tenlo/domain/durations';

// Every demo store opens from 10:00 to 20:00 at UTC-6.
const OPENING_TIME_UTC_MS = 16 * HOUR_MS;
const BUSINESS_DAY_MS = 10 * HOUR_MS;

/** The time that is `dayCount` business days before `now`. A fraction counts opening hours only. */
export function subtractBusinessDays(now, dayCount) {
  const elapsedMs = now - OPENING_TIME_UTC_MS;
  const dayFraction = Math.min((elapsedMs % DAY_MS) / BUSINESS_DAY_MS, 1);
  const day = Math.floor(elapsedMs / DAY_MS) + dayFraction - dayCount;
  return new Date(OPENING_TIME_UTC_MS + Math.floor(day) * DAY_MS + (day % 1) * BUSINESS_DAY_MS);
}
