import { useWindowDimensions } from 'react-native';

const SHORT_HEIGHT = 700;
const VERY_SHORT_HEIGHT = 480;

function useScaledHeight() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale;
}

/** Whether the window is short for its text size, so that decoration should give way to content. */
export function useIsShortWindow() {
  return useScaledHeight() < SHORT_HEIGHT;
}

/** Whether the text is so large that a pinned footer could leave no room for the content. */
export function useIsVeryShortWindow() {
  return useScaledHeight() < VERY_SHORT_HEIGHT;
}
