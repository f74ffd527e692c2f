import { formatImei } from '@tenlo/domain/imei';
import { useTranslation } from 'react-i18next';
import { PANEL_PAGE_SIZE, usePagedList } from '../../api/queries';
import { HistoryPanel } from '../audit/HistoryPanel';

export function ActivityPanel({ employee }) {
  const { t } = useTranslation();
  const query = usePagedList('/audit-events', {
    listName: 'auditEvents',
    query: { userId: employee.id, limit: PANEL_PAGE_SIZE },
  });

  return (
    <HistoryPanel
      title={t('employee.activity')}
      query={query}
      auditLogSearch={`?userId=${employee.id}`}
      describeContext={({ deviceImei }) => deviceImei && formatImei(deviceImei)}
    />
  );
}
