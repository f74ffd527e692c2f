import { useQuery } from '@tanstack/react-query';
import { fingerPrintOutline, unlinkOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Link, Navigate, useLocation } from 'react-router';
import { sendRequest } from '../../api/sendRequest';
import { Button } from '../../components/controls/Button';
import { ErrorNotice } from '../../components/feedback/Notice';
import { SplashScreen, StandalonePage } from '../../components/layout/StandalonePage';
import { PersonCard } from '../employees/employeeDisplay';
import { LoadErrorPage } from './LoadErrorPage';
import { PasskeyButton } from './PasskeyButton';
import { usePasskeySetup } from './usePasskeySignIn';

// The server answers invalid_request when the link has lost its token.
const INVALID_LINK_REASONS = ['setup_link_invalid', 'invalid_request'];

export function PasskeySetupPage() {
  const { t } = useTranslation();
  const token = useLocation().hash.slice(1);
  const setup = usePasskeySetup(token);
  const query = useQuery({
    queryKey: ['/setup/lookup', token],
    queryFn: () => sendRequest('POST', '/setup/lookup', { body: { token } }),
    enabled: setup.isIdle,
    staleTime: 'static',
  });

  if (setup.isSuccess) return <Navigate to="/" replace />;
  if (query.isPending) return <SplashScreen />;
  if (INVALID_LINK_REASONS.includes(query.error?.reason)) return <InvalidLinkPage />;
  if (query.isError) return <LoadErrorPage query={query} />;

  const { companyName } = query.data;
  return (
    <StandalonePage
      icon={fingerPrintOutline}
      title={t('session.setup.title')}
      message={t('session.setup.message', { companyName })}
      footnote={t('session.setup.footnote')}
    >
      <PersonCard person={query.data} />
      <ErrorNotice error={setup.error} />
      <PasskeyButton mutation={setup}>{t('session.setup.submit')}</PasskeyButton>
      {setup.error?.reason === 'passkey_exists' && (
        <Button as={Link} to="/">
          {t('session.setup.goToSignIn')}
        </Button>
      )}
    </StandalonePage>
  );
}

function InvalidLinkPage() {
  const { t } = useTranslation();

  return (
    <StandalonePage
      icon={unlinkOutline}
      tone="warning"
      title={t('errors.setup_link_invalid.title')}
      message={t('errors.setup_link_invalid.message')}
    >
      <Button as={Link} to="/" variant="primary">
        {t('session.setup.goToSignIn')}
      </Button>
    </StandalonePage>
  );
}
