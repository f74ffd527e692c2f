import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../../constants/tokens';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Sheet } from './Sheet';

/**
 * A Sheet with one action and Cancel. With the `danger` tone the action is red. Cancel is disabled
 * while `loading`, because it could not stop the request.
 */
export function ConfirmationSheet({
  confirmLabel,
  cancelLabel,
  onConfirm,
  disabled,
  loading,
  error,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const footer = (
    <>
      {error && (
        <View style={styles.error}>
          <ErrorNotice error={error} />
        </View>
      )}
      <Button
        variant={sheetProps.tone === 'danger' ? 'danger' : 'primary'}
        label={confirmLabel}
        disabled={disabled}
        loading={loading}
        onPress={onConfirm}
      />
      <Button
        variant="plain"
        label={cancelLabel ?? t('common.cancel')}
        disabled={loading}
        onPress={sheetProps.onClose}
      />
    </>
  );
  return <Sheet footer={footer} {...sheetProps} />;
}

const styles = StyleSheet.create({
  error: { marginBottom: spacingScale.sm },
});
