import * as Linking from 'expo-linking';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../utils/showToast';

/** Explains why an invitation link opens nothing while someone is signed in. */
export function useInvitationLinkNotice() {
  const { t } = useTranslation();

  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (!url.includes('/invite/')) return;
      showToast({
        tone: 'info',
        title: t('auth.invitation.signedIn.title'),
        message: t('auth.invitation.signedIn.message'),
      });
    });
    return () => subscription.remove();
  }, [t]);
}
