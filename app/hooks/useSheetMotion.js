import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '../constants/tokens';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
const TIMING = { duration: motion.sheetMs, easing: Easing.out(Easing.cubic) };

/** `isMounted` stays true until the exit animation ends. */
export function useSheetMotion(isOpen, onClose) {
  const { height: windowHeight } = useWindowDimensions();
  const [isMounted, setIsMounted] = useState(isOpen);
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isMounted) return;
    progress.set(
      withTiming(isOpen ? 1 : 0, TIMING, (isFinished) => {
        if (isFinished && !isOpen) scheduleOnRN(setIsMounted, false);
      }),
    );
  }, [isOpen, isMounted, progress]);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0, TIMING));
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight + dragOffset.get() }],
  }));

  return { isMounted, dragGesture, backdropStyle, slideStyle };
}
