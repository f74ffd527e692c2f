import { PHOTO_KINDS } from '@tenlo/domain/devices';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacingScale } from '../../constants/tokens';
import { Panel, Skeleton, SkeletonShape, SkeletonDetailRow } from '../common';
import { RowsSkeleton } from './RowsSkeleton';

const FIELD_COUNT = 3;

export function DeviceSkeleton() {
  return (
    <Skeleton style={styles.page}>
      <Panel dividers="text">
        <View style={styles.heading}>
          <SkeletonShape style={styles.tile} />
          <View style={styles.names}>
            <SkeletonShape style={styles.brand} />
            <SkeletonShape style={styles.model} />
          </View>
        </View>
        {Array.from({ length: FIELD_COUNT }, (_, index) => (
          <SkeletonDetailRow key={index} />
        ))}
      </Panel>
      <View style={styles.row}>
        <Panel style={styles.action} />
        <Panel style={styles.action} />
      </View>
      <View style={styles.row}>
        {PHOTO_KINDS.map((kind) => (
          <Panel key={kind} style={styles.photo} />
        ))}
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
  brand: { width: '25%' },
  row: { flexDirection: 'row', gap: spacingScale.sm },
  action: { flex: 1, height: 66, borderRadius: radii.button },
  photo: { flex: 1, aspectRatio: 1.1, borderRadius: radii.field },
});
