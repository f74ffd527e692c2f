import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tenlo/domain/durations';

const MAX_RELATIVE_AGE_MS = 30 * DAY_MS;

export function createFormatters(languageTag) {
  function createDateFormatter(options) {
    const formatter = new Intl.DateTimeFormat(languageTag, options);
    return (value) => formatter.format(new Date(value));
  }

  const formatDate = createDateFormatter({ dateStyle: 'medium' });
  const relativeTime = new Intl.RelativeTimeFormat(languageTag);
  const nowText = new Intl.RelativeTimeFormat(languageTag, { numeric: 'auto' }).format(0, 'second');
  const list = new Intl.ListFormat(languageTag);

  return {
    formatNumber: new Intl.NumberFormat(languageTag).format,
    formatPercent: new Intl.NumberFormat(languageTag, {
      style: 'percent',
      maximumFractionDigits: 1,
    }).format,
    formatList: (items) => list.format(items),
    formatDate,
    formatTime: createDateFormatter({ timeStyle: 'short' }),
    formatDateTime: createDateFormatter({ dateStyle: 'medium', timeStyle: 'short' }),
    // `Date` reads YYYY-MM-DD as midnight UTC, which is the previous day in the Americas.
    formatCalendarDay: createDateFormatter({ day: 'numeric', month: 'short', timeZone: 'UTC' }),
    formatCalendarDate: createDateFormatter({ dateStyle: 'short', timeZone: 'UTC' }),

    formatRelativeTime(timestamp, now = new Date()) {
      const ageMs = now - new Date(timestamp);
      if (ageMs < MINUTE_MS) return nowText;
      if (ageMs < HOUR_MS) return relativeTime.format(-Math.floor(ageMs / MINUTE_MS), 'minute');
      if (ageMs < DAY_MS) return relativeTime.format(-Math.floor(ageMs / HOUR_MS), 'hour');
      if (ageMs < MAX_RELATIVE_AGE_MS) {
        return relativeTime.format(-Math.floor(ageMs / DAY_MS), 'day');
      }
      return formatDate(timestamp);
    },
  };
}
