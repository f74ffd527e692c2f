import { swapHorizontalOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { sendRequest } from '../../../api/sendRequest';
import { FormDialog } from '../../../components/dialogs/FormDialog';
import { ErrorNotice } from '../../../components/feedback/Notice';
import { SelectField } from '../../../components/forms/SelectField';
import { useStoreOptions } from '../../stores/useStoreOptions';

export function MoveDeviceDialog({ device, onClose }) {
  const { t } = useTranslation();
  const { data: options = [], error } = useStoreOptions();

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
        options={options.filter(({ value }) => value !== device.storeId)}
      />
      <ErrorNotice error={error} />
    </FormDialog>
  );
}
