import { LIMITS } from '@tenlo/domain/limits';
import { hardwareChipOutline } from 'ionicons/icons';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { sendRequest } from '../../api/sendRequest';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { ErrorNotice, Notice } from '../../components/feedback/Notice';
import { FieldRow, TextField } from '../../components/forms/TextField';
import { formatModelName } from '../devices/deviceDisplay';
import { ModelSuggestions } from './ModelSuggestions';
import { parseTacList } from './parseTacList';

/** Adds a new model, more TACs to the model `modelKey`, or the refused `tac` to any model. */
export function ModelDialog({ modelKey, tac, onClose }) {
  const { t } = useTranslation();
  const title = t(getTitleKey({ modelKey, tac }));

  return (
    <FormDialog
      icon={hardwareChipOutline}
      title={title}
      description={
        tac ? t('models.form.refusedDescription', { tac }) : t('models.form.description')
      }
      submitLabel={t('common.add')}
      successMessageKey="models.form.success"
      defaultValues={{ brand: '', model: '', ...modelKey, tacs: tac ?? '' }}
      ErrorView={ModelErrorNotice}
      onSubmit={(values) =>
        sendRequest('POST', '/models', { body: { ...values, ...parseTacList(values.tacs) } })
      }
      onClose={onClose}
    >
      <FieldRow>
        <TextField
          name="brand"
          label={t('models.brand')}
          maxLength={LIMITS.nameLength}
          readOnly={Boolean(modelKey)}
        />
        <TextField
          name="model"
          label={t('devices.fields.model')}
          maxLength={LIMITS.nameLength}
          readOnly={Boolean(modelKey)}
        />
      </FieldRow>
      {tac ? <ModelSuggestions /> : <TacsField autoFocus={Boolean(modelKey)} />}
    </FormDialog>
  );
}

function getTitleKey({ modelKey, tac }) {
  if (tac) return 'models.refused.add';
  return modelKey ? 'models.addTacs' : 'models.add';
}

function TacsField(props) {
  const { t } = useTranslation();
  const { invalidEntry } = parseTacList(useWatch({ name: 'tacs' }));

  return (
    <TextField
      name="tacs"
      label={t('models.tacs')}
      hint={t('models.form.tacsHint')}
      rows={4}
      errorValues={{ invalidEntry }}
      validate={(text) => 'tacs' in parseTacList(text) || 'validation.tac'}
      {...props}
    />
  );
}

function ModelErrorNotice({ error }) {
  const { t } = useTranslation();
  if (error.reason !== 'duplicate_entry') return <ErrorNotice error={error} />;

  const values = { tac: error.details.tac, name: formatModelName(error.details) };
  return (
    <Notice
      tone="danger"
      title={t('models.form.conflict.title', values)}
      message={t('models.form.conflict.message')}
    />
  );
}
