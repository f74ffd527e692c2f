import { useTranslation } from 'react-i18next';
import { RowLink } from '../../components/display/RowList';
import { TonedText } from '../../components/display/Tag';
import { Imei, TruncatedText } from '../../components/display/values';
import { DeviceStatusTag, LastCheckIn, formatModelName } from './deviceDisplay';
import { useDeviceAlerts } from './useDeviceAlerts';

export function useDeviceColumns() {
  const { t } = useTranslation();

  return [
    {
      header: t('devices.fields.model'),
      width: '26%',
      renderCell: (device) => <ModelCell device={device} />,
    },
    {
      header: t('devices.fields.imei'),
      width: '17%',
      hideBelow: 'medium',
      renderCell: ({ imei }) => <Imei value={imei} />,
    },
    {
      header: t('devices.fields.contract'),
      width: '14%',
      hideBelow: 'small',
      renderCell: ({ customerRef }) => <TruncatedText>{customerRef}</TruncatedText>,
    },
    {
      header: t('devices.fields.store'),
      width: '17%',
      hideBelow: 'small',
      renderCell: ({ storeName }) => <TruncatedText>{storeName}</TruncatedText>,
    },
    {
      header: t('devices.fields.lastCheckIn'),
      width: '13%',
      hideBelow: 'large',
      renderCell: (device) => <LastCheckIn device={device} />,
    },
    {
      header: t('common.status'),
      width: '13%',
      renderCell: ({ status }) => <DeviceStatusTag status={status} />,
    },
  ];
}

function ModelCell({ device }) {
  const [alert] = useDeviceAlerts(device);

  return (
    <>
      <RowLink to={`/devices/${device.id}`}>
        <TruncatedText>{formatModelName(device)}</TruncatedText>
      </RowLink>
      {alert && (
        <TonedText tone={alert.tone} icon={alert.icon}>
          {alert.title}
        </TonedText>
      )}
    </>
  );
}
