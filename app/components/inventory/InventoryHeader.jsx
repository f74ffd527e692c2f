import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { spacingScale } from '../../constants/tokens';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useSession } from '../../hooks/useSession';
import { PageHeader } from '../common';
import { InventorySearch } from './InventorySearch';

/** Has a search field if `onSearch` is given. On a short window, the keyboard hides the title. */
export function InventoryHeader({ onSearch }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const isShortWindow = useIsShortWindow();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  return (
    <>
      {!(isShortWindow && isKeyboardVisible) && (
        <PageHeader
          caption={store.name}
          captionIcon="storefront-outline"
          title={t('inventory.title')}
        />
      )}
      {onSearch && (
        <View style={styles.search}>
          <InventorySearch onSearch={onSearch} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: spacingScale.lg,
    paddingTop: spacingScale.xs,
    paddingBottom: spacingScale.sm,
  },
});
