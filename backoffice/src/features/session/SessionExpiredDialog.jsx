import { timeOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Dialog, DialogActions } from '../../components/dialogs/Dialog';
import { ErrorNotice } from '../../components/feedback/Notice';
import { PasskeyButton } from './PasskeyButton';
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
        <PasskeyButton autoFocus mutation={signIn}>
          {t('session.signIn.submit')}
        </PasskeyButton>
      </DialogActions>
    </Dialog>
  );
}
