import { StyleSheet } from 'react-native';
import { radii } from '../../constants/tokens';
import { useRowLayout } from '../../hooks/useRowLayout';
import { Panel, SkeletonShape, SkeletonRow } from '../common';

/** Has the geometry of a card of `rowCount` rows with a tag. It belongs inside a Skeleton. */
export function RowsSkeleton({ rowCount }) {
  const { hasTile, dividerInset } = useRowLayout();
  return (
    <Panel dividers={dividerInset}>
      {Array.from({ length: rowCount }, (_, index) => (
        <SkeletonRow key={index} hasTile={hasTile}>
          <SkeletonShape style={styles.tag} />
        </SkeletonRow>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  tag: { width: 68, height: 24, borderRadius: radii.pill },
});
