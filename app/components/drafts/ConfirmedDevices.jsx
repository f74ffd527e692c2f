import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../../constants/tokens';
import { getDeviceName } from '../../utils/getDeviceName';
import { ListRow, Panel, Text } from '../common';

/** The devices that drafts have become. Each still has to be connected before it is handed over. */
export function ConfirmedDevices({ devices }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <View style={styles.header}>
        <Text role="heading" variant="subheading">
          {t('drafts.confirmed.title')}
        </Text>
        <Text variant="meta">{t('drafts.confirmed.message')}</Text>
      </View>
      <Panel dividers="tile">
        {devices.map((device) => (
          <ListRow
            key={device.id}
            icon="checkmark"
            tone="success"
            title={getDeviceName(device)}
            subtitle={device.customerRef}
            numberOfLines={1}
            onPress={() => navigation.navigate('DeviceDetail', { deviceId: device.id })}
          />
        ))}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, marginTop: spacingScale.sm },
});
