import { palettes } from '@tenlo/domain/palettes';
import { mapValues } from '../utils/mapValues';

function createTheme(scheme, { backdrop, cardShadow }) {
  const palette = palettes[scheme];
  return {
    scheme,
    cardShadow,
    colors: { ...palette, backdrop },
    /** The values of the `color` prop of Text and Icon. */
    foregrounds: {
      strong: palette.textStrong,
      body: palette.textBody,
      hint: palette.textHint,
      inverse: palette.card,
      onPrimary: palette.onPrimary,
      ...mapValues(palette.tones, (tone) => tone.foreground),
    },
  };
}

export const themes = {
  light: createTheme('light', {
    backdrop: 'rgba(11, 12, 18, 0.55)',
    cardShadow: { boxShadow: '0 2px 10px rgba(18, 19, 28, 0.05)' },
  }),
  dark: createTheme('dark', { backdrop: 'rgba(0, 0, 0, 0.7)', cardShadow: {} }),
};
