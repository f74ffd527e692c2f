import { useTranslation } from 'react-i18next';

/** Returns a function from an error to its `{ title, message }`. The server's text is never shown. */
export function useErrorDescription() {
  const { t, i18n } = useTranslation();

  return function describeError(error) {
    const reason = i18n.exists(`errors.${error.reason}.title`) ? error.reason : 'internal_error';
    return { title: t(`errors.${reason}.title`), message: t(`errors.${reason}.message`) };
  };
}
