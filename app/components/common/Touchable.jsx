import { Pressable } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { motion } from '../../constants/tokens';
import { useSingleFlight } from '../../hooks/useSingleFlight';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/**
 * The base of every control. It shrinks and dims while pressed, calls `onPress` with no argument,
 * and ignores presses while the promise that `onPress` returned is pending.
 */
export function Touchable({ role = 'button', onPress, style, ...props }) {
  const pressProgress = useSharedValue(0);
  const handlePress = useSingleFlight(() => onPress());
  const animatePress = (value) =>
    pressProgress.set(withTiming(value, { duration: motion.pressMs }));

  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [1, 0.8]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, motion.pressScale]) }],
  }));

  return (
    <AnimatedPressable
      role={role}
      onPress={handlePress}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
