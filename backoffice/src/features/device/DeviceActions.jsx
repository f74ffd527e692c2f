import { getAvailableCommandTypes, isStatusCommand } from '@tenlo/domain/commands';
import { getActivationPermission, isControllable } from '@tenlo/domain/devices';
import { qrCodeOutline, unlinkOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { ActionMenu } from '../../components/controls/Menu';
import { useSession } from '../session/useSession';
import { COMMAND_ICONS } from './commandIcons';
import { ActivationDialog } from './dialogs/ActivationDialog';
import { CommandDialog } from './dialogs/CommandDialog';
import { ForcedReleaseDialog } from './dialogs/ForcedReleaseDialog';

export function DeviceActions({ device, openDialog }) {
  const { t } = useTranslation();
  const { permissions } = useSession();
  if (!isControllable(device.status)) return null;

  const hasPendingCommand = device.lastStatusCommand?.state === 'pending';
  const menuActions = [
    permissions.includes(getActivationPermission(device)) && {
      label: t('device.activation.action'),
      icon: qrCodeOutline,
      onSelect: () => openDialog(ActivationDialog),
    },
    permissions.includes('release') && {
      label: t('device.forcedRelease.action'),
      icon: unlinkOutline,
      tone: 'danger',
      onSelect: () => openDialog(ForcedReleaseDialog),
    },
  ];

  return (
    <>
      {getAvailableCommandTypes(device.status, permissions).map((type) => (
        <Button
          key={type}
          variant={type === 'unlock' ? 'primary' : 'secondary'}
          icon={COMMAND_ICONS[type]}
          disabled={hasPendingCommand && isStatusCommand(type)}
          onClick={() => openDialog(CommandDialog, { type })}
        >
          {t(`commands.types.${type}.action`)}
        </Button>
      ))}
      <ActionMenu variant="secondary" label={t('common.moreActions')} actions={menuActions} />
    </>
  );
}
