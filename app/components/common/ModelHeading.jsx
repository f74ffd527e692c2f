import { StyleSheet, View } from 'react-native';
import { sizes, spacingScale } from '../../constants/tokens';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** The first row of a panel about one phone. `tag` moves under a model name that needs the width. */
export function ModelHeading({ brand, model, tag }) {
  return (
    <View style={styles.row}>
      <IconTile large icon="phone-portrait-outline" tone="brand" />
      <View style={styles.content}>
        <View style={styles.names}>
          <Text variant="meta">{brand}</Text>
          <Text role="heading" variant="heading">
            {model}
          </Text>
        </View>
        {tag}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    padding: sizes.rowPadding,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacingScale.xs,
  },
  names: { flexShrink: 1 },
});
