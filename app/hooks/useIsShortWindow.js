import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 640;

/** Whether the window is short for its text size, so that decoration should give way to content. */
export function useIsShortWindow() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
