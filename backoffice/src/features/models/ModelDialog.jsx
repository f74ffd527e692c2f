import { LIMITS } from '@tenlo/domain/limits';
import { hardwareChipOutline } from 'ionicons/icons';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePagedList } from '../../api/queries';
import { sendRequest } from '../../api/sendRequest';
import { ToggleGroup } from '../../components/controls/ToggleGroup';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { Hint } from '../../components/display/values';
import { ErrorNotice, Notice } from '../../components/feedback/Notice';
import { FieldRow, TextField } from '../../components/forms/TextField';
import { formatModelName } from '../devices/deviceDisplay';
import { parseTacList } from './parseTacList';

const SUGGESTION_COUNT = 4;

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

/** Existing models that match the typed names. Choosing one avoids a second spelling of it. */
function ModelSuggestions() {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const typedName = formatModelName(useWatch()).trim();
  const query = { q: typedName.slice(0, LIMITS.searchLength), limit: SUGGESTION_COUNT };
  const models = usePagedList('/models', { listName: 'models', query }).data?.rows ?? [];
  if (models.length === 0) return null;

  function selectModel(name) {
    const selectedModel = models.find((model) => formatModelName(model) === name);
    for (const field of ['brand', 'model'])
      setValue(field, selectedModel[field], { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <Hint>{t('models.form.suggestions')}</Hint>
      <ToggleGroup
        variant="chips"
        label={t('models.form.suggestions')}
        options={models.map(formatModelName).map((name) => ({ value: name, label: name }))}
        value={typedName}
        onChange={selectModel}
      />
    </>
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
