import { useState } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { radii, sizes, spacingScale } from '../../constants/tokens';
import { fontFamilies } from '../../constants/typography';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';

/** The bordered input of TextField and SearchField. Other props go to the TextInput. */
export function InputBox({
  icon,
  trailing,
  error,
  tabular,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...props
}) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.box, boxStyle]}>
      <View
        style={[styles.border, isFocused && styles.focused, Boolean(error) && styles.invalid]}
      />
      {icon && <Icon name={icon} color="hint" />}
      <TextInput
        // React Native has no `aria-invalid`.
        accessibilityHint={error || undefined}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textHint}
        cursorColor={colors.primary}
        selectionHandleColor={colors.primary}
        // iOS derives the caret and a translucent highlight from this colour; Android paints it as is.
        selectionColor={Platform.OS === 'ios' ? colors.primary : colors.tones.brand.border}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[
          styles.input,
          props.value ? styles.filled : null,
          props.multiline && styles.multiline,
          tabular && styles.tabular,
          style,
        ]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.lg,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  // A separate layer, so that the thicker border of a focused input moves nothing.
  border: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  focused: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderWidth: 2, borderColor: colors.tones.danger.foreground },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacingScale.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.textStrong,
  },
  filled: { fontFamily: fontFamilies.semibold },
  multiline: { minHeight: 104, textAlignVertical: 'top', fontFamily: fontFamilies.regular },
  tabular: { fontVariant: ['tabular-nums'] },
}));
