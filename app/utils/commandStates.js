import { getCommandOutcome } from '@tenlo/domain/commands';

export function isPendingCommand(command) {
  return command?.state === 'pending';
}

/** Whether `command` ended without taking effect, for a reason other than a cancellation. */
export function isUndeliveredCommand(command) {
  return Boolean(command) && ['failed', 'expired'].includes(getCommandOutcome(command));
}
