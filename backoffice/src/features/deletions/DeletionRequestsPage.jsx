import { checkmarkCircle, shieldCheckmarkOutline, time, trashOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { usePagedList } from '../../api/queries';
import { sendRequest } from '../../api/sendRequest';
import { Button } from '../../components/controls/Button';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { Avatar } from '../../components/display/Avatar';
import { Summary } from '../../components/display/Summary';
import { Tag } from '../../components/display/Tag';
import { RelativeTime } from '../../components/display/values';
import { EmptyView } from '../../components/feedback/EmptyView';
import { Page } from '../../components/layout/Page';
import { ChipFilter } from '../../components/lists/filters';
import { PagedTable } from '../../components/lists/PagedTable';
import { useDialog } from '../../hooks/useDialog';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { PersonCard } from '../employees/employeeDisplay';

const STATE_STYLES = {
  open: { tone: 'warning', icon: time },
  done: { tone: 'success', icon: checkmarkCircle },
};

export function DeletionRequestsPage() {
  const { t } = useTranslation();
  const { dialog, openDialog } = useDialog();
  const filters = useUrlFilters(['state']);
  const query = usePagedList('/deletion-requests', {
    listName: 'deletionRequests',
    query: filters.values,
  });

  const columns = [
    {
      header: t('common.name'),
      width: '36%',
      renderCell: ({ name, email }) => (
        <Summary
          leading={<Avatar name={name} />}
          title={name ?? t('common.deletedAccount')}
          detail={email}
        />
      ),
    },
    {
      header: t('roles.role'),
      hideBelow: 'large',
      renderCell: ({ roleName }) => t(`roles.names.${roleName}`),
    },
    {
      header: t('deletions.requestedAt'),
      renderCell: ({ requestedAt }) => <RelativeTime value={requestedAt} />,
    },
    {
      header: t('common.status'),
      renderCell: ({ state }) => (
        <Tag {...STATE_STYLES[state]}>{t(`deletions.states.${state}`)}</Tag>
      ),
    },
    {
      header: t('common.actions'),
      variant: 'actions',
      renderCell: (request) =>
        request.state === 'open' && (
          <Button onClick={() => openDialog(CompletionDialog, { request })}>
            {t('deletions.complete.action')}
          </Button>
        ),
    },
  ];

  return (
    <Page title={t('deletions.title')} description={t('deletions.description')}>
      <ChipFilter
        label={t('common.status')}
        allLabel={t('deletions.all')}
        options={Object.keys(STATE_STYLES).map((value) => ({
          value,
          label: t(`deletions.stateFilters.${value}`),
        }))}
        {...filters.getControlProps('state')}
      />
      <PagedTable
        label={t('deletions.title')}
        query={query}
        filters={filters}
        columns={columns}
        emptyView={
          <EmptyView
            icon={shieldCheckmarkOutline}
            title={t('deletions.empty.title')}
            message={t('deletions.empty.message')}
          />
        }
      />
      {dialog}
    </Page>
  );
}

function CompletionDialog({ request, onClose }) {
  const { t } = useTranslation();

  return (
    <FormDialog
      icon={trashOutline}
      tone="danger"
      title={t('deletions.complete.title')}
      description={t('deletions.complete.description')}
      submitLabel={t('deletions.complete.action')}
      successMessageKey="deletions.complete.success"
      onSubmit={() => sendRequest('POST', `/deletion-requests/${request.id}/complete`)}
      onClose={onClose}
    >
      <PersonCard person={request} />
    </FormDialog>
  );
}
