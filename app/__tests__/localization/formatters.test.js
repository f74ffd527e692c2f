import { HOUR_MS, MINUTE_MS } from '@tenlo/domain/durations';
import { createI18n } from '../../localization/createI18n';
import { createFormatters } from '../../localization/formatters';
import { getActiveLanguage } from '../../localization/languages';

const NOW = new Date(2027, 5, 15, 12, 0);

const getFormatters = (languageTag) =>
  createFormatters(languageTag, createI18n(languageTag.slice(0, 2)).t);

beforeAll(() => jest.useFakeTimers({ now: NOW }));

test.each([
  ['en-US', 400, '400\u00a0m'],
  ['en-US', 5840, '5.8\u00a0km'],
  ['es-MX', 12_345_000, '12,345\u00a0km'],
  ['es-CO', 5840, '5,8\u00a0km'],
])('%s writes %i metres as %s', (languageTag, meters, expected) => {
  expect(getFormatters(languageTag).formatDistance(meters)).toBe(expected);
});

test.each([
  ['es-MX', new Date(2027, 5, 15), 'hoy'],
  ['es-MX', new Date(2027, 5, 14), 'ayer'],
  ['es-MX', new Date(2027, 0, 5), '5 ene'],
  ['en-US', new Date(2026, 11, 8), 'Dec 8, 2026'],
])('%s writes the date %p as %s', (languageTag, date, expected) => {
  expect(getFormatters(languageTag).formatDate(date)).toBe(expected);
});

test.each([
  [-MINUTE_MS, 'justo ahora'],
  [12 * MINUTE_MS, 'hace 12 min'],
  [3 * HOUR_MS, 'hace 3 h'],
])('an age of %i ms reads %s', (ageMs, expected) => {
  expect(getFormatters('es-MX').formatRelativeTime(NOW - ageMs)).toBe(expected);
});

test.each([
  ['system', ['pt', 'es', 'en'], 'es'],
  ['system', ['fr'], 'en'],
  ['es', ['en'], 'es'],
])('the setting %s on a phone with %j selects %s', (setting, languageCodes, expected) => {
  const systemLocales = languageCodes.map((languageCode) => ({ languageCode }));

  expect(getActiveLanguage(setting, systemLocales)).toBe(expected);
});
