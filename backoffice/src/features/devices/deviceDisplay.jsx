import { DEVICE_STATUS_TONES } from '@tenlo/domain/palettes';
import {
  checkmarkCircle,
  closeCircle,
  lockClosed,
  phonePortraitOutline,
  ribbon,
  time,
} from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/display/Icon';
import { SummaryCard } from '../../components/display/Summary';
import { Tag } from '../../components/display/Tag';
import { Imei, RelativeTime } from '../../components/display/values';

const STATUS_ICONS = {
  active: checkmarkCircle,
  locked: lockClosed,
  enrolling: time,
  released: ribbon,
  rejected: closeCircle,
};

export function formatModelName({ brand, model }) {
  return `${brand} ${model}`;
}

export function DeviceStatusTag({ status }) {
  const { t } = useTranslation();
  return (
    <Tag tone={DEVICE_STATUS_TONES[status]} icon={STATUS_ICONS[status]}>
      {t(`devices.statuses.${status}`)}
    </Tag>
  );
}

export function LastCheckIn({ device }) {
  const { t } = useTranslation();
  return device.lastCheckInAt ? (
    <RelativeTime value={device.lastCheckInAt} />
  ) : (
    t('devices.notConnected')
  );
}

/** Names the device that a dialog acts on. */
export function DeviceCard({ device }) {
  return (
    <SummaryCard
      leading={<IconTile icon={phonePortraitOutline} tone="brand" />}
      title={formatModelName(device)}
      detail={
        <>
          <Imei value={device.imei} /> · {device.customerRef}
        </>
      }
    />
  );
}
