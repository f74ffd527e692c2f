import { OUT_OF_CONTACT_MS } from '@tenlo/domain/backOffice';
import { getCommandOutcome } from '@tenlo/domain/commands';
import { isControllable } from '@tenlo/domain/devices';

const ALERTS_BY_OUTCOME = {
  pending: 'command_pending',
  failed: 'command_failed',
  expired: 'command_expired',
};

/** What needs attention on `device`, most urgent first: its last command, then its connection. */
export function getDeviceAlerts(device, now) {
  if (!isControllable(device.status)) return [];

  const command = device.lastStatusCommand;
  const commandAlert = command && ALERTS_BY_OUTCOME[getCommandOutcome(command)];
  return [commandAlert, getConnectionAlert(device, now)].filter(Boolean);
}

function getConnectionAlert({ connectedAt, lastCheckInAt }, now) {
  if (!connectedAt) return 'never_connected';
  return now - new Date(lastCheckInAt) >= OUT_OF_CONTACT_MS ? 'out_of_contact' : null;
}
