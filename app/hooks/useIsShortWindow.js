import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 640;

/** On a short window, decoration gives way so that the content stays in view. */
export function useIsShortWindow() {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
