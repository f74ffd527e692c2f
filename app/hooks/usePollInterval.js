import { MINUTE_MS, SECOND_MS } from '@tenlo/domain/durations';
import { useState } from 'react';

// A connected phone answers within seconds. One that is switched off can take days.
const POLL_STEPS = [
  { untilMs: 10 * SECOND_MS, intervalMs: SECOND_MS },
  { untilMs: MINUTE_MS, intervalMs: 3 * SECOND_MS },
  { untilMs: 5 * MINUTE_MS, intervalMs: 10 * SECOND_MS },
  { untilMs: Infinity, intervalMs: 30 * SECOND_MS },
];

/**
 * Returns a function that maps an awaited command to a `refetchInterval`: false without one, and
 * otherwise an interval that grows with the time since that command was first passed.
 */
export function usePollInterval() {
  const [startTimesById] = useState(() => new Map());

  return function getPollInterval(command) {
    if (!command) return false;
    if (!startTimesById.has(command.id)) startTimesById.set(command.id, Date.now());
    const elapsedMs = Date.now() - startTimesById.get(command.id);
    return POLL_STEPS.find(({ untilMs }) => elapsedMs < untilMs).intervalMs;
  };
}
