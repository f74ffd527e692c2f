import { LIMITS } from '@tenlo/domain/limits';
import { createOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { sendRequest } from '../../../api/sendRequest';
import { FormDialog } from '../../../components/dialogs/FormDialog';
import { TextField } from '../../../components/forms/TextField';

export function ContractDialog({ device, onClose }) {
  const { t } = useTranslation();

  return (
    <FormDialog
      icon={createOutline}
      title={t('device.contract.title')}
      description={t('device.contract.description')}
      submitLabel={t('common.save')}
      successMessageKey="common.saved"
      defaultValues={{ customerRef: device.customerRef }}
      onSubmit={(body) => sendRequest('PATCH', `/devices/${device.id}`, { body })}
      onClose={onClose}
    >
      <TextField
        name="customerRef"
        label={t('device.contract.label')}
        maxLength={LIMITS.customerRefLength}
      />
    </FormDialog>
  );
}
