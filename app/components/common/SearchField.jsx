import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacingScale } from '../../constants/tokens';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

/** `action` is shown while the field is empty; a clear button replaces it otherwise. */
export function SearchField({ label, value, onChangeText, action, ...props }) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      variant="plain"
      icon="close-circle"
      color="hint"
      label={t('common.clearSearch')}
      onPress={() => onChangeText('')}
    />
  );

  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      icon="search-outline"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={value ? clearButton : action}
      boxStyle={styles.box}
      style={styles.input}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 48, paddingLeft: 14, paddingRight: spacingScale.xs },
  input: { fontSize: 15 },
});
