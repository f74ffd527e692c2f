import { add, barcodeOutline, hardwareChipOutline, trashOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { usePagedList } from '../../api/queries';
import { sendRequest } from '../../api/sendRequest';
import { ActionMenu } from '../../components/controls/Menu';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { Summary } from '../../components/display/Summary';
import { Tag, TagList } from '../../components/display/Tag';
import { Digits, Hint } from '../../components/display/values';
import { EmptyView } from '../../components/feedback/EmptyView';
import { Page } from '../../components/layout/Page';
import { FilterBar, SearchFilter } from '../../components/lists/filters';
import { PagedTable } from '../../components/lists/PagedTable';
import { useDialog } from '../../hooks/useDialog';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { formatModelName } from '../devices/deviceDisplay';
import { CatalogActions } from '../imports/CatalogActions';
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
    { header: t('models.tacs'), renderCell: (row) => <TacPreview {...row} /> },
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
          />
        }
      />
      {dialog}
    </Page>
  );
}

function TacPreview({ tacs, tacCount }) {
  const { t } = useTranslation();

  return (
    <TagList>
      {tacs.map((tac) => (
        <Tag key={tac}>
          <Digits>{tac}</Digits>
        </Tag>
      ))}
      {tacCount > tacs.length && (
        <Hint>{t('models.moreTacs', { count: tacCount - tacs.length })}</Hint>
      )}
    </TagList>
  );
}

/** `modelKey` is the `{ brand, model }` that identifies a model in the API. */
function ModelActions({ modelKey, openDialog }) {
  const { t } = useTranslation();
  const actions = [
    {
      label: t('models.addTacs'),
      icon: add,
      onSelect: () => openDialog(ModelDialog, { modelKey }),
    },
    {
      label: t('models.tacList.action'),
      icon: barcodeOutline,
      onSelect: () => openDialog(TacsDialog, { modelKey }),
    },
    {
      label: t('models.remove.action'),
      icon: trashOutline,
      tone: 'danger',
      onSelect: () => openDialog(RemoveModelDialog, { modelKey }),
    },
  ];
  return (
    <ActionMenu
      label={t('common.actionsFor', { name: formatModelName(modelKey) })}
      actions={actions}
    />
  );
}

function RemoveModelDialog({ modelKey, onClose }) {
  const { t } = useTranslation();

  return (
    <FormDialog
      icon={trashOutline}
      tone="danger"
      title={t('models.remove.title')}
      description={t('models.remove.description', { name: formatModelName(modelKey) })}
      submitLabel={t('models.remove.action')}
      successMessageKey="models.remove.success"
      onSubmit={() => sendRequest('DELETE', '/models', { query: modelKey })}
      onClose={onClose}
    />
  );
}
