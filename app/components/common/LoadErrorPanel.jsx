import { useTranslation } from 'react-i18next';
import { useVerification } from '../../hooks/useVerification';
import { Button } from './Button';
import { ErrorView } from './ErrorView';
import { Panel } from './Panel';

/** While an expired check is deferred no retry can succeed, so it offers that check instead. */
export function LoadErrorPanel({ error, onRetry }) {
  const { t } = useTranslation();
  const { canResumeVerification, resumeVerification } = useVerification();

  return (
    <Panel>
      <ErrorView error={error}>
        {canResumeVerification ? (
          <Button label={t('common.verify')} onPress={resumeVerification} />
        ) : (
          <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
        )}
      </ErrorView>
    </Panel>
  );
}
