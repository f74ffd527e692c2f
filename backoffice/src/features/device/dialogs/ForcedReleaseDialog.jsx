import { NOTE_LENGTH } from '@tenlo/domain/backOffice';
import { unlinkOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { sendRequest } from '../../../api/sendRequest';
import { FormDialog } from '../../../components/dialogs/FormDialog';
import { TextField } from '../../../components/forms/TextField';
import { DeviceCard } from '../../devices/deviceDisplay';
import { ReleaseConfirmationField } from './ReleaseConfirmationField';

/** Releases a device without waiting for its phone to confirm. */
export function ForcedReleaseDialog({ device, onClose }) {
  const { t } = useTranslation();

  return (
    <FormDialog
      icon={unlinkOutline}
      tone="danger"
      title={t('device.forcedRelease.title')}
      description={t('device.forcedRelease.description')}
      submitLabel={t('device.forcedRelease.submit')}
      successMessageKey="device.forcedRelease.success"
      defaultValues={{ reason: '', confirmation: '' }}
      onSubmit={({ reason }) =>
        sendRequest('POST', `/devices/${device.id}/release`, { body: { reason } })
      }
      onClose={onClose}
    >
      <DeviceCard device={device} />
      <TextField
        name="reason"
        label={t('device.forcedRelease.reason')}
        hint={t('device.forcedRelease.reasonHint')}
        rows={3}
        maxLength={NOTE_LENGTH}
      />
      <ReleaseConfirmationField />
    </FormDialog>
  );
}
