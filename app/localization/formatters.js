import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isTomorrow } from 'date-fns/isTomorrow';
import { isYesterday } from 'date-fns/isYesterday';

const METERS_PER_KILOMETER = 1000;
const NO_BREAK_SPACE = '\u00a0';

/** Date arguments are ISO 8601 strings, epoch milliseconds or Date objects. */
export function createFormatters(languageTag, t) {
  const dayOptions = { day: 'numeric', month: 'short' };
  const numberFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 1 });
  const timeFormat = new Intl.DateTimeFormat(languageTag, { hour: 'numeric', minute: '2-digit' });
  const dayFormat = new Intl.DateTimeFormat(languageTag, dayOptions);
  const yearFormat = new Intl.DateTimeFormat(languageTag, { ...dayOptions, year: 'numeric' });

  function formatNumber(value) {
    return numberFormat.format(value);
  }

  function formatDistance(meters) {
    return meters < METERS_PER_KILOMETER
      ? t('format.meters', { value: formatNumber(Math.round(meters)) })
      : t('format.kilometers', { value: formatNumber(meters / METERS_PER_KILOMETER) });
  }

  function formatTime(date) {
    return timeFormat.format(new Date(date)).replace(/\s/g, NO_BREAK_SPACE);
  }

  /** "today", "5 Jan" or "5 Jan 2025". */
  function formatDate(date) {
    if (isToday(date)) return t('format.today');
    if (isYesterday(date)) return t('format.yesterday');
    if (isTomorrow(date)) return t('format.tomorrow');
    return (isThisYear(date) ? dayFormat : yearFormat).format(new Date(date));
  }

  function formatDateTime(date) {
    return `${formatDate(date)}, ${formatTime(date)}`;
  }

  /** "12 min ago" within a day, then the date and time. */
  function formatRelativeTime(date, now = new Date()) {
    const minutes = differenceInMinutes(now, date);
    const hours = differenceInHours(now, date);
    if (minutes < 1) return t('format.justNow');
    if (hours < 1) return t('format.minutesAgo', { minutes });
    return hours < 24 ? t('format.hoursAgo', { hours }) : formatDateTime(date);
  }

  return {
    formatNumber,
    formatDistance,
    formatTime,
    formatDate,
    formatDateTime,
    formatRelativeTime,
  };
}
