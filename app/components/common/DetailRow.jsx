import { StyleSheet, View } from 'react-native';
import { sizes, spacingScale } from '../../constants/tokens';
import { useRowLayout } from '../../hooks/useRowLayout';
import { Text } from './Text';

/** A label and its value, read as one item. A long value wraps. */
export function DetailRow({ label, value, tabular, color }) {
  const { isStacked } = useRowLayout();
  return (
    <View accessible style={[styles.row, !isStacked && styles.sideBySide]}>
      <Text style={!isStacked && styles.label}>{label}</Text>
      <Text
        selectable
        variant="bodyStrong"
        color={color}
        tabular={tabular}
        style={!isStacked && styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: sizes.rowPadding,
    paddingVertical: spacingScale.md,
  },
  sideBySide: { flexDirection: 'row', gap: spacingScale.lg },
  label: { maxWidth: '50%' },
  value: { flex: 1, minWidth: 0, textAlign: 'right' },
});
