import { getActivationPermission, isControllable } from '@tenlo/domain/devices';
import { DEVICE_STATUS_TONES } from '@tenlo/domain/palettes';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { useDeviceAlerts } from '../devices/useDeviceAlerts';
import { useSession } from '../session/useSession';
import { ActivationDialog } from './dialogs/ActivationDialog';
import { CancelCommandDialog } from './dialogs/CancelCommandDialog';
import { CommandDialog } from './dialogs/CommandDialog';

export function DeviceNotices({ device, openDialog }) {
  const { t } = useTranslation();
  const alerts = useDeviceAlerts(device);

  if (!isControllable(device.status)) {
    return (
      <Notice
        tone={DEVICE_STATUS_TONES[device.status]}
        title={t(`device.statusNotices.${device.status}.title`)}
        message={t(`device.statusNotices.${device.status}.message`)}
      />
    );
  }

  return alerts.map(({ name, ...notice }) => (
    <Notice key={name} {...notice}>
      <AlertButton alertName={name} device={device} openDialog={openDialog} />
    </Notice>
  ));
}

function AlertButton({ alertName, device, openDialog }) {
  const { t } = useTranslation();
  const { permissions } = useSession();
  const command = device.lastStatusCommand;

  const resendAction = {
    permission: command?.type,
    label: t('commands.sendAgain'),
    onClick: () => openDialog(CommandDialog, { type: command.type }),
  };
  const action = {
    command_failed: resendAction,
    command_expired: resendAction,
    command_pending: {
      permission: command?.type,
      label: t('commands.cancel.action'),
      onClick: () => openDialog(CancelCommandDialog, { command }),
    },
    never_connected: {
      permission: getActivationPermission(device),
      label: t('device.activation.action'),
      onClick: () => openDialog(ActivationDialog),
    },
  }[alertName];

  if (!permissions.includes(action?.permission)) return null;
  return <Button onClick={action.onClick}>{action.label}</Button>;
}
