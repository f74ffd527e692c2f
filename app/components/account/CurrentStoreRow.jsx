import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';
import { ListRow, TextButton } from '../common';

export function CurrentStoreRow({ onChange }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { store, storeSession, isReady } = useSession();

  return (
    <ListRow
      icon="storefront-outline"
      tone={isReady ? 'success' : 'warning'}
      title={store.name}
      subtitle={
        isReady
          ? t('account.store.validUntil', { time: formatTime(storeSession.expiresAt) })
          : t('account.store.expired')
      }
      trailing={
        <TextButton
          label={t('account.store.change')}
          aria-label={t('account.store.changeLabel')}
          onPress={onChange}
        />
      }
    />
  );
}
