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

  function describeValidation() {
    if (!isReady) return t('account.store.expired');
    const time = formatTime(storeSession.expiresAt);
    // The hour selects the Spanish article: "a la 1:05", "a las 2:05".
    return t('account.store.validUntil', { time, count: Number.parseInt(time, 10) });
  }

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
      subtitle={describeValidation()}
      trailing={!isStacked && changeButton}
    >
      {isStacked && <View style={styles.stackedAction}>{changeButton}</View>}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  stackedAction: { alignItems: 'flex-start' },
});
