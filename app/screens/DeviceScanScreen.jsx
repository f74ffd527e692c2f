import { formatImei } from '@tenlo/domain/imei';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Notice, Screen, Spinner, TopBar } from '../components/common';
import { ImeiScanner } from '../components/enroll/ImeiScanner';
import { useCameraAccess } from '../hooks/useCameraAccess';
import { useDeviceLookup } from '../hooks/useDeviceLookup';

export function DeviceScanScreen({ navigation }) {
  const { t } = useTranslation();
  const lookup = useDeviceLookup(({ id: deviceId }) => {
    if (navigation.isFocused()) navigation.replace('DeviceDetail', { deviceId });
  });
  const cameraAccess = useCameraAccess();
  const { isCameraDenied } = cameraAccess;
  const showsHint = !isCameraDenied && !lookup.missingImei && !lookup.error;

  return (
    <Screen
      header={<TopBar title={t('inventory.scan.title')} onBack={navigation.goBack} />}
      footer={
        isCameraDenied && (
          <Button
            icon="search-outline"
            label={t('inventory.scan.typeInstead')}
            onPress={navigation.goBack}
          />
        )
      }
    >
      <ImeiScanner
        cameraAccess={cameraAccess}
        onImei={lookup.submit}
        deniedMessage={t('inventory.scan.denied')}
      />
      {showsHint && (
        <Notice
          title={lookup.isPending ? t('inventory.scan.searching') : t('inventory.scan.hint.title')}
          message={t('inventory.scan.hint.message')}
          action={lookup.isPending && <Spinner />}
        />
      )}
      {lookup.missingImei && (
        <Notice
          tone="danger"
          title={t('inventory.scan.notFound.title')}
          message={t('inventory.scan.notFound.message', { imei: formatImei(lookup.missingImei) })}
        />
      )}
      <ErrorNotice error={lookup.error} onRetry={lookup.retry} />
    </Screen>
  );
}
