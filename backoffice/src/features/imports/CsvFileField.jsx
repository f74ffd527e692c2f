import { LIMITS } from '@tenlo/domain/limits';
import { documentAttachOutline, documentTextOutline } from 'ionicons/icons';
import { useId } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/display/Icon';
import { Summary } from '../../components/display/Summary';
import { FieldMessage } from '../../components/forms/FieldMessage';
import styles from './imports.module.css';

const MAX_MEGABYTES = LIMITS.csvBytes / 1024 ** 2;

export function CsvFileField() {
  const { t } = useTranslation();
  const messageId = useId();
  const { field, fieldState } = useController({ name: 'file', rules: { validate: validateFile } });
  const file = field.value;

  function selectFile({ target }) {
    if (target.files.length > 0) field.onChange(target.files[0]);
    // Otherwise choosing the same file again, after correcting it, fires no change event.
    target.value = '';
  }

  return (
    <div className={styles.stack}>
      <label className={styles.dropArea}>
        <Summary
          leading={
            <IconTile
              icon={file ? documentTextOutline : documentAttachOutline}
              tone={file ? 'brand' : 'neutral'}
            />
          }
          title={file?.name ?? t('csv.file.choose')}
          detail={
            file ? t('csv.file.replace') : t('csv.file.hint', { maxMegabytes: MAX_MEGABYTES })
          }
        />
        <input
          ref={field.ref}
          type="file"
          accept=".csv,.tsv,.txt,text/csv"
          title=""
          aria-invalid={fieldState.invalid}
          aria-describedby={messageId}
          onChange={selectFile}
        />
      </label>
      <FieldMessage
        id={messageId}
        error={fieldState.error}
        errorValues={{ maxMegabytes: MAX_MEGABYTES }}
        hint={!file && t('csv.file.formatHint')}
      />
    </div>
  );
}

function validateFile(file) {
  if (!file) return 'csv.file.required';
  return file.size <= LIMITS.csvBytes || 'csv.file.tooLarge';
}
