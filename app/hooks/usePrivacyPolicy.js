import { useTranslation } from 'react-i18next';
import { showToast } from '../utils/showToast';
import { useServices } from './useServices';

/** Returns the function that opens the policy in the in-app browser, in the app's language. */
export function usePrivacyPolicy() {
  const { t, i18n } = useTranslation();
  const { apiUrl, system } = useServices();

  return async function openPrivacyPolicy() {
    const url = `${apiUrl}/privacy`;
    try {
      await system.openBrowser(`${url}?locale=${i18n.language}`);
    } catch {
      showToast({
        tone: 'danger',
        title: t('account.browserError.title'),
        message: t('account.browserError.message', { url }),
      });
    }
  };
}
