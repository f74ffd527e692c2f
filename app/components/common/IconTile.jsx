import { StyleSheet, View } from 'react-native';
import { radii, sizes } from '../../constants/tokens';
import { useToneStyles } from '../../hooks/useTheme';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'neutral', large }) {
  const toneStyles = useToneStyles();
  return (
    <View style={[styles.tile, large && styles.large, toneStyles[tone]]}>
      <Icon name={icon} size={large ? 28 : 20} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: sizes.largeTile, height: sizes.largeTile, borderRadius: radii.button },
});
