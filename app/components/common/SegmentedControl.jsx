import { View } from 'react-native';
import { radii, sizes, spacingScale } from '../../constants/tokens';
import { createThemedStyles } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `options` are `{ value, label, icon? }`. Segments wrap when enlarged text needs the width. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();

  function renderSegment(option) {
    const isSelected = option.value === value;
    const color = isSelected ? 'strong' : 'body';
    return (
      <Touchable
        key={option.value}
        role="radio"
        aria-checked={isSelected}
        aria-label={option.label}
        onPress={() => onChange(option.value)}
        style={styles.target}
      >
        <View style={[styles.segment, isSelected && styles.selected]}>
          {option.icon && <Icon name={option.icon} size={16} color={color} />}
          <Text variant="label" color={color}>
            {option.label}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.control}>
      <Text variant="label">{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map(renderSegment)}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  control: { gap: spacingScale.sm },
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.field,
    backgroundColor: colors.recessed,
  },
  target: { flexGrow: 1, minWidth: '33%', minHeight: sizes.touchTarget, padding: 3 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.xs,
    padding: spacingScale.xs,
    borderRadius: radii.field - 3,
  },
  selected: {
    backgroundColor: scheme === 'dark' ? colors.tones.brand.border : colors.card,
    boxShadow: '0 1px 3px rgba(18, 19, 28, 0.14)',
  },
}));
