import { LIMITS } from '@tenlo/domain/limits';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePagedList } from '../../api/queries';
import { ToggleGroup } from '../../components/controls/ToggleGroup';
import { Hint } from '../../components/display/values';
import { formatModelName } from '../devices/deviceDisplay';
import styles from './ModelSuggestions.module.css';

const SUGGESTION_COUNT = 4;

/** Existing models that match the form's names. Choosing one avoids a second spelling of it. */
export function ModelSuggestions() {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const typedName = formatModelName(useWatch()).trim();
  const query = { q: typedName.slice(0, LIMITS.searchLength), limit: SUGGESTION_COUNT };
  const models = usePagedList('/models', { listName: 'models', query }).data?.rows;

  function selectModel(name) {
    const selectedModel = models.find((model) => formatModelName(model) === name);
    for (const field of ['brand', 'model']) {
      setValue(field, selectedModel[field], { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <div className={styles.suggestions}>
      {models?.length === 0 && <Hint>{t('models.form.noSuggestions')}</Hint>}
      {models?.length > 0 && (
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
      )}
    </div>
  );
}
