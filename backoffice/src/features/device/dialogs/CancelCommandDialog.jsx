import { useTranslation } from 'react-i18next';
import { sendRequest } from '../../../api/sendRequest';
import { FormDialog } from '../../../components/dialogs/FormDialog';
import { COMMAND_ICONS } from '../commandIcons';

export function CancelCommandDialog({ device, command, onClose }) {
  const { t } = useTranslation();

  return (
    <FormDialog
      icon={COMMAND_ICONS[command.type]}
      tone="warning"
      title={t(`commands.types.${command.type}.cancelTitle`)}
      description={t('commands.cancel.description')}
      cancelLabel={t('commands.cancel.keep')}
      submitLabel={t('commands.cancel.action')}
      successMessageKey="commands.cancel.success"
      onSubmit={() => sendRequest('POST', `/devices/${device.id}/commands/${command.id}/cancel`)}
      onClose={onClose}
    />
  );
}
