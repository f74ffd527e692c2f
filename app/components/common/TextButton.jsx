import { StyleSheet } from 'react-native';
import { sizes, spacingScale } from '../../constants/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A link-like action inside a row, a header or a notice. */
export function TextButton({ label, icon, color = 'brand', disabled, style, ...props }) {
  const labelColor = disabled ? 'hint' : color;
  return (
    <Touchable aria-label={label} disabled={disabled} style={[styles.button, style]} {...props}>
      <Text variant="label" color={labelColor} centered style={styles.label}>
        {label}
      </Text>
      {icon && <Icon name={icon} size={16} color={labelColor} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.xs,
  },
  label: { flexShrink: 1 },
});
