import { INVITATION_STATUSES } from '@tenlo/domain/backOffice';
import { mailOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { usePagedList } from '../../api/queries';
import { Button } from '../../components/controls/Button';
import { EmptyView } from '../../components/feedback/EmptyView';
import { Page } from '../../components/layout/Page';
import { ChipFilter, FilterBar, SearchFilter } from '../../components/lists/filters';
import { PagedTable } from '../../components/lists/PagedTable';
import { useDialog } from '../../hooks/useDialog';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { InvitationDialog } from './InvitationDialog';
import { InviteButton } from './InviteButton';
import { useInvitationColumns } from './useInvitationColumns';

const STATUS_FILTERS = [...INVITATION_STATUSES, 'undelivered'];

export function InvitationsPage() {
  const { t } = useTranslation();
  const { dialog, openDialog } = useDialog();
  const columns = useInvitationColumns(openDialog);
  const filters = useUrlFilters(['q', 'status']);
  const query = usePagedList('/invitations', { listName: 'invitations', query: filters.values });

  return (
    <Page
      title={t('invitations.title')}
      description={t('invitations.description')}
      actions={<InviteButton openDialog={openDialog} />}
    >
      <FilterBar>
        <SearchFilter label={t('invitations.search')} {...filters.getControlProps('q')} />
        <ChipFilter
          label={t('common.status')}
          allLabel={t('invitations.all')}
          options={STATUS_FILTERS.map((value) => ({
            value,
            label: t(`invitations.statusFilters.${value}`),
          }))}
          {...filters.getControlProps('status')}
        />
      </FilterBar>
      <PagedTable
        label={t('invitations.title')}
        query={query}
        filters={filters}
        columns={columns}
        emptyView={
          <EmptyView
            icon={mailOutline}
            title={t('invitations.empty.title')}
            message={t('invitations.empty.message')}
          >
            <Button onClick={() => openDialog(InvitationDialog)}>
              {t('overview.setup.steps.invitation.title')}
            </Button>
          </EmptyView>
        }
      />
      {dialog}
    </Page>
  );
}
