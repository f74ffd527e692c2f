import { hardwareChipOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { usePagedList } from '../../api/queries';
import { Button } from '../../components/controls/Button';
import { Summary } from '../../components/display/Summary';
import { Tag, TagList } from '../../components/display/Tag';
import { Digits } from '../../components/display/values';
import { EmptyView } from '../../components/feedback/EmptyView';
import { Page } from '../../components/layout/Page';
import { FilterBar, SearchFilter } from '../../components/lists/filters';
import { PagedTable } from '../../components/lists/PagedTable';
import { useDialog } from '../../hooks/useDialog';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { CatalogActions } from '../imports/CatalogActions';
import { ImportDialog } from '../imports/ImportDialog';
import { ModelActions } from './ModelActions';
import { ModelDialog } from './ModelDialog';
import { RefusedTacsPanel } from './RefusedTacsPanel';
import { TacsDialog } from './TacsDialog';

export function ModelsPage() {
  const { t } = useTranslation();
  const { dialog, openDialog } = useDialog();
  const filters = useUrlFilters(['q']);
  const query = usePagedList('/models', { listName: 'models', query: filters.values });

  const columns = [
    {
      header: t('devices.fields.model'),
      width: '34%',
      renderCell: ({ brand, model }) => <Summary title={model} detail={brand} />,
    },
    {
      header: t('models.tacs'),
      renderCell: (row) => <TacPreview {...row} openDialog={openDialog} />,
    },
    {
      header: t('common.actions'),
      variant: 'actions',
      renderCell: ({ brand, model }) => (
        <ModelActions modelKey={{ brand, model }} openDialog={openDialog} />
      ),
    },
  ];

  return (
    <Page
      title={t('models.title')}
      description={t('models.description')}
      actions={
        <CatalogActions
          catalog="models"
          addLabel={t('models.add')}
          AddDialog={ModelDialog}
          openDialog={openDialog}
        />
      }
    >
      <RefusedTacsPanel openDialog={openDialog} />
      <FilterBar>
        <SearchFilter label={t('models.search')} {...filters.getControlProps('q')} />
      </FilterBar>
      <PagedTable
        label={t('models.title')}
        query={query}
        filters={filters}
        columns={columns}
        getRowKey={({ brand, model }) => JSON.stringify([brand, model])}
        emptyView={
          <EmptyView
            icon={hardwareChipOutline}
            title={t('models.empty.title')}
            message={t('models.empty.message')}
          >
            <Button onClick={() => openDialog(ImportDialog, { catalog: 'models' })}>
              {t('csv.catalogs.models.title')}
            </Button>
          </EmptyView>
        }
      />
      {dialog}
    </Page>
  );
}

function TacPreview({ brand, model, tacs, tacCount, openDialog }) {
  const { t } = useTranslation();

  return (
    <TagList>
      {tacs.map((tac) => (
        <Tag key={tac}>
          <Digits>{tac}</Digits>
        </Tag>
      ))}
      {tacCount > tacs.length && (
        <Button
          variant="text"
          onClick={() => openDialog(TacsDialog, { modelKey: { brand, model } })}
        >
          {t('models.moreTacs', { count: tacCount - tacs.length })}
        </Button>
      )}
    </TagList>
  );
}
