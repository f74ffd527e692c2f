import { getCommandOutcome } from '@tenlo/domain/commands';
import { getActivationPermission, isControllable } from '@tenlo/domain/devices';
import { DEVICE_STATUS_TONES } from '@tenlo/domain/palettes';
import { link, time } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { useSession } from '../session/useSession';
import { ActivationDialog } from './dialogs/ActivationDialog';
import { CancelCommandDialog } from './dialogs/CancelCommandDialog';
import { CommandDialog } from './dialogs/CommandDialog';

export function DeviceNotices({ device, openDialog }) {
  const { t } = useTranslation();
  const { permissions } = useSession();
  const { status, connectedAt, lastStatusCommand } = device;

  if (!isControllable(status)) {
    return (
      <Notice
        tone={DEVICE_STATUS_TONES[status]}
        title={t(`device.statusNotices.${status}.title`)}
        message={t(`device.statusNotices.${status}.message`)}
      />
    );
  }

  return (
    <>
      {!connectedAt && (
        <Notice
          tone="warning"
          icon={link}
          title={t('device.notConnected.title')}
          message={t('device.notConnected.message')}
        >
          {permissions.includes(getActivationPermission(device)) && (
            <Button onClick={() => openDialog(ActivationDialog)}>
              {t('device.activation.action')}
            </Button>
          )}
        </Notice>
      )}
      {lastStatusCommand && <CommandNotice command={lastStatusCommand} openDialog={openDialog} />}
    </>
  );
}

function CommandNotice({ command, openDialog }) {
  const { t } = useTranslation();
  const { type } = command;
  const isPermitted = useSession().permissions.includes(type);
  const outcome = getCommandOutcome(command);

  if (outcome === 'pending') {
    return (
      <Notice
        tone="warning"
        icon={time}
        title={t(`commands.types.${type}.pending`)}
        message={t('commands.pendingMessage')}
      >
        {isPermitted && (
          <Button onClick={() => openDialog(CancelCommandDialog, { command })}>
            {t('commands.cancel.action')}
          </Button>
        )}
      </Notice>
    );
  }
  if (outcome !== 'failed' && outcome !== 'expired') return null;

  return (
    <Notice
      tone="danger"
      title={t(`commands.types.${type}.undelivered`)}
      message={t(`commands.undeliveredMessages.${outcome}`)}
    >
      {isPermitted && (
        <Button onClick={() => openDialog(CommandDialog, { type })}>
          {t('commands.sendAgain')}
        </Button>
      )}
    </Notice>
  );
}
