import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Form, Link } from 'react-router';
import { useResource } from '../../api/queries';
import { SearchInput } from '../../components/controls/inputs';
import { Panel } from '../../components/display/Panel';
import { QueryErrorView } from '../../components/feedback/QueryView';
import { SkeletonCard, SkeletonRows } from '../../components/feedback/Skeleton';
import { Page } from '../../components/layout/Page';
import { Table } from '../../components/lists/Table';
import { useDialog } from '../../hooks/useDialog';
import { useDeviceColumns } from '../devices/useDeviceColumns';
import { InvitationDialog } from '../invitations/InvitationDialog';
import { InviteButton } from '../invitations/InviteButton';
import { StoreDialog } from '../stores/StoreDialog';
import { AttentionPanel, getAttentionItems } from './AttentionPanel';
import { CountCards } from './CountCards';
import { EnrollmentChart } from './EnrollmentChart';
import styles from './OverviewPage.module.css';
import { SetupChecklist } from './SetupChecklist';

// A longer attention list would stretch the chart, so it continues beside the table.
const MAX_SHORT_LIST_LENGTH = 5;

export function OverviewPage() {
  const { t } = useTranslation();
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const query = useResource('/overview', { query: { timeZone } });
  const { dialog, openDialog } = useDialog();

  const actions = (
    <>
      <Form role="search" action="/devices">
        <SearchInput name="q" label={t('devices.search')} />
      </Form>
      <InviteButton openDialog={openDialog} />
    </>
  );

  return (
    <Page title={t('overview.title')} actions={actions}>
      {query.data && <OverviewContent overview={query.data} openDialog={openDialog} />}
      {query.isPending && <OverviewSkeleton />}
      {query.isLoadingError && (
        <Panel>
          <QueryErrorView query={query} />
        </Panel>
      )}
      {dialog}
    </Page>
  );
}

function OverviewContent({ overview, openDialog }) {
  const { t } = useTranslation();
  const columns = useDeviceColumns();
  const attentionItems = getAttentionItems(overview);

  return (
    <>
      <SetupChecklist
        setup={overview.setup}
        onAddStore={() => openDialog(StoreDialog)}
        onInvite={() => openDialog(InvitationDialog)}
      />
      <CountCards overview={overview} />
      <div
        className={clsx(
          styles.panels,
          attentionItems.length > MAX_SHORT_LIST_LENGTH && styles.longList,
        )}
      >
        <EnrollmentChart enrollments={overview.enrollments} />
        <AttentionPanel className={styles.attention} items={attentionItems} />
        {overview.recentDevices.length > 0 && (
          <Panel
            className={styles.recent}
            title={t('overview.recent')}
            action={<Link to="/devices">{t('overview.allDevices')}</Link>}
          >
            <Table label={t('overview.recent')} columns={columns} rows={overview.recentDevices} />
          </Panel>
        )}
      </div>
    </>
  );
}

function OverviewSkeleton() {
  return (
    <>
      <div className={styles.cards}>
        {Array.from({ length: 4 }, (_, index) => (
          <Panel key={index}>
            <SkeletonCard />
          </Panel>
        ))}
      </div>
      <div className={styles.panels}>
        <Panel>
          <SkeletonRows rowCount={4} />
        </Panel>
        <Panel>
          <SkeletonRows rowCount={4} />
        </Panel>
      </div>
      <Panel>
        <SkeletonRows rowCount={4} />
      </Panel>
    </>
  );
}
