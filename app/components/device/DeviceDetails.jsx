import { getActivationPermission, isControllable } from '@tenlo/domain/devices';
import { useTranslation } from 'react-i18next';
import { useActivation } from '../../hooks/useActivation';
import { useSession } from '../../hooks/useSession';
import { CommandControls } from '../commands/CommandControls';
import { CommandHistory } from '../commands/CommandHistory';
import { Button } from '../common';
import { ActivationSheet } from './ActivationSheet';
import { ConnectionAdvice } from './ConnectionAdvice';
import { DevicePhotos } from './DevicePhotos';
import { DeviceSummary } from './DeviceSummary';
import { DiscardAction } from './DiscardAction';
import { StaleDataNotice } from './StaleDataNotice';
import { StatusNotice } from './StatusNotice';

export function DeviceDetails({ device, updatedAt, history, error, refreshDevice }) {
  const { t } = useTranslation();
  const { permissions } = useSession();
  const activation = useActivation(device);

  const takesCommands = isControllable(device.status);
  const canConnect = takesCommands && permissions.includes(getActivationPermission(device));

  return (
    <>
      {error && <StaleDataNotice updatedAt={updatedAt} onRetry={refreshDevice} />}
      <DeviceSummary device={device} />
      {!takesCommands && <StatusNotice status={device.status} />}
      {takesCommands && !device.connectedAt && (
        <ConnectionAdvice onConnect={canConnect ? activation.openSheet : null} />
      )}
      <DiscardAction device={device} />
      <CommandControls device={device} commands={history.commands} />
      <DevicePhotos device={device} updatedAt={updatedAt} />
      <CommandHistory device={device} history={history} isUnavailable={Boolean(error)} />
      {canConnect && device.connectedAt && (
        <Button
          variant="plain"
          icon="qr-code-outline"
          label={t('device.activation.reconnect')}
          onPress={activation.openSheet}
        />
      )}
      <ActivationSheet imei={device.imei} activation={activation} />
    </>
  );
}
