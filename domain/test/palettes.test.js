import assert from 'node:assert/strict';
import { test } from 'node:test';
import { palettes } from '../src/palettes.js';

const MIN_CONTRAST_RATIO = 4.5;

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function findLowContrastPairs(pairs) {
  return pairs.filter((pair) => {
    const luminances = pair.map(getLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < MIN_CONTRAST_RATIO;
  });
}

for (const [scheme, palette] of Object.entries(palettes)) {
  const surfaces = [palette.page, palette.card, palette.recessed];

  test(`${scheme} text colours reach 4.5:1 on every surface`, () => {
    const textColors = [palette.textStrong, palette.textBody, palette.textHint];
    const pairs = textColors.flatMap((color) => surfaces.map((surface) => [color, surface]));

    assert.deepEqual(findLowContrastPairs(pairs), []);
  });

  test(`${scheme} tones reach 4.5:1 on their fill and on every surface`, () => {
    const pairs = Object.values(palette.tones).flatMap(({ fill, foreground }) => [
      [palette.textBody, fill],
      ...[fill, ...surfaces].map((surface) => [foreground, surface]),
    ]);

    assert.deepEqual(findLowContrastPairs(pairs), []);
  });

  test(`${scheme} button labels reach 4.5:1 on the primary and destructive fills`, () => {
    const fills = [palette.primary, palette.tones.danger.foreground];

    assert.deepEqual(findLowContrastPairs(fills.map((fill) => [palette.onPrimary, fill])), []);
  });
}
