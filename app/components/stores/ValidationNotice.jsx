import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { ErrorNotice, Notice } from '../common';

/** `accuracyM` is the accuracy of the fix that the server refused with `error`. */
export function ValidationNotice({ error, storeName, accuracyM }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  if (error?.reason !== 'out_of_range') return <ErrorNotice error={error} />;

  const { distanceM, allowedDistanceM } = error.details;

  // Indoors, a fix from cell towers can be a kilometre off for someone who is in the store.
  if (accuracyM > distanceM) {
    return (
      <Notice
        tone="danger"
        icon="locate"
        title={t('stores.imprecise.title')}
        message={t('stores.imprecise.message', { distance: formatDistance(accuracyM) })}
      />
    );
  }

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
