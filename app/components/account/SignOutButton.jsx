import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../hooks/useSignOut';
import { Button, ConfirmationSheet } from '../common';

/** Asks first when enrollments are waiting to be sent. */
export function SignOutButton() {
  const { t } = useTranslation();
  const { signOut, unsentDraftCount: count } = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        compact
        variant="secondary"
        icon="log-out-outline"
        label={t('account.signOut.action')}
        onPress={count > 0 ? () => setIsConfirming(true) : signOut}
      />
      <ConfirmationSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon="cloud-upload-outline"
        tone="warning"
        title={t('account.unsentDrafts', { count })}
        message={t('account.signOut.message', { count })}
        confirmLabel={t('account.signOut.confirm')}
        onConfirm={signOut}
      />
    </>
  );
}
