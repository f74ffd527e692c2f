import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../../constants/tokens';
import { useRowLayout } from '../../hooks/useRowLayout';
import { ListRow } from '../common';

/** A ListRow that ends in a `tag`, and gives its text more width when the window has little. */
export function TaggedRow({ icon, tag = null, children, ...props }) {
  const { hasTile, isStacked } = useRowLayout();
  return (
    <ListRow icon={hasTile ? icon : undefined} trailing={isStacked ? null : tag} {...props}>
      {children}
      {isStacked && tag && <View style={styles.stackedTag}>{tag}</View>}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  stackedTag: { alignSelf: 'flex-start', marginTop: spacingScale.xs },
});
