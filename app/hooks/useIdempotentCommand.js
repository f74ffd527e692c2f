import { useState } from 'react';
import { useServices } from './useServices';

/**
 * Returns a function that issues a command to `device`. A command keeps its Idempotency-Key until
 * the server confirms it, so a retry never sends it twice.
 */
export function useIdempotentCommand(device) {
  const { createId, deviceService } = useServices();
  const [keysByAttempt] = useState(() => new Map());

  return async function issueCommand({ type, text }) {
    // After any other status change, the same type is a new command and not a retry.
    const attempt = `${type}:${text ?? device.lastStatusCommand?.id}`;
    if (!keysByAttempt.has(attempt)) keysByAttempt.set(attempt, createId());
    const idempotencyKey = keysByAttempt.get(attempt);
    const command = await deviceService.issueCommand(device.id, { type, text }, idempotencyKey);
    keysByAttempt.delete(attempt);
    return command;
  };
}
