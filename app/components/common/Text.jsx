import { Text as NativeText } from 'react-native';
import { textStyles } from '../../constants/typography';
import { createThemedStyles } from '../../hooks/useTheme';
import { mapValues } from '../../utils/mapValues';

const DEFAULT_COLORS = { body: 'body', meta: 'hint' };

// Large titles grow less than body text, as they do in both platforms' own type scales.
const MAX_FONT_SCALES = { display: 1.2, title: 1.4, heading: 1.6 };

/** `color` is `strong`, `body`, `hint`, `inverse`, `onPrimary` or the name of a tone. */
export function Text({ variant = 'body', color, centered, tabular, style, ...props }) {
  const styles = useStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        textStyles[variant],
        styles[color ?? DEFAULT_COLORS[variant] ?? 'strong'],
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ foregrounds }) => ({
  ...mapValues(foregrounds, (color) => ({ color })),
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
}));
