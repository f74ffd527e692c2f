import { formatImei } from '@tenlo/domain/imei';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { DetailRow, ModelHeading, Panel } from '../common';
import { StatusTag } from './StatusTag';

export function DeviceSummary({ device }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { brand, model, status, imei, customerRef, lastCheckInAt } = device;

  return (
    <Panel dividers="text" testID="device-summary">
      <ModelHeading brand={brand} model={model} tag={<StatusTag status={status} />} />
      <DetailRow tabular label={t('device.imei')} value={formatImei(imei)} />
      <DetailRow label={t('device.customerRef')} value={customerRef} />
      <DetailRow
        label={t('device.lastCheckIn')}
        value={lastCheckInAt ? formatRelativeTime(lastCheckInAt) : t('device.noCheckIn')}
      />
    </Panel>
  );
}
