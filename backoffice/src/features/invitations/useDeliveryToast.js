import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/feedback/ToastProvider';

/** Returns a function that reports whether an invitation's email left the server. */
export function useDeliveryToast() {
  const { t } = useTranslation();
  const showToast = useToast();

  return function showDeliveryToast({ email, deliveredAt }) {
    if (deliveredAt) showToast({ tone: 'success', title: t('invitations.sent'), message: email });
    else {
      showToast({
        tone: 'danger',
        title: t('invitations.deliveryFailed.title'),
        message: t('invitations.deliveryFailed.message', { email }),
      });
    }
  };
}
