import { add, barcodeOutline, trashOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { sendRequest } from '../../api/sendRequest';
import { ActionMenu } from '../../components/controls/Menu';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { formatModelName } from '../devices/deviceDisplay';
import { ModelDialog } from './ModelDialog';
import { TacsDialog } from './TacsDialog';

/** `modelKey` is the `{ brand, model }` that identifies a model in the API. */
export function ModelActions({ modelKey, openDialog }) {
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
