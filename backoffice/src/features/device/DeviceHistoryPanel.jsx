import { useTranslation } from 'react-i18next';
import { describeActor } from '../audit/describeAuditEvent';
import { HistoryPanel } from '../audit/HistoryPanel';
import { useDeviceHistory } from './deviceQueries';

export function DeviceHistoryPanel({ device }) {
  const { t } = useTranslation();
  const query = useDeviceHistory(device.id);

  return (
    <HistoryPanel
      title={t('device.history.title')}
      query={query}
      auditLogSearch={`?imei=${device.imei}`}
      describeContext={(event) => describeActor(event, t)}
    />
  );
}
