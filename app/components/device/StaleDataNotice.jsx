import { useIsFocused } from '@react-navigation/native';
import { useIsFetching } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { deviceKeys } from '../../services/deviceQueries';
import { joinSentences } from '../../utils/joinSentences';
import { Notice, Spinner, TextButton } from '../common';

/** Says that the screen shows data from `updatedAt`. Offline, reconnecting refreshes it by itself. */
export function StaleDataNotice({ updatedAt, onRetry, children }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isRetrying = useIsFetching({ queryKey: deviceKeys.all }) > 0;

  const title = isOnline ? t('inventory.stale.unreachable') : t('inventory.stale.offline');
  const message = t('inventory.stale.lastUpdated', { time: formatDateTime(updatedAt) });
  const action = isRetrying ? (
    <Spinner />
  ) : (
    <TextButton label={t('common.retry')} onPress={onRetry} />
  );

  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      title={title}
      message={message}
      announcement={isFocused && joinSentences(title, message)}
      action={isOnline && action}
    >
      {children}
    </Notice>
  );
}
