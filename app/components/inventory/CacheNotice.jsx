import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';
import { useVerification } from '../../hooks/useVerification';
import { Text } from '../common';
import { StaleDataNotice } from '../device/StaleDataNotice';

/** Renders nothing while the inventory is current. */
export function CacheNotice({ inventory }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { isReady } = useSession();
  const { canResumeVerification } = useVerification();
  const isStale = inventory.error !== null || canResumeVerification;
  if (!isStale || !inventory.hasData) return null;

  const counts = {
    cachedCount: formatNumber(inventory.cachedCount),
    totalCount: formatNumber(inventory.totalCount),
  };
  return (
    <StaleDataNotice updatedAt={inventory.updatedAt} onRetry={inventory.refreshList}>
      {inventory.isPartial && (
        <Text variant="meta" color="body">
          {t('inventory.stale.partial', counts)}
        </Text>
      )}
      {!isReady && (
        <Text variant="meta" color="body">
          {t('inventory.stale.sessionExpired')}
        </Text>
      )}
    </StaleDataNotice>
  );
}
