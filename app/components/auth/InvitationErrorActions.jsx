import { useTranslation } from 'react-i18next';
import { Button } from '../common';

/** Retry is the main action only when the server has not refused the code itself. */
export function InvitationErrorActions({ error, onRetry, onClearCode, onSignIn }) {
  const { t } = useTranslation();
  if (!error.reason.startsWith('invitation_')) {
    return <Button label={t('common.retry')} onPress={onRetry} />;
  }

  return (
    <>
      {error.reason === 'invitation_used' ? (
        <Button label={t('auth.welcome.signIn.title')} onPress={onSignIn} />
      ) : (
        <Button label={t('auth.invitation.useAnotherCode')} onPress={onClearCode} />
      )}
      <Button variant="plain" label={t('common.retry')} onPress={onRetry} />
    </>
  );
}
