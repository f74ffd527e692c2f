import { View } from 'react-native';
import { radii, sizes } from '../../constants/tokens';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles } from '../../hooks/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One choice of a row that has the role `radiogroup`. `count` is optional. */
export function FilterChip({ label, count, selected, onPress }) {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const countText = typeof count === 'number' ? formatNumber(count) : null;

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={countText ? `${label}, ${countText}` : label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        <Text variant="label" color={selected ? 'inverse' : 'strong'}>
          {label}
        </Text>
        {countText && (
          <Text variant="label" color={selected ? 'inverse' : 'hint'}>
            {countText}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: sizes.rowPadding,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.textStrong, backgroundColor: colors.textStrong },
}));
