import { radii, sizes, spacingScale } from '../../constants/tokens';
import { createThemedStyles } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'strong',
  danger: 'inverse',
  plain: 'brand',
};

/** `variant` is `primary`, `secondary`, `danger` or `plain`. A `loading` button keeps its colour. */
export function Button({
  label,
  icon,
  variant = 'primary',
  compact,
  disabled,
  loading,
  style,
  ...props
}) {
  const styles = useStyles();
  const isMuted = disabled && !loading;
  const color = isMuted ? 'hint' : LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={Boolean(disabled || loading)}
      style={[
        styles.button,
        styles[variant],
        compact && styles.compact,
        isMuted && variant !== 'plain' && styles.muted,
        style,
      ]}
      {...props}
    >
      {loading && <Spinner aria-hidden color={color} />}
      {!loading && icon && <Icon name={icon} color={color} />}
      <Text variant="subheading" color={color} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.xl,
    paddingVertical: spacingScale.sm,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1, fontSize: 16 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline },
  danger: { backgroundColor: colors.tones.danger.foreground },
  plain: { minHeight: sizes.touchTarget },
  compact: { minHeight: 46 },
  muted: { backgroundColor: colors.hairline },
}));
