import { MINUTE_MS } from '@tenlo/domain/durations';
import { ApiError } from '@tenlo/domain/errors';
import { cloudUploadOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildApiUrl, sendRequest } from '../../api/sendRequest';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { useToast } from '../../components/feedback/ToastProvider';
import { CsvFileField } from './CsvFileField';
import { ImportErrors } from './ImportErrors';
import { TacConflictsDialog } from './TacConflictsDialog';

const IMPORT_TIMEOUT_MS = 10 * MINUTE_MS;

const FIELD_ERRORS = {
  file_unreadable: { field: 'file', message: 'csv.file.unreadable' },
  payload_too_large: { field: 'file', message: 'csv.file.tooLarge' },
};

export function ImportDialog({ catalog, onClose }) {
  const { t, i18n } = useTranslation();
  const showToast = useToast();
  const [conflictResult, setConflictResult] = useState(null);
  if (conflictResult) return <TacConflictsDialog result={conflictResult} onClose={onClose} />;

  async function importFile({ file }) {
    const csvBytes = await readFileBytes(file);
    return sendRequest('POST', `/${catalog}/import`, { csvBytes, timeoutMs: IMPORT_TIMEOUT_MS });
  }

  function closeWithCounts({ importedCount, duplicateCount }) {
    showToast({
      tone: 'success',
      title: t(`csv.catalogs.${catalog}.imported`, { count: importedCount }),
      message: duplicateCount > 0 && t('csv.duplicates', { count: duplicateCount }),
    });
    onClose();
  }

  return (
    <FormDialog
      isWide
      icon={cloudUploadOutline}
      title={t(`csv.catalogs.${catalog}.title`)}
      description={
        <>
          {t(`csv.catalogs.${catalog}.description`)}{' '}
          <a href={buildApiUrl(`/${catalog}/template`, { locale: i18n.resolvedLanguage })} download>
            {t('csv.template')}
          </a>
        </>
      }
      submitLabel={t('csv.submit')}
      defaultValues={{ file: null }}
      confirmsDiscard={false}
      fieldErrors={FIELD_ERRORS}
      ErrorView={ImportErrors}
      onSubmit={importFile}
      onSuccess={(result) =>
        result.conflicts ? setConflictResult(result) : closeWithCounts(result)
      }
      onClose={onClose}
    >
      <CsvFileField />
    </FormDialog>
  );
}

// A browser refuses a file that was saved again after it was chosen, and `fetch` would report
// that as a network error.
async function readFileBytes(file) {
  try {
    return await file.arrayBuffer();
  } catch (cause) {
    throw new ApiError('file_unreadable', `Cannot read the file ${file.name}`, { cause });
  }
}
