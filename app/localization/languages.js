import { LOCALES } from '@tenlo/domain/text';

const DEFAULT_LANGUAGE = 'en';
const DEFAULT_LANGUAGE_TAGS = { es: 'es-419', en: 'en-US' };

/** Each language's own name, so that it can be found from the other language. */
export const LANGUAGE_NAMES = { es: 'Español', en: 'English' };

export function getActiveLanguage(setting, systemLocales) {
  if (setting !== 'system') return setting;
  const locale = systemLocales.find(({ languageCode }) => LOCALES.includes(languageCode));
  return locale?.languageCode ?? DEFAULT_LANGUAGE;
}

/** Uses the phone's region when it has `language`: Colombia writes 1.200 and Mexico 1,200. */
export function resolveLanguageTag(language, systemLocales) {
  const locale = systemLocales.find(({ languageCode }) => languageCode === language);
  return locale?.languageTag ?? DEFAULT_LANGUAGE_TAGS[language];
}
