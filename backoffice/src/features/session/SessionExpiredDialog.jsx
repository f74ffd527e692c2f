import { keyOutline, timeOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Dialog, DialogActions } from '../../components/dialogs/Dialog';
import { ErrorNotice } from '../../components/feedback/Notice';
import { usePasskeySignIn } from './usePasskeySignIn';
import { useClearSession } from './useSession';

export function SessionExpiredDialog() {
  const { t } = useTranslation();
  const signIn = usePasskeySignIn();
  const clearSession = useClearSession();

  return (
    <Dialog
      role="alertdialog"
      icon={timeOutline}
      tone="warning"
      title={t('session.expired.title')}
      description={t('session.expired.message')}
    >
      <ErrorNotice error={signIn.error} />
      <DialogActions>
        <Button onClick={clearSession}>{t('session.signOut')}</Button>
        <Button
          autoFocus
          variant="primary"
          icon={keyOutline}
          isBusy={signIn.isPending}
          onClick={() => signIn.mutate()}
        >
          {t('session.signIn.submit')}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
