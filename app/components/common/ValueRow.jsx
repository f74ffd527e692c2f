import { StyleSheet, View } from 'react-native';
import { sizes, spacingScale } from '../../constants/tokens';
import { Text } from './Text';

/** A label and its value, read as one item. A value that needs the width moves under the label. */
export function ValueRow({ label, value, tabular, color }) {
  return (
    <View accessible style={styles.row}>
      <Text>{label}</Text>
      <Text selectable variant="bodyStrong" color={color} tabular={tabular} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacingScale.lg,
    paddingHorizontal: sizes.rowPadding,
    paddingVertical: spacingScale.md,
  },
  value: { maxWidth: '100%' },
});
