import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { sizes } from '../../constants/tokens';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { Text } from '../common';

/** One cell per character, under a single invisible input, so that paste and autofill work. */
export function CodeField({ label, length, value, invalid, onChangeText, ...props }) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  // A paste is appended to the hidden text, but a whole code should replace that text.
  function handleChangeText(text) {
    const addedText = text.startsWith(value) ? text.slice(value.length) : text;
    onChangeText(addedText.length >= length ? addedText : text);
  }

  function renderCell(_, index) {
    const cellStyle = [
      styles.cell,
      index === length / 2 && styles.groupStart,
      isFocused && index === value.length && styles.active,
      invalid && styles.invalid,
    ];
    return (
      <View key={index} style={cellStyle}>
        <Text variant="heading" maxFontSizeMultiplier={1.2}>
          {value[index]}
        </Text>
      </View>
    );
  }

  return (
    <View style={styles.field}>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length }, renderCell)}
      </View>
      {/* `caretHidden` would also remove Android's Paste menu. */}
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={handleChangeText}
        selectionColor="transparent"
        autoCorrect={false}
        keyboardAppearance={scheme}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...props}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { marginBottom: 6 },
  cells: { flexDirection: 'row', gap: 5 },
  cell: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  groupStart: { marginLeft: 10 },
  active: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.tones.danger.foreground },
  // iOS sends no touches to a view whose opacity is 0.01 or less. With tiny text, a tap on any
  // cell puts the caret at the end.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent', fontSize: 1 },
}));
