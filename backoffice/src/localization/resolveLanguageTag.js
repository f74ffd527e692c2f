import { LOCALES } from '@tenlo/domain/text';

const DEFAULT_LANGUAGE_TAGS = { es: 'es-419', en: 'en-US' };

/**
 * `language` is `system`, `es` or `en`. The result keeps the browser's region for that language,
 * because the region decides how numbers and dates are written.
 */
export function resolveLanguageTag(language, browserTags) {
  const locales = LOCALES.includes(language) ? [language] : LOCALES;
  const browserTag = browserTags.find((tag) => locales.includes(tag.split('-')[0])) ?? locales[0];
  return DEFAULT_LANGUAGE_TAGS[browserTag] ?? browserTag;
}
