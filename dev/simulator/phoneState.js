import { getStatusAfterDelivery, isStatusCommand } from '@tenlo/domain/commands';

/**
 * What a phone's agent stores. `status` is what the phone enforces, which can lag the server's.
 * `deviceToken` is null once the server has refused it or has released the phone.
 */
export function createPhoneState(fields) {
  return { status: 'active', isOnline: true, lockScreen: null, messages: [], ...fields };
}

/** The state after applying the body of a check-in response. Applying it twice changes nothing. */
export function applyCheckInResponse(state, { status, commands, lockScreen }) {
  if (status === 'released') {
    return { ...state, status, deviceToken: null, lockScreen: null, messages: [] };
  }

  const newMessages = commands
    .filter(({ type }) => type === 'message')
    .filter(({ id }) => !state.messages.some((message) => message.id === id))
    .map(({ id, text }) => ({ id, text }));
  return {
    ...state,
    status: getEnforcedStatus(status, commands),
    lockScreen,
    messages: [...state.messages, ...newMessages],
  };
}

function getEnforcedStatus(serverStatus, commands) {
  const command = commands.find(({ type }) => isStatusCommand(type));
  // A release can still be cancelled, so it takes effect only when the server's status confirms it.
  if (!command || command.type === 'release') return serverStatus;
  return getStatusAfterDelivery(serverStatus, command.type);
}
