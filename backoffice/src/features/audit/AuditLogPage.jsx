import { AUDIT_ACTIONS } from '@tenlo/domain/auditActions';
import { parseImei } from '@tenlo/domain/imei';
import { barcodeOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { usePagedList } from '../../api/queries';
import { Panel } from '../../components/display/Panel';
import { Summary } from '../../components/display/Summary';
import { Imei, Timestamp, WrappedText } from '../../components/display/values';
import { EmptyView } from '../../components/feedback/EmptyView';
import { Page } from '../../components/layout/Page';
import { ExportMenu } from '../../components/lists/ExportMenu';
import { FilterBar, SearchFilter, SelectFilter } from '../../components/lists/filters';
import { PagedTable } from '../../components/lists/PagedTable';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { EmployeeLink } from '../employees/employeeDisplay';
import { AuditActionTile } from './AuditActionTile';
import { convertDayRange } from './convertDayRange';
import { DateRangeFilter } from './DateRangeFilter';
import { describeDetails } from './describeAuditEvent';
import { PersonFilter } from './PersonFilter';

export function AuditLogPage() {
  const { t } = useTranslation();
  const filters = useUrlFilters(['imei', 'userId', 'action', 'from', 'to']);
  const { imei } = parseImei(filters.values.imei);
  const hasInvalidImei = filters.values.imei.trim() !== '' && !imei;
  const apiFilters = { ...filters.values, ...convertDayRange(filters.values), imei };
  const query = usePagedList('/audit-events', {
    listName: 'auditEvents',
    query: apiFilters,
    enabled: !hasInvalidImei,
  });

  const columns = [
    {
      header: t('audit.action'),
      width: '42%',
      renderCell: (event) => (
        <Summary
          leading={<AuditActionTile event={event} />}
          title={t(`audit.actions.${event.action}`)}
          detail={describeDetails(event, t)}
        />
      ),
    },
    {
      header: t('audit.person'),
      width: '22%',
      renderCell: ({ userId, userName }) => (
        <WrappedText>
          {userId ? <EmployeeLink id={userId} name={userName} /> : t('audit.automatic')}
        </WrappedText>
      ),
    },
    {
      header: t('device.title'),
      renderCell: ({ deviceId, deviceImei }) =>
        deviceId ? (
          <Link to={`/devices/${deviceId}`}>
            <Imei value={deviceImei} />
          </Link>
        ) : (
          '—'
        ),
    },
    { header: t('audit.date'), renderCell: ({ at }) => <Timestamp value={at} /> },
  ];

  return (
    <Page
      title={t('audit.title')}
      description={t('audit.description')}
      actions={
        <ExportMenu disabled={hasInvalidImei} path="/audit-events/export" query={apiFilters} />
      }
    >
      <AuditFilters filters={filters} />
      {hasInvalidImei ? (
        <Panel>
          <EmptyView
            icon={barcodeOutline}
            title={t('audit.incompleteImei.title')}
            message={t('audit.incompleteImei.message')}
          />
        </Panel>
      ) : (
        <PagedTable label={t('audit.title')} query={query} filters={filters} columns={columns} />
      )}
    </Page>
  );
}

function AuditFilters({ filters }) {
  const { t, i18n } = useTranslation();
  const actionOptions = AUDIT_ACTIONS.map((value) => ({
    value,
    label: t(`audit.actions.${value}`),
  })).sort((first, second) => first.label.localeCompare(second.label, i18n.language));

  return (
    <FilterBar>
      <SearchFilter label={t('audit.searchImei')} {...filters.getControlProps('imei')} />
      <PersonFilter {...filters.getControlProps('userId')} />
      <SelectFilter
        label={t('audit.action')}
        allLabel={t('audit.allActions')}
        options={actionOptions}
        {...filters.getControlProps('action')}
      />
      <DateRangeFilter from={filters.getControlProps('from')} to={filters.getControlProps('to')} />
    </FilterBar>
  );
}
