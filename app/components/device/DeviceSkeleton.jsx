import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacingScale } from '../../constants/tokens';
import { Panel, Skeleton, SkeletonBlock } from '../common';
import { RowsSkeleton } from './RowsSkeleton';

const FIELD_COUNT = 3;

export function DeviceSkeleton() {
  return (
    <Skeleton style={styles.page}>
      <Panel dividers="text">
        <View style={styles.heading}>
          <SkeletonBlock style={styles.tile} />
          <View style={styles.names}>
            <SkeletonBlock style={styles.label} />
            <SkeletonBlock style={styles.model} />
          </View>
        </View>
        {Array.from({ length: FIELD_COUNT }, (_, index) => (
          <View key={index} style={styles.field}>
            <SkeletonBlock style={styles.label} />
            <SkeletonBlock style={styles.value} />
          </View>
        ))}
      </Panel>
      <View style={styles.actions}>
        <Panel style={styles.action} />
        <Panel style={styles.action} />
      </View>
      <RowsSkeleton rowCount={3} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacingScale.md },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    padding: sizes.rowPadding,
  },
  tile: { width: sizes.largeTile, height: sizes.largeTile, borderRadius: radii.button },
  names: { flex: 1, gap: spacingScale.sm },
  model: { width: '55%', height: 20 },
  field: {
    height: 45,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: sizes.rowPadding,
  },
  label: { width: '25%' },
  value: { width: '40%' },
  actions: { flexDirection: 'row', gap: spacingScale.sm },
  action: { flex: 1, height: 66, borderRadius: radii.button },
});
