import { useTranslation } from 'react-i18next';
import { useServices } from './useServices';

/** Returns the function that opens the policy in the in-app browser, in the app's language. */
export function usePrivacyPolicy() {
  const { i18n } = useTranslation();
  const { apiUrl, system } = useServices();
  return () => system.openBrowser(`${apiUrl}/privacy?locale=${i18n.language}`);
}
