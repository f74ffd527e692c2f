import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Animated, { Easing, useAnimatedProps, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { spacingScale } from '../../constants/tokens';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const WIDTH = 300;
const HEIGHT = 380;
const MAX_WINDOW_HEIGHT_SHARE = 0.45;

// Both ellipses start at the top and run clockwise.
const RING_PATH = 'M150 5a145 185 0 0 1 0 370a145 185 0 0 1 0-370';
const RING_LENGTH = 1041;
const MASK_PATH = 'M-2-2h304v384h-304zM150 17a133 173 0 0 1 0 346a133 173 0 0 1 0-346z';

/** Shows `children` through an oval, inside a ring that fills to `progress` (0 to 1) in `durationMs`. */
export function FaceOval({ progress, durationMs, tone, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  const height = Math.min(HEIGHT, Math.round(windowHeight * MAX_WINDOW_HEIGHT_SHARE));
  const sizeStyle = { height, width: Math.round((height * WIDTH) / HEIGHT) };

  const timing = { duration: durationMs, easing: Easing.linear };
  const ringProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(RING_LENGTH * (1 - progress), timing),
  }));

  return (
    <View aria-hidden style={[styles.oval, sizeStyle]}>
      <View style={styles.content}>{children}</View>
      <Svg
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      >
        <Path d={MASK_PATH} fill={colors.page} fillRule="evenodd" />
        <Path d={RING_PATH} fill="none" stroke={colors.hairline} strokeWidth={6} />
        <AnimatedPath
          d={RING_PATH}
          fill="none"
          stroke={colors.tones[tone].foreground}
          strokeWidth={6}
          strokeLinecap="round"
          strokeDasharray={[RING_LENGTH, RING_LENGTH]}
          animatedProps={ringProps}
        />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  oval: { alignSelf: 'center', marginTop: spacingScale.lg },
  content: {
    flex: 1,
    margin: spacingScale.sm,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
}));
