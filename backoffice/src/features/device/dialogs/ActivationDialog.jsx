import { formatCode } from '@tenlo/domain/codes';
import { buildActivationPayload } from '@tenlo/domain/devices';
import { checkmarkCircle, qrCodeOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import QRCode from 'react-qr-code';
import { sendRequest } from '../../../api/sendRequest';
import { Button } from '../../../components/controls/Button';
import { CopyButton } from '../../../components/controls/CopyButton';
import { Dialog, DialogActions } from '../../../components/dialogs/Dialog';
import { FormDialog } from '../../../components/dialogs/FormDialog';
import { Hint } from '../../../components/display/values';
import { useFormatters } from '../../../localization/useFormatters';
import { DeviceCard } from '../../devices/deviceDisplay';
import { useSession } from '../../session/useSession';
import { useDevice } from '../deviceQueries';
import styles from './ActivationDialog.module.css';

export function ActivationDialog({ device, onClose }) {
  const { t } = useTranslation();
  const [activation, setActivation] = useState(null);
  if (activation) {
    return <ActivationCodeDialog device={device} onClose={onClose} {...activation} />;
  }

  return (
    <FormDialog
      icon={qrCodeOutline}
      tone={device.connectedAt ? 'danger' : 'brand'}
      title={t('device.activation.action')}
      description={t(
        device.connectedAt ? 'device.activation.detachWarning' : 'device.activation.description',
      )}
      submitLabel={t('device.activation.submit')}
      onSubmit={() => sendRequest('POST', `/devices/${device.id}/activation-code`)}
      onSuccess={(result) => setActivation(result)}
      onClose={onClose}
    >
      <DeviceCard device={device} />
    </FormDialog>
  );
}

function ActivationCodeDialog({ device, activationCode, expiresAt, onClose }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { serverUrl } = useSession();
  const { imei, connectedAt } = useDevice(device.id).data;
  const doneButton = (
    <Button variant="primary" onClick={onClose}>
      {t('common.done')}
    </Button>
  );

  // Until the device has been reloaded, `connectedAt` is still that of the detached phone.
  if (connectedAt && connectedAt !== device.connectedAt) {
    return (
      <Dialog
        key="connected"
        icon={checkmarkCircle}
        tone="success"
        title={t('device.activation.connected.title')}
        description={t('device.activation.connected.message')}
        onClose={onClose}
      >
        <DialogActions>{doneButton}</DialogActions>
      </Dialog>
    );
  }

  return (
    <Dialog
      icon={qrCodeOutline}
      title={t('device.activation.codeTitle')}
      description={t('device.activation.instructions')}
      onClose={onClose}
    >
      <div className={styles.code}>
        <QRCode
          role="img"
          aria-label={t('device.activation.qrLabel')}
          size={224}
          value={buildActivationPayload({ serverUrl, imei, activationCode })}
        />
        <code>{formatCode(activationCode)}</code>
        <Hint>{t('common.validUntil', { time: formatTime(expiresAt) })}</Hint>
      </div>
      <DialogActions>
        <CopyButton text={formatCode(activationCode)} />
        {doneButton}
      </DialogActions>
    </Dialog>
  );
}
