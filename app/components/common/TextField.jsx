import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../../constants/tokens';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { InputBox } from './InputBox';
import { Text } from './Text';

/** `error` replaces `hint` and is announced. Other props go to InputBox. */
export function TextField({ label, hint, error, ...props }) {
  useAnnouncement(error);
  const note = error || hint;

  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <InputBox aria-label={label} error={error} {...props} />
      {note ? (
        <Text variant="meta" color={error ? 'danger' : 'hint'}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacingScale.sm },
});
