import { LIMITS } from '@tenlo/domain/limits';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { sendRequest } from '../../../api/sendRequest';
import { FormDialog } from '../../../components/dialogs/FormDialog';
import { Notice } from '../../../components/feedback/Notice';
import { TextField } from '../../../components/forms/TextField';
import { DeviceCard } from '../../devices/deviceDisplay';
import { COMMAND_ICONS } from '../commandIcons';
import { ReleaseConfirmationField } from './ReleaseConfirmationField';

const COMMAND_TONES = { lock: 'danger', unlock: 'brand', message: 'brand', release: 'danger' };
const DEFAULT_VALUES = { message: { text: '' }, release: { confirmation: '' } };

export function CommandDialog({ device, type, onClose }) {
  const { t } = useTranslation();
  // A retry after a lost response repeats the key of its text, so the phone gets one command.
  const idempotencyKeysByText = useRef(new Map()).current;

  function issueCommand({ text }) {
    if (!idempotencyKeysByText.has(text)) idempotencyKeysByText.set(text, crypto.randomUUID());
    return sendRequest('POST', `/devices/${device.id}/commands`, {
      body: { type, text },
      headers: { 'idempotency-key': idempotencyKeysByText.get(text) },
    });
  }

  return (
    <FormDialog
      icon={COMMAND_ICONS[type]}
      tone={COMMAND_TONES[type]}
      title={t(`commands.types.${type}.title`)}
      description={t(`commands.types.${type}.description`)}
      submitLabel={t(`commands.types.${type}.submit`)}
      successMessageKey="commands.sent"
      defaultValues={DEFAULT_VALUES[type]}
      onSubmit={issueCommand}
      onClose={onClose}
    >
      <DeviceCard device={device} />
      {!device.connectedAt && (
        <Notice
          tone="warning"
          title={t('device.alerts.never_connected.title')}
          message={t('commands.needsConnection')}
        />
      )}
      {type === 'message' && (
        <TextField
          name="text"
          label={t('commands.types.message.name')}
          rows={4}
          maxLength={LIMITS.messageLength}
        />
      )}
      {type === 'release' && <ReleaseConfirmationField />}
    </FormDialog>
  );
}
