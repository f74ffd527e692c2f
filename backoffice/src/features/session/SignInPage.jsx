import { fingerPrintOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/feedback/Notice';
import { StandalonePage } from '../../components/layout/StandalonePage';
import { PasskeyButton } from './PasskeyButton';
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
      <PasskeyButton mutation={signIn}>{t('session.signIn.submit')}</PasskeyButton>
    </StandalonePage>
  );
}
