import { StyleSheet, View } from 'react-native';
import { radii, spacingScale } from '../../constants/tokens';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useToneStyles } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

/** An empty, error or outcome state, usually inside a Panel. `children` are its actions. */
export function EmptyView({ icon, tone = 'brand', title, message, style, children }) {
  const toneStyles = useToneStyles();
  const isCompact = useIsShortWindow();

  return (
    <View style={[styles.view, isCompact && styles.compactView, style]}>
      <View style={styles.emblem}>
        <View style={[styles.outerCircle, toneStyles[tone]]} />
        <View style={[styles.innerCircle, isCompact && styles.compactCircle, toneStyles[tone]]}>
          <Icon name={icon} size={isCompact ? 28 : 44} color={tone} />
        </View>
      </View>
      <Text role="heading" variant="heading" centered>
        {title}
      </Text>
      {message ? <Text centered>{message}</Text> : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { gap: spacingScale.sm, padding: spacingScale.xxl },
  emblem: { alignSelf: 'center', padding: spacingScale.lg, marginVertical: spacingScale.sm },
  outerCircle: { position: 'absolute', inset: 0, borderRadius: radii.pill, opacity: 0.55 },
  innerCircle: {
    width: 92,
    height: 92,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  compactView: { padding: spacingScale.lg },
  compactCircle: { width: 56, height: 56 },
  actions: { gap: spacingScale.sm, marginTop: spacingScale.sm },
});
