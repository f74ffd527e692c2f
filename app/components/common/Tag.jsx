import { StyleSheet, View } from 'react-native';
import { radii, spacingScale } from '../../constants/tokens';
import { useToneStyles } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Tag({ label, icon, tone = 'neutral', style }) {
  const toneStyles = useToneStyles();
  return (
    <View style={[styles.tag, toneStyles[tone], style]}>
      <Icon name={icon} size={13} color={tone} />
      <Text variant="tag" color={tone} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.xs,
    paddingHorizontal: spacingScale.sm,
    paddingVertical: spacingScale.xs,
    borderRadius: radii.pill,
  },
});
