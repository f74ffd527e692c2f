import { MINUTE_MS, SECOND_MS } from '@tenlo/domain/durations';
import { useRef } from 'react';

// A connected phone answers within seconds. One that is switched off can take days.
const POLL_STEPS = [
  { untilMs: 10 * SECOND_MS, intervalMs: SECOND_MS },
  { untilMs: MINUTE_MS, intervalMs: 3 * SECOND_MS },
  { untilMs: 5 * MINUTE_MS, intervalMs: 10 * SECOND_MS },
  { untilMs: Infinity, intervalMs: 30 * SECOND_MS },
];

/**
 * Returns a function that maps the awaited command to a `refetchInterval`: false without one, and
 * otherwise an interval that grows for as long as the command stays the same.
 */
export function usePollInterval() {
  const pollRef = useRef(null);

  return function getPollInterval(command) {
    if (!command) return false;
    if (pollRef.current?.commandId !== command.id) {
      pollRef.current = { commandId: command.id, startedAt: Date.now() };
    }
    const elapsedMs = Date.now() - pollRef.current.startedAt;
    return POLL_STEPS.find(({ untilMs }) => elapsedMs < untilMs).intervalMs;
  };
}
