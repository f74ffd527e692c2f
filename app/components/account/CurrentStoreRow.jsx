import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useRowLayout } from '../../hooks/useRowLayout';
import { useSession } from '../../hooks/useSession';
import { ListRow, TextButton } from '../common';

export function CurrentStoreRow({ onChange }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { store, storeSession, isReady } = useSession();
  const { isStacked } = useRowLayout();

  const changeButton = (
    <TextButton
      label={t('account.store.change')}
      aria-label={t('account.store.changeLabel')}
      onPress={onChange}
    />
  );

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
      trailing={!isStacked && changeButton}
    >
      {isStacked && <View style={styles.stackedAction}>{changeButton}</View>}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  stackedAction: { alignItems: 'flex-start' },
});
