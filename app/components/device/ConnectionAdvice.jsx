import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes } from '../../constants/tokens';
import { useRowLayout } from '../../hooks/useRowLayout';
import { Button, ListRow, Panel } from '../common';

/** For a phone that is not connected. Without `onConnect`, it says whom to ask. */
export function ConnectionAdvice({ onConnect }) {
  const { t } = useTranslation();
  const { hasTile } = useRowLayout();
  return (
    <Panel>
      <ListRow
        icon={hasTile && 'unlink-outline'}
        tone="warning"
        title={t('device.activation.adviceTitle')}
        subtitle={
          onConnect ? t('device.activation.advice') : t('device.activation.adviceWithoutPermission')
        }
      />
      {onConnect && (
        <Button
          icon="qr-code-outline"
          label={t('device.activation.show')}
          onPress={onConnect}
          style={styles.button}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  button: { margin: sizes.rowPadding, marginTop: 0 },
});
