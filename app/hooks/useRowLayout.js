import { useWindowDimensions } from 'react-native';

const MIN_WIDTH_WITH_TILE = 380;
const MIN_WIDTH_SIDE_BY_SIDE = 300;

/** As the window narrows or the text grows, a row first drops its tile, then stacks its parts. */
export function useRowLayout() {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  const hasTile = scaledWidth >= MIN_WIDTH_WITH_TILE;
  return {
    hasTile,
    dividerInset: hasTile ? 'tile' : 'text',
    isStacked: scaledWidth < MIN_WIDTH_SIDE_BY_SIDE,
  };
}
