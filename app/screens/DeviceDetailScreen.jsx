import { useTranslation } from 'react-i18next';
import { Button, ErrorView, LoadErrorPanel, Panel, Screen, TopBar } from '../components/common';
import { DeviceDetails } from '../components/device/DeviceDetails';
import { DeviceSkeleton } from '../components/device/DeviceSkeleton';
import { PullToRefresh } from '../components/device/PullToRefresh';
import { useDeviceDetail } from '../hooks/useDeviceDetail';

export function DeviceDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const detail = useDeviceDetail(route.params.deviceId);
  const { device, isLoading, isMissing, error, refreshDevice } = detail;
  const header = <TopBar title={t('device.title')} onBack={navigation.goBack} />;

  if (isMissing) {
    return (
      <Screen centered header={header}>
        <Panel>
          <ErrorView error={{ reason: 'not_found' }} icon="search-outline" tone="neutral">
            <Button
              label={t('device.backToInventory')}
              onPress={() => navigation.popTo('Home', { screen: 'Inventory' })}
            />
          </ErrorView>
        </Panel>
      </Screen>
    );
  }

  if (error && !device && !isLoading) {
    return (
      <Screen centered header={header}>
        <LoadErrorPanel error={error} onRetry={refreshDevice} />
      </Screen>
    );
  }

  return (
    <Screen header={header} refreshControl={<PullToRefresh onRefresh={refreshDevice} />}>
      {device ? <DeviceDetails key={device.id} {...detail} /> : <DeviceSkeleton />}
    </Screen>
  );
}
