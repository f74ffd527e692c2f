import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

/**
 * Pinch or double tap zooms, and a drag moves the zoomed photo. Without zoom, a drag calls
 * `onSwipe` with 1 for the next photo or -1 for the previous one.
 */
export function usePhotoGestures(onSwipe) {
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });
  const frameSize = useSharedValue({ width: 0, height: 0 });

  function clampOffset({ x, y }) {
    'worklet';
    const maxX = (frameSize.get().width * (scale.get() - 1)) / 2;
    const maxY = (frameSize.get().height * (scale.get() - 1)) / 2;
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** The offset at `nextScale` that keeps the photo's point under `focus` in the same position. */
  function getZoomOffset(focus, nextScale) {
    'worklet';
    const ratio = nextScale / scale.get();
    const { x, y } = clampOffset(offset.get());
    return {
      x: (focus.x - frameSize.get().width / 2) * (1 - ratio) + x * ratio,
      y: (focus.y - frameSize.get().height / 2) * (1 - ratio) + y * ratio,
    };
  }

  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      offset.set(getZoomOffset({ x: focalX, y: focalY }, nextScale));
      scale.set(nextScale);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      offset.set(withTiming(getZoomOffset({ x, y }, nextScale)));
      scale.set(withTiming(nextScale));
    });

  const pan = Gesture.Pan()
    .withTestId('photo-drag')
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offset.set(clampOffset({ x: offset.get().x + changeX, y: offset.get().y + changeY }));
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    zoomStyle,
    handleLayout: ({ nativeEvent }) => frameSize.set(nativeEvent.layout),
  };
}
