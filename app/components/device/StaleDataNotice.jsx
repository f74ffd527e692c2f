import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSubmit } from '../../hooks/useSubmit';
import { joinSentences } from '../../utils/joinSentences';
import { Notice, Spinner, TextButton } from '../common';

/** Says that the screen shows data from `updatedAt`. Offline, reconnecting refreshes it by itself. */
export function StaleDataNotice({ updatedAt, onRetry, children }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const retry = useSubmit({ mutationFn: () => onRetry() });

  const title = isOnline ? t('inventory.stale.unreachable') : t('inventory.stale.offline');
  const message = t('inventory.stale.lastUpdated', { time: formatDateTime(updatedAt) });
  const action = retry.isPending ? (
    <Spinner />
  ) : (
    <TextButton label={t('common.retry')} onPress={retry.submit} />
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
