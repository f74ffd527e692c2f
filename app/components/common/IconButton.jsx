import { radii, sizes } from '../../constants/tokens';
import { createThemedStyles } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `variant` is `raised` (a disc), `plain`, or `overlay` for use over a camera or a photo. */
export function IconButton({ icon, label, variant = 'raised', color = 'strong', style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...props}>
      <Icon name={icon} size={22} color={color} style={variant === 'overlay' && styles.white} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline },
  overlay: { backgroundColor: 'rgba(70, 73, 88, 0.8)' },
  white: { color: '#FFFFFF' },
}));
