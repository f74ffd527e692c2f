import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '@tenlo/domain/limits';
import { useTranslation } from 'react-i18next';
import { useDebouncedSearch } from '../../hooks/useDebouncedSearch';
import { IconButton, SearchField } from '../common';

/** Holds the typed text itself, so that a keystroke renders nothing else. */
export function InventorySearch({ onSearch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const fieldProps = useDebouncedSearch(onSearch);

  return (
    <SearchField
      label={t('inventory.search.label')}
      placeholder={t('inventory.search.placeholder')}
      maxLength={LIMITS.searchLength}
      action={
        <IconButton
          variant="plain"
          icon="barcode-outline"
          color="brand"
          label={t('inventory.scan.title')}
          onPress={() => navigation.navigate('DeviceScan')}
        />
      }
      {...fieldProps}
    />
  );
}
