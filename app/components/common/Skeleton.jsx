import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { motion, radii, sizes, spacingScale } from '../../constants/tokens';
import { createThemedStyles } from '../../hooks/useTheme';

/** Gives its children one shared pulse, which Reanimated stops under reduced motion. */
export function Skeleton({ style, children }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: motion.pulseMs }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** A line of text by default; `style` gives it another size. */
export function SkeletonShape({ style }) {
  const styles = useStyles();
  return <View style={[styles.block, style]} />;
}

/** Has the geometry of a ListRow. `children` stand for its trailing element. */
export function SkeletonRow({ hasTile = true, children }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {hasTile && <SkeletonShape style={styles.tile} />}
      <View style={styles.lines}>
        <SkeletonShape style={styles.title} />
        <SkeletonShape style={styles.subtitle} />
      </View>
      {children}
    </View>
  );
}

/** Has the geometry of a ValueRow. */
export function SkeletonDetailRow() {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.detailRow]}>
      <SkeletonShape style={styles.label} />
      <SkeletonShape style={styles.value} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: { height: 12, borderRadius: 6, backgroundColor: colors.recessed },
  row: {
    height: sizes.tile + 2 * spacingScale.md,
    paddingHorizontal: sizes.rowPadding,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
  },
  tile: { width: sizes.tile, height: sizes.tile, borderRadius: radii.tile },
  detailRow: { height: 45, justifyContent: 'space-between' },
  label: { width: '25%' },
  value: { width: '40%' },
  lines: { flex: 1, gap: spacingScale.sm },
  title: { width: '50%' },
  subtitle: { width: '75%', height: 10 },
}));
