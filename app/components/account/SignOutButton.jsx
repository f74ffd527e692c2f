import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSignOut } from '../../hooks/useSignOut';
import { useUnsentDraftCount } from '../../hooks/useUnsentDraftCount';
import { Button, ConfirmationSheet } from '../common';

/** Asks first when enrollments are waiting to be sent, or when signing in again is not possible. */
export function SignOutButton() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const signOut = useSignOut();
  const count = useUnsentDraftCount();
  const [isConfirming, setIsConfirming] = useState(false);

  const draftsWarning = {
    icon: 'cloud-upload-outline',
    title: t('account.unsentDrafts', { count }),
    message: t('account.signOut.message', { count }),
  };
  const offlineWarning = {
    icon: 'cloud-offline-outline',
    title: t('account.signOut.offline.title'),
    message: t('account.signOut.offline.message'),
  };

  return (
    <>
      <Button
        compact
        variant="secondary"
        icon="log-out-outline"
        label={t('account.signOut.action')}
        onPress={count > 0 || !isOnline ? () => setIsConfirming(true) : signOut}
      />
      <ConfirmationSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        tone="warning"
        {...(count > 0 ? draftsWarning : offlineWarning)}
        confirmLabel={t('account.signOut.confirm')}
        onConfirm={signOut}
      />
    </>
  );
}
