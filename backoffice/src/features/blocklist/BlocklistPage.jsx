import { formatImei } from '@tenlo/domain/imei';
import { banOutline, trashOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { usePagedList } from '../../api/queries';
import { sendRequest } from '../../api/sendRequest';
import { Button, IconButton } from '../../components/controls/Button';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { Summary } from '../../components/display/Summary';
import { Imei, WrappedText } from '../../components/display/values';
import { EmptyView } from '../../components/feedback/EmptyView';
import { Page } from '../../components/layout/Page';
import { FilterBar, SearchFilter } from '../../components/lists/filters';
import { PagedTable } from '../../components/lists/PagedTable';
import { useDialog } from '../../hooks/useDialog';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { useFormatters } from '../../localization/useFormatters';
import { CatalogActions } from '../imports/CatalogActions';
import { ImportDialog } from '../imports/ImportDialog';
import { BlocklistEntryDialog } from './BlocklistEntryDialog';

const NO_BREAK_SPACE = '\u00a0';

export function BlocklistPage() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { dialog, openDialog } = useDialog();
  const filters = useUrlFilters(['q']);
  const query = usePagedList('/blocklist', { listName: 'entries', query: filters.values });

  const columns = [
    {
      header: t('devices.fields.imei'),
      width: '24%',
      renderCell: ({ imei }) => <Summary title={<Imei value={imei} />} />,
    },
    {
      header: t('blocklist.note'),
      renderCell: ({ note }) => <WrappedText>{note ?? '—'}</WrappedText>,
    },
    {
      header: t('blocklist.createdAt'),
      width: '18%',
      renderCell: ({ createdAt }) => formatDate(createdAt),
    },
    {
      header: t('common.actions'),
      variant: 'actions',
      renderCell: ({ imei }) => (
        <IconButton
          icon={trashOutline}
          label={t('common.removeNamed', { name: formatImei(imei) })}
          onClick={() => openDialog(RemoveEntryDialog, { imei })}
        />
      ),
    },
  ];

  return (
    <Page
      title={t('blocklist.title')}
      description={t('blocklist.description')}
      actions={
        <CatalogActions
          catalog="blocklist"
          addLabel={t('blocklist.add')}
          AddDialog={BlocklistEntryDialog}
          openDialog={openDialog}
        />
      }
    >
      <FilterBar>
        <SearchFilter label={t('blocklist.search')} {...filters.getControlProps('q')} />
      </FilterBar>
      <PagedTable
        label={t('blocklist.title')}
        query={query}
        filters={filters}
        columns={columns}
        getRowKey={({ imei }) => imei}
        emptyView={
          <EmptyView
            icon={banOutline}
            title={t('blocklist.empty.title')}
            message={t('blocklist.empty.message')}
          >
            <Button onClick={() => openDialog(ImportDialog, { catalog: 'blocklist' })}>
              {t('csv.catalogs.blocklist.title')}
            </Button>
          </EmptyView>
        }
      />
      {dialog}
    </Page>
  );
}

function RemoveEntryDialog({ imei, onClose }) {
  const { t } = useTranslation();

  return (
    <FormDialog
      icon={trashOutline}
      tone="danger"
      title={t('blocklist.remove.title')}
      description={t('blocklist.remove.description', {
        imei: formatImei(imei).replaceAll(' ', NO_BREAK_SPACE),
      })}
      submitLabel={t('common.remove')}
      successMessageKey="blocklist.remove.success"
      onSubmit={() => sendRequest('DELETE', `/blocklist/${imei}`)}
      onClose={onClose}
    />
  );
}
