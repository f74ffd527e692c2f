import { fingerPrintOutline, keyOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { ErrorNotice } from '../../components/feedback/Notice';
import { StandalonePage } from '../../components/layout/StandalonePage';
import { usePasskeySignIn } from './usePasskeySignIn';

export function SignInPage() {
  const { t } = useTranslation();
  const signIn = usePasskeySignIn();

  return (
    <StandalonePage
      icon={fingerPrintOutline}
      title={t('session.signIn.title')}
      message={t('session.signIn.message')}
      footnote={t('session.signIn.footnote')}
    >
      <ErrorNotice error={signIn.error} />
      <Button
        variant="primary"
        icon={keyOutline}
        isBusy={signIn.isPending}
        onClick={() => signIn.mutate()}
      >
        {t('session.signIn.submit')}
      </Button>
    </StandalonePage>
  );
}
