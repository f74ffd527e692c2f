import { createTransitionError } from './devices.js';
import { hasExpired } from './durations.js';
import { ApiError } from './errors.js';

export const COMMAND_TYPES = ['lock', 'unlock', 'message', 'release'];

/** The same in every language. */
export const RELEASE_CONFIRMATION_WORD = 'RELEASE';

const TRANSITIONS = {
  lock: { from: ['active'], to: 'locked' },
  unlock: { from: ['locked'], to: 'active' },
  release: { from: ['active', 'locked'], to: 'released' },
  message: { from: ['active', 'locked'], to: null },
};

/** Whether `type` changes the device's status. A device has at most one such command pending. */
export function isStatusCommand(type) {
  return TRANSITIONS[type].to !== null;
}

export function canReceiveCommand(status, type) {
  return TRANSITIONS[type].from.includes(status);
}

export function getStatusAfterDelivery(status, type) {
  return TRANSITIONS[type].to ?? status;
}

export function getAvailableCommandTypes(status, permissions) {
  return COMMAND_TYPES.filter(
    (type) => permissions.includes(type) && canReceiveCommand(status, type),
  );
}

/** The stored state, or `expired` for a pending command whose deadline has passed. */
export function getCommandState({ state, expiresAt }, now) {
  return state === 'pending' && hasExpired(expiresAt, now) ? 'expired' : state;
}

/** The state to show: the API reports a cancellation as `failed` with the error `cancelled`. */
export function getCommandOutcome({ state, error }) {
  return state === 'failed' && error === 'cancelled' ? 'cancelled' : state;
}

export function assertCommandAllowed(device, type) {
  const command = device.lastStatusCommand;
  if (isStatusCommand(type) && command?.state === 'pending') {
    throw new ApiError('command_pending', `A ${command.type} command is pending`, { command });
  }
  if (!canReceiveCommand(device.status, type)) {
    throw createTransitionError(device, `${type} a device`);
  }
}

/** Throws unless a request that repeats an Idempotency-Key has the body that created `command`. */
export function assertSameCommand(command, { type, text }) {
  if (command.type !== type || command.text !== text) {
    throw new ApiError('invalid_request', 'Idempotency-Key was used with another type or text');
  }
}

/** A cancelled command passes, so that a client can repeat a request whose response was lost. */
export function assertCancellable(command) {
  if (!['pending', 'cancelled'].includes(getCommandOutcome(command))) {
    throw new ApiError(
      'invalid_transition',
      `Cannot cancel a command with state ${command.state}`,
      { command },
    );
  }
}

export function isReleaseConfirmed(text) {
  return text.trim().toUpperCase() === RELEASE_CONFIRMATION_WORD;
}
