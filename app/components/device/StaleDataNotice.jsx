import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsFetchingDevices } from '../../hooks/useIsFetchingDevices';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useVerification } from '../../hooks/useVerification';
import { joinSentences } from '../../utils/joinSentences';
import { Notice, Spinner, TextButton } from '../common';

/** Says that the screen shows data from `updatedAt`. Offline, reconnecting refreshes it by itself. */
export function StaleDataNotice({ updatedAt, onRetry, children }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isRetrying = useIsFetchingDevices();
  const { canResumeVerification, resumeVerification } = useVerification();

  const title = isOnline ? t('inventory.stale.unreachable') : t('inventory.stale.offline');
  const message = t('inventory.stale.lastUpdated', { time: formatDateTime(updatedAt) });

  function renderAction() {
    if (canResumeVerification) {
      return <TextButton label={t('common.verify')} onPress={resumeVerification} />;
    }
    return isRetrying ? <Spinner /> : <TextButton label={t('common.retry')} onPress={onRetry} />;
  }

  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      title={title}
      message={message}
      announcement={isFocused && joinSentences(title, message)}
      action={isOnline && renderAction()}
    >
      {children}
    </Notice>
  );
}
