import { StyleSheet, View } from 'react-native';
import { sizes, spacingScale } from '../../constants/tokens';
import { Text } from './Text';

/** A label and its value, read as one item. A long value wraps. */
export function DetailRow({ label, value, tabular, color }) {
  return (
    <View accessible style={styles.row}>
      <Text style={styles.label}>{label}</Text>
      <Text selectable variant="bodyStrong" color={color} tabular={tabular} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacingScale.lg,
    paddingHorizontal: sizes.rowPadding,
    paddingVertical: spacingScale.md,
  },
  label: { maxWidth: '50%' },
  value: { flex: 1, minWidth: 0, textAlign: 'right' },
});
