import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { radii } from '../../constants/tokens';
import { createThemedStyles } from '../../hooks/useTheme';

const THUMB_TRAVEL = 20;
const TIMING = { duration: 160 };

/** The picture of a switch. The row around it is the control. */
export function Toggle({ isOn }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TIMING) },
      { scale: withTiming(isOn ? 1 : 0.7, TIMING) },
    ],
  }));

  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 51,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.textHint,
    backgroundColor: colors.recessed,
  },
  trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: { width: 27, height: 27, borderRadius: radii.pill, backgroundColor: colors.textHint },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
