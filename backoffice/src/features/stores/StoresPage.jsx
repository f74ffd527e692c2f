import { formatCoordinates } from '@tenlo/domain/coordinates';
import { add, createOutline, storefrontOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { usePagedList } from '../../api/queries';
import { Button, IconButton } from '../../components/controls/Button';
import { IconTile } from '../../components/display/Icon';
import { Summary } from '../../components/display/Summary';
import { Digits } from '../../components/display/values';
import { EmptyView } from '../../components/feedback/EmptyView';
import { Page } from '../../components/layout/Page';
import { FilterBar, SearchFilter } from '../../components/lists/filters';
import { PagedTable } from '../../components/lists/PagedTable';
import { useDialog } from '../../hooks/useDialog';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { useFormatters } from '../../localization/useFormatters';
import { StoreDialog } from './StoreDialog';

export function StoresPage() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { dialog, openDialog } = useDialog();
  const filters = useUrlFilters(['q']);
  const query = usePagedList('/stores', { listName: 'stores', query: filters.values });

  const columns = [
    {
      header: t('common.name'),
      width: '44%',
      renderCell: (store) => (
        <Summary
          leading={<IconTile icon={storefrontOutline} />}
          title={store.name}
          detail={formatCoordinates(store)}
        />
      ),
    },
    {
      header: t('stores.supportPhone'),
      renderCell: ({ supportPhone }) => <Digits>{supportPhone ?? '—'}</Digits>,
    },
    {
      header: t('stores.radius'),
      variant: 'number',
      renderCell: ({ radiusM }) => <Digits>{formatNumber(radiusM)} m</Digits>,
    },
    {
      header: t('employees.title'),
      variant: 'number',
      renderCell: ({ id, employeeCount }) => (
        <Link to={`/employees?storeId=${id}&status=active`}>{formatNumber(employeeCount)}</Link>
      ),
    },
    {
      header: t('devices.title'),
      variant: 'number',
      renderCell: ({ id, deviceCount }) => (
        <Link to={`/devices?storeId=${id}`}>{formatNumber(deviceCount)}</Link>
      ),
    },
    {
      header: t('common.actions'),
      variant: 'actions',
      renderCell: (store) => (
        <IconButton
          icon={createOutline}
          label={t('stores.editNamed', { name: store.name })}
          onClick={() => openDialog(StoreDialog, { store })}
        />
      ),
    },
  ];

  return (
    <Page
      title={t('stores.title')}
      description={t('stores.description')}
      actions={
        <Button variant="primary" icon={add} onClick={() => openDialog(StoreDialog)}>
          {t('stores.add')}
        </Button>
      }
    >
      <FilterBar>
        <SearchFilter label={t('stores.search')} {...filters.getControlProps('q')} />
      </FilterBar>
      <PagedTable
        label={t('stores.title')}
        query={query}
        filters={filters}
        columns={columns}
        emptyView={
          <EmptyView
            icon={storefrontOutline}
            title={t('stores.empty.title')}
            message={t('stores.empty.message')}
          >
            <Button onClick={() => openDialog(StoreDialog)}>
              {t('overview.setup.steps.store.title')}
            </Button>
          </EmptyView>
        }
      />
      {dialog}
    </Page>
  );
}
