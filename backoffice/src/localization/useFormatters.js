import { useTranslation } from 'react-i18next';
import { createFormatters } from './createFormatters';

// Every table cell calls the hook, and Intl formatters are slow to construct.
const formattersByLanguage = {};

export function useFormatters() {
  const { language } = useTranslation().i18n;
  formattersByLanguage[language] ??= createFormatters(language);
  return formattersByLanguage[language];
}
