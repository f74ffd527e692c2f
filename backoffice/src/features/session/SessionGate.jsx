import { cloudOfflineOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { SplashScreen, StandalonePage } from '../../components/layout/StandalonePage';
import { useErrorDescription } from '../../localization/useErrorDescription';
import { SessionExpiredDialog } from './SessionExpiredDialog';
import { SignInPage } from './SignInPage';
import { SessionContext, useSessionQuery } from './useSession';

/** Shows sign-in at the requested address, so a link still opens its page afterwards. */
export function SessionGate({ children }) {
  const query = useSessionQuery();
  const session = query.data;

  if (session === null) return <SignInPage />;
  if (!session) return query.isError ? <LoadErrorPage query={query} /> : <SplashScreen />;

  return (
    <SessionContext key={session.user.id} value={session}>
      {children}
      {session.hasExpired && <SessionExpiredDialog />}
    </SessionContext>
  );
}

export function LoadErrorPage({ query }) {
  const { t } = useTranslation();
  const describeError = useErrorDescription();

  return (
    <StandalonePage icon={cloudOfflineOutline} tone="danger" {...describeError(query.error)}>
      <Button variant="primary" onClick={() => query.refetch()}>
        {t('common.retry')}
      </Button>
    </StandalonePage>
  );
}
