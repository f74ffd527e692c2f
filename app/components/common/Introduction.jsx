import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { spacingScale } from '../../constants/tokens';
import { IconTile } from './IconTile';
import { Text } from './Text';

// On a shorter window the tile would push the content that matters out of view.
const MIN_WINDOW_HEIGHT_FOR_TILE = 640;

/** Opens a step or a sheet: a tile, a title and a sentence. */
export function Introduction({ icon, tone = 'brand', title, titleVariant = 'title', message }) {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.introduction}>
      {icon && height >= MIN_WINDOW_HEIGHT_FOR_TILE && (
        <View style={styles.tile}>
          <IconTile large icon={icon} tone={tone} />
        </View>
      )}
      <Text role="heading" variant={titleVariant}>
        {title}
      </Text>
      {message ? <Text>{message}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 6, marginBottom: spacingScale.xs },
  tile: { marginBottom: spacingScale.sm },
});
