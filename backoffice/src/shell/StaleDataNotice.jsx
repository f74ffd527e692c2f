import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { cloudOffline } from 'ionicons/icons';
import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/controls/Button';
import { Notice } from '../components/feedback/Notice';

const FAILED_REFRESH_FILTER = {
  type: 'active',
  predicate: ({ state }) =>
    state.status === 'error' && Boolean(state.data) && state.error.reason !== 'unauthenticated',
};

/** Appears while the page shows data whose last refresh failed. */
export function StaleDataNotice() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const queryCache = queryClient.getQueryCache();
  const hasFailedRefresh = useSyncExternalStore(
    useCallback(
      (onChange) => queryCache.subscribe(notifyManager.batchCalls(onChange)),
      [queryCache],
    ),
    () => queryCache.findAll(FAILED_REFRESH_FILTER).length > 0,
  );
  if (!hasFailedRefresh) return null;

  return (
    <Notice
      tone="warning"
      icon={cloudOffline}
      title={t('shell.stale.title')}
      message={t('shell.stale.message')}
    >
      <Button onClick={() => queryClient.refetchQueries({ type: 'active' })}>
        {t('common.retry')}
      </Button>
    </Notice>
  );
}
