import { swapHorizontalOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { sendRequest } from '../../../api/sendRequest';
import { FormDialog } from '../../../components/dialogs/FormDialog';
import { SelectField } from '../../../components/forms/SelectField';

export function MoveDeviceDialog({ device, storeOptions, onClose }) {
  const { t } = useTranslation();

  return (
    <FormDialog
      icon={swapHorizontalOutline}
      title={t('device.move.title')}
      description={t('device.move.description', { storeName: device.storeName })}
      submitLabel={t('device.move.submit')}
      successMessageKey="device.move.success"
      defaultValues={{ storeId: '' }}
      onSubmit={(body) => sendRequest('PATCH', `/devices/${device.id}`, { body })}
      onClose={onClose}
    >
      <SelectField
        name="storeId"
        label={t('device.move.label')}
        placeholder={t('device.move.placeholder')}
        options={storeOptions}
      />
    </FormDialog>
  );
}
