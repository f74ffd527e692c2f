import { createInstance } from 'i18next';

const translationFiles = import.meta.glob('./*/*.json', { eager: true, import: 'default' });

/** A file's name is the first segment of its keys: `es/stores.json` holds `stores.title`. */
export function createI18n() {
  const i18n = createInstance();
  i18n.init({ resources: {}, lng: 'es', fallbackLng: 'es', interpolation: { escapeValue: false } });

  for (const [filePath, translations] of Object.entries(translationFiles)) {
    const [, locale, section] = /(\w+)\/(\w+)\.json$/.exec(filePath);
    i18n.addResourceBundle(locale, 'translation', { [section]: translations });
  }
  return i18n;
}
