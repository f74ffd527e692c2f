import { useWindowDimensions } from 'react-native';

const MIN_WIDTH_WITH_TAG_COLUMN = 380;
const MIN_WIDTH_WITH_TILE = 360;
const MIN_WIDTH_SIDE_BY_SIDE = 300;

/**
 * As the window narrows or the text grows, a row first moves its tag to the title's line, then drops
 * its tile, then stacks its parts.
 */
export function useRowLayout() {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  const hasTile = scaledWidth >= MIN_WIDTH_WITH_TILE;
  return {
    fitsTagColumn: scaledWidth >= MIN_WIDTH_WITH_TAG_COLUMN,
    hasTile,
    dividerInset: hasTile ? 'tile' : 'text',
    isStacked: scaledWidth < MIN_WIDTH_SIDE_BY_SIDE,
  };
}
