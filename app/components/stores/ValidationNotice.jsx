import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { ErrorNotice, Notice } from '../common';

export function ValidationNotice({ error, storeName }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  if (error?.reason !== 'out_of_range') return <ErrorNotice error={error} />;

  const { distanceM, allowedDistanceM } = error.details;
  return (
    <Notice
      tone="danger"
      icon="navigate-circle"
      title={t('stores.outOfRange.title', {
        distance: formatDistance(distanceM),
        store: storeName,
      })}
      message={t('stores.outOfRange.message', { distance: formatDistance(allowedDistanceM) })}
    />
  );
}
