import { DEVICE_CONDITIONS } from '@tenlo/domain/backOffice';
import { DEVICE_STATUSES } from '@tenlo/domain/devices';
import { phonePortraitOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { usePagedList } from '../../api/queries';
import { EmptyView } from '../../components/feedback/EmptyView';
import { Page } from '../../components/layout/Page';
import { ExportMenu } from '../../components/lists/ExportMenu';
import { ChipFilter, FilterBar, SearchFilter, SelectFilter } from '../../components/lists/filters';
import { PagedTable } from '../../components/lists/PagedTable';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { StoreFilter } from '../stores/StoreFilter';
import { useDeviceColumns } from './useDeviceColumns';

export function DevicesPage() {
  const { t } = useTranslation();
  const columns = useDeviceColumns();
  const filters = useUrlFilters(['q', 'status', 'storeId', 'condition']);
  const query = usePagedList('/devices', { listName: 'devices', query: filters.values });

  return (
    <Page
      title={t('devices.title')}
      description={t('devices.description')}
      actions={<ExportMenu path="/devices/export" query={filters.values} />}
    >
      <FilterBar>
        <SearchFilter label={t('devices.search')} {...filters.getControlProps('q')} />
        <StoreFilter {...filters.getControlProps('storeId')} />
        <SelectFilter
          label={t('devices.condition')}
          allLabel={t('devices.anyCondition')}
          options={DEVICE_CONDITIONS.map((value) => ({
            value,
            label: t(`devices.conditions.${value}`),
          }))}
          {...filters.getControlProps('condition')}
        />
      </FilterBar>
      <ChipFilter
        label={t('common.status')}
        allLabel={t('devices.all')}
        options={DEVICE_STATUSES.map((value) => ({
          value,
          label: t(`devices.statusFilters.${value}`),
        }))}
        {...filters.getControlProps('status')}
      />
      <PagedTable
        label={t('devices.title')}
        query={query}
        filters={filters}
        columns={columns}
        emptyView={
          <EmptyView
            icon={phonePortraitOutline}
            title={t('devices.empty.title')}
            message={t('devices.empty.message')}
          />
        }
      />
    </Page>
  );
}
