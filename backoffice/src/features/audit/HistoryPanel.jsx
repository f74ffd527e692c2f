import { receiptOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { IconTile } from '../../components/display/Icon';
import { Panel } from '../../components/display/Panel';
import { ListRow } from '../../components/display/RowList';
import { Hint, RelativeTime } from '../../components/display/values';
import { PagedRowList } from '../../components/lists/PagedRowList';
import { AuditActionTile } from './AuditActionTile';
import { describeDetails } from './describeAuditEvent';

/**
 * The audit events of one device or person. `describeContext(event)` returns what the page does
 * not already say: the person on a device's page, and the device on a person's.
 */
export function HistoryPanel({ title, query, auditLogSearch, describeContext }) {
  const { t } = useTranslation();

  function renderEvent(event) {
    return (
      <ListRow
        key={event.id}
        leading={<AuditActionTile event={event} />}
        title={t(`audit.actions.${event.action}`)}
        detail={[describeDetails(event, t), describeContext(event)].filter(Boolean).join(' · ')}
      >
        <Hint>
          <RelativeTime value={event.at} />
        </Hint>
      </ListRow>
    );
  }

  return (
    <Panel title={title} action={<Link to={`/audit-log${auditLogSearch}`}>{t('audit.open')}</Link>}>
      <PagedRowList
        query={query}
        emptyRow={<ListRow leading={<IconTile icon={receiptOutline} />} title={t('audit.empty')} />}
        renderRow={renderEvent}
      />
    </Panel>
  );
}
