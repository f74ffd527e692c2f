import { getStatusAfterDelivery } from '@tenlo/domain/commands';
import { recordCommandEvent } from '../audit/auditService.js';
import { updateDeviceStatus } from '../devices/deviceQueries.js';
import { completeCommand, failPendingCommands } from './commandQueries.js';

/**
 * Records what the phone of a locked `device` row reports. A result for a command that is not
 * pending (repeated, expired, cancelled or another device's) changes nothing.
 */
export async function recordCommandResults(transaction, device, commandResults, now) {
  const agent = { companyId: device.companyId };
  let { status } = device;

  for (const { commandId, state, error } of commandResults) {
    const result = { commandId, state, error: state === 'failed' ? error : null };
    const command = await completeCommand(transaction, device, result, now);
    if (!command) continue;
    await recordCommandEvent(transaction, agent, { action: `command.${state}`, command, at: now });
    if (state === 'delivered') status = getStatusAfterDelivery(status, command.type);
  }

  if (status === device.status) return;
  if (status === 'released') await markReleased(transaction, agent, device, now);
  else await updateDeviceStatus(transaction, device, status, now);
}

/** A release is final, so the commands that were still waiting fail. */
export async function markReleased(transaction, actor, device, now) {
  await updateDeviceStatus(transaction, device, 'released', now);
  for (const command of await failPendingCommands(transaction, device, 'device_released', now)) {
    await recordCommandEvent(transaction, actor, { action: 'command.failed', command, at: now });
  }
}
