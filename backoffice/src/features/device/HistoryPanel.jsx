import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Panel } from '../../components/display/Panel';
import { ListRow } from '../../components/display/RowList';
import { Hint, RelativeTime } from '../../components/display/values';
import { PagedRowList } from '../../components/lists/PagedRowList';
import { AuditActionTile } from '../audit/AuditActionTile';
import { describeActor, describeDetails } from '../audit/describeAuditEvent';
import { useDeviceHistory } from './deviceQueries';

export function HistoryPanel({ device }) {
  const { t } = useTranslation();
  const query = useDeviceHistory(device.id);

  function renderEvent(event) {
    return (
      <ListRow
        key={event.id}
        leading={<AuditActionTile event={event} />}
        title={t(`audit.actions.${event.action}`)}
        detail={[describeDetails(event, t), describeActor(event, t)].filter(Boolean).join(' · ')}
      >
        <Hint>
          <RelativeTime value={event.at} />
        </Hint>
      </ListRow>
    );
  }

  return (
    <Panel
      title={t('device.history.title')}
      action={<Link to={`/audit-log?imei=${device.imei}`}>{t('audit.open')}</Link>}
    >
      <PagedRowList query={query} renderRow={renderEvent} />
    </Panel>
  );
}
