import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useRowLayout } from '../../hooks/useRowLayout';

test.each([
  { width: 390, fontScale: 1, expected: { fitsTagColumn: true, hasTile: true } },
  { width: 360, fontScale: 1, expected: { fitsTagColumn: false, hasTile: true } },
  { width: 320, fontScale: 1, expected: { hasTile: false, isStacked: false } },
  { width: 390, fontScale: 2, expected: { hasTile: false, isStacked: true } },
])(
  'lays out a row as $expected at width $width and font scale $fontScale',
  ({ width, fontScale, expected }) => {
    Dimensions.set({ window: { width, fontScale, height: 844, scale: 2 } });

    expect(renderHook(useRowLayout).result.current).toMatchObject(expected);
  },
);
