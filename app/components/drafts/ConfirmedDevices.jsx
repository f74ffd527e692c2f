import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacingScale } from '../../constants/tokens';
import { ListRow, Panel, Text } from '../common';

/** The devices that drafts have become. Each still has to be connected before it is handed over. */
export function ConfirmedDevices({ devices }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <Text role="heading" variant="subheading" style={styles.title}>
        {t('drafts.confirmed')}
      </Text>
      <Panel dividers="tile">
        {devices.map(({ id, model, customerRef }) => (
          <ListRow
            key={id}
            icon="checkmark"
            tone="success"
            title={model}
            subtitle={customerRef}
            numberOfLines={1}
            onPress={() => navigation.navigate('DeviceDetail', { deviceId: id })}
          />
        ))}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacingScale.sm },
});
