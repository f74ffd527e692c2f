import { DEVICE_STATUSES } from '@tenlo/domain/devices';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacingScale } from '../../constants/tokens';
import { FilterChip } from '../common';

/** `selectedStatus` is null for all devices. The chips have no counts until `statusCounts` is known. */
export function StatusChips({ statusCounts, totalCount, selectedStatus, onSelect }) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('inventory.filterLabel')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      <FilterChip
        label={t('inventory.filters.all')}
        count={statusCounts && totalCount}
        selected={selectedStatus === null}
        onPress={() => onSelect(null)}
      />
      {DEVICE_STATUSES.map((status) => (
        <FilterChip
          key={status}
          label={t(`inventory.filters.${status}`)}
          count={statusCounts?.[status]}
          selected={selectedStatus === status}
          onPress={() => onSelect(status)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the screen's edges, and their touch targets overlap the gaps around them.
  scrollView: { marginHorizontal: -spacingScale.lg, marginVertical: -spacingScale.xs },
  chips: { gap: spacingScale.sm, paddingHorizontal: spacingScale.lg },
});
