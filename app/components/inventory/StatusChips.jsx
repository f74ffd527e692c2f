import { DEVICE_STATUSES } from '@tenlo/domain/devices';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { spacingScale } from '../../constants/tokens';
import { FilterChip } from '../common';

/** `selectedStatus` is null for all devices. The chips have no counts until `statusCounts` is known. */
export function StatusChips({ statusCounts, totalCount, selectedStatus, onSelect }) {
  const { t } = useTranslation();
  const { width: windowWidth } = useWindowDimensions();
  const scrollRef = useRef(null);
  const [layoutsByStatus] = useState(() => new Map());

  // Centres the selected chip, which may have been cut off at the edge when it was pressed.
  useEffect(() => {
    const layout = layoutsByStatus.get(selectedStatus);
    if (layout) scrollRef.current.scrollTo({ x: layout.x + (layout.width - windowWidth) / 2 });
  }, [layoutsByStatus, selectedStatus, windowWidth]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={t('inventory.filterLabel')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {[null, ...DEVICE_STATUSES].map((status) => (
        <View
          key={String(status)}
          onLayout={({ nativeEvent }) => layoutsByStatus.set(status, nativeEvent.layout)}
        >
          <FilterChip
            label={status ? t(`inventory.filters.${status}`) : t('inventory.filters.all')}
            count={statusCounts && (status ? statusCounts[status] : totalCount)}
            selected={selectedStatus === status}
            onPress={() => onSelect(status)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the screen's edges, and their touch targets overlap the gaps around them.
  scrollView: { marginHorizontal: -spacingScale.lg, marginVertical: -spacingScale.xs },
  chips: { gap: spacingScale.sm, paddingHorizontal: spacingScale.lg },
});
