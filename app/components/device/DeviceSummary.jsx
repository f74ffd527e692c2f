import { formatImei } from '@tenlo/domain/imei';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { ValueRow, ModelHeading, Panel } from '../common';
import { StatusTag } from './StatusTag';

export function DeviceSummary({ device }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { brand, model, status, imei, customerRef, lastCheckInAt } = device;

  return (
    <Panel dividers="text" testID="device-summary">
      <ModelHeading brand={brand} model={model} tag={<StatusTag status={status} />} />
      <ValueRow tabular label={t('device.imei')} value={formatImei(imei)} />
      <ValueRow label={t('device.customerRef')} value={customerRef} />
      <ValueRow
        label={t('device.lastCheckIn')}
        value={lastCheckInAt ? formatRelativeTime(lastCheckInAt) : t('device.noCheckIn')}
      />
    </Panel>
  );
}
