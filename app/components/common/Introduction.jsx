import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../../constants/tokens';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** Opens a step or a sheet: a tile, a title, a sentence and the `value` that ends the sentence. */
export function Introduction({
  icon,
  tone = 'brand',
  title,
  titleVariant = 'title',
  message,
  value,
}) {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={styles.introduction}>
      {icon && !isShortWindow && (
        <View style={styles.tile}>
          <IconTile large icon={icon} tone={tone} />
        </View>
      )}
      <Text role="heading" variant={isShortWindow ? 'heading' : titleVariant}>
        {title}
      </Text>
      {message ? (
        <View>
          <Text>{message}</Text>
          {value ? <Text variant="bodyStrong">{value}</Text> : null}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 6, marginBottom: spacingScale.xs },
  tile: { marginBottom: spacingScale.sm },
});
