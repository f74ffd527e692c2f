import { SplashScreen } from '../../components/layout/StandalonePage';
import { LoadErrorPage } from './LoadErrorPage';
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
