import { createOutline, swapHorizontalOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/controls/Button';
import { DetailList, DetailItem } from '../../components/display/DetailList';
import { Panel } from '../../components/display/Panel';
import { Imei } from '../../components/display/values';
import { useFormatters } from '../../localization/useFormatters';
import { LastCheckIn } from '../devices/deviceDisplay';
import { EmployeeLink } from '../employees/employeeDisplay';
import { useStoreOptions } from '../stores/useStoreOptions';
import { ContractDialog } from './dialogs/ContractDialog';
import { MoveDeviceDialog } from './dialogs/MoveDeviceDialog';

export function DeviceDetailsPanel({ device, isEditable, openDialog }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { data: storeOptions = [] } = useStoreOptions();
  const otherStoreOptions = storeOptions.filter(({ value }) => value !== device.storeId);

  const contractButton = (
    <IconButton
      icon={createOutline}
      label={t('device.contract.title')}
      onClick={() => openDialog(ContractDialog)}
    />
  );
  const storeButton = otherStoreOptions.length > 0 && (
    <IconButton
      icon={swapHorizontalOutline}
      label={t('device.move.title')}
      onClick={() => openDialog(MoveDeviceDialog, { storeOptions: otherStoreOptions })}
    />
  );

  return (
    <Panel title={t('common.details')}>
      <DetailList>
        <DetailItem label={t('devices.fields.imei')}>
          <Imei value={device.imei} />
        </DetailItem>
        <DetailItem label={t('devices.fields.contract')} action={isEditable && contractButton}>
          {device.customerRef}
        </DetailItem>
        <DetailItem label={t('devices.fields.store')} action={isEditable && storeButton}>
          {device.storeName}
        </DetailItem>
        <DetailItem label={t('devices.fields.lastCheckIn')}>
          <LastCheckIn device={device} />
        </DetailItem>
        <DetailItem label={t('devices.fields.enrolledBy')}>
          <EmployeeLink id={device.enrolledBy} name={device.enrolledByName} />
        </DetailItem>
        <DetailItem label={t('devices.fields.enrolledAt')}>
          {formatDateTime(device.enrolledAt)}
        </DetailItem>
        {device.releasedAt && (
          <DetailItem label={t('devices.fields.releasedAt')}>
            {formatDateTime(device.releasedAt)}
          </DetailItem>
        )}
      </DetailList>
    </Panel>
  );
}
