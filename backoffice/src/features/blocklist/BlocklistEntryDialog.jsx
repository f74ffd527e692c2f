import { NOTE_LENGTH } from '@tenlo/domain/backOffice';
import { parseImei } from '@tenlo/domain/imei';
import { banOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { sendRequest } from '../../api/sendRequest';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { TextField } from '../../components/forms/TextField';

export function BlocklistEntryDialog({ onClose }) {
  const { t } = useTranslation();

  return (
    <FormDialog
      icon={banOutline}
      title={t('blocklist.add')}
      description={t('blocklist.form.description')}
      submitLabel={t('common.add')}
      successMessageKey="blocklist.form.success"
      defaultValues={{ imei: '', note: '' }}
      fieldErrors={{ duplicate_entry: { field: 'imei', message: 'blocklist.form.duplicate' } }}
      onSubmit={addEntry}
      onClose={onClose}
    >
      <TextField
        name="imei"
        label={t('devices.fields.imei')}
        inputMode="numeric"
        validate={validateImei}
      />
      <TextField
        isOptional
        name="note"
        label={t('blocklist.note')}
        hint={t('blocklist.form.noteHint')}
        maxLength={NOTE_LENGTH}
      />
    </FormDialog>
  );
}

function validateImei(text) {
  const { error } = parseImei(text);
  if (!error) return true;
  return error === 'checksum' ? 'validation.imeiChecksum' : 'validation.imei';
}

function addEntry({ imei, note }) {
  return sendRequest('POST', '/blocklist', {
    body: { ...parseImei(imei), note: note.trim() || null },
  });
}
