import * as Linking from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectAcceptedInvitationCode } from '../redux/slices/session';
import { parseInvitationCode } from '../utils/parseInvitationCode';
import { showToast } from '../utils/showToast';
import { useSession } from './useSession';

/** Explains why an invitation link opens nothing while someone is signed in. Mount it once. */
export function useInvitationLinkNotice() {
  const { t } = useTranslation();
  const { user } = useSession();
  const acceptedCode = useSelector(selectAcceptedInvitationCode);

  const handleLink = useEffectEvent((url) => {
    if (!user || !url?.includes('/invite/')) return;
    // Android delivers the link that launched the app again whenever it restores the app's task.
    if (parseInvitationCode(url) === acceptedCode) return;
    showToast({
      tone: 'info',
      title: t('auth.invitation.signedIn.title'),
      message: t('auth.invitation.signedIn.message'),
    });
  });

  useEffect(() => {
    Linking.getInitialURL().then((url) => handleLink(url));
    const subscription = Linking.addEventListener('url', ({ url }) => handleLink(url));
    return () => subscription.remove();
  }, []);
}
