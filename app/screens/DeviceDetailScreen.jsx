import { useTranslation } from 'react-i18next';
import { Button, ErrorView, Panel, Screen, TopBar } from '../components/common';
import { DeviceDetails } from '../components/device/DeviceDetails';
import { DeviceSkeleton } from '../components/device/DeviceSkeleton';
import { LoadErrorPanel } from '../components/device/LoadErrorPanel';
import { PullToRefresh } from '../components/device/PullToRefresh';
import { useDeviceDetail } from '../hooks/useDeviceDetail';

export function DeviceDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const detail = useDeviceDetail(route.params.deviceId);
  const { device, error, refresh } = detail;
  const header = <TopBar title={t('device.title')} onBack={navigation.goBack} />;

  if (error?.reason === 'not_found') {
    return (
      <Screen centered header={header}>
        <Panel>
          <ErrorView error={error} icon="search-outline" tone="neutral">
            <Button
              label={t('device.backToInventory')}
              onPress={() => navigation.popTo('Home', { screen: 'Inventory' })}
            />
          </ErrorView>
        </Panel>
      </Screen>
    );
  }

  if (error && !device) {
    return (
      <Screen centered header={header}>
        <LoadErrorPanel error={error} onRetry={refresh} />
      </Screen>
    );
  }

  return (
    <Screen header={header} refreshControl={<PullToRefresh onRefresh={refresh} />}>
      {device ? <DeviceDetails key={device.id} {...detail} /> : <DeviceSkeleton />}
    </Screen>
  );
}
