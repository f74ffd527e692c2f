import { assertCancellable, assertCommandAllowed, assertSameCommand } from '@tenlo/domain/commands';
import { LIFETIMES_MS, getExpiry } from '@tenlo/domain/durations';
import { createNotFoundError } from '@tenlo/domain/errors';
import { assertPermission } from '@tenlo/domain/permissions';
import { notifyAgent } from '../agent/agentQueries.js';
import { recordCommandEvent } from '../audit/auditService.js';
import { changeDevice, getDevice } from '../devices/deviceService.js';
import { buildPage } from '../http/pagination.js';
import {
  completeCommand,
  expireOverdueCommands,
  findCommand,
  findCommandByIdempotencyKey,
  insertCommand,
  selectCommands,
} from './commandQueries.js';

/** A repeated `idempotencyKey` returns the command that it created, in its current state. */
export function issueCommand(context, actor, deviceId, { type, text, idempotencyKey }) {
  const input = { type, text, idempotencyKey, issuedBy: actor.userId };

  return changeDevice(context, actor, deviceId, async (transaction, device, now) => {
    assertPermission(actor, type);
    const repeated =
      idempotencyKey && (await findCommandByIdempotencyKey(transaction, device, input, now));
    if (repeated) {
      assertSameCommand(repeated, input);
      return repeated;
    }

    assertCommandAllowed(device, type);
    if (device.lastStatusCommand?.state === 'expired') {
      await expireOverdueCommands(transaction, device, now);
    }
    const expiresAt = getExpiry(now, LIFETIMES_MS.command);
    const command = await insertCommand(transaction, device, { ...input, expiresAt }, now);
    await recordCommandEvent(transaction, actor, { action: 'command.issued', command, at: now });
    await notifyAgent(transaction, deviceId);
    return command;
  });
}

export function cancelCommand(context, actor, deviceId, commandId) {
  return changeDevice(context, actor, deviceId, async (transaction, device, now) => {
    const command = await findCommand(transaction, device, commandId, now);
    if (!command) throw createNotFoundError();
    assertPermission(actor, command.type);
    assertCancellable(command);
    if (command.state !== 'pending') return command;

    await recordCommandEvent(transaction, actor, { action: 'command.cancelled', command, at: now });
    return completeCommand(
      transaction,
      device,
      { commandId, state: 'failed', error: 'cancelled' },
      now,
    );
  });
}

export async function listCommands(context, actor, deviceId, page) {
  const device = await getDevice(context, actor, deviceId);
  const rows = await selectCommands(context.database, device, page, context.clock.now());
  const { items, nextCursor } = buildPage(rows, page.limit, (row) => [row.sequenceNumber]);
  return { commands: items, nextCursor };
}
