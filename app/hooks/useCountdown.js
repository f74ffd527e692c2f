import { SECOND_MS, getSecondsUntil } from '@tenlo/domain/durations';
import { useEffect, useMemo, useReducer } from 'react';

/** The seconds until `deadline`, in epoch milliseconds. Time in the background counts too. */
export function useCountdown(deadline) {
  const [, forceRender] = useReducer((tickCount) => tickCount + 1, 0);
  const seconds = getSecondsUntil(deadline, Date.now());
  const isRunning = seconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(forceRender, SECOND_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  return seconds;
}

/** Counts down `response.retryAfter` from when `response` is first seen. 0 if it has none. */
export function useRetryCountdown(response) {
  const deadline = useMemo(
    () => (response?.retryAfter ? Date.now() + response.retryAfter * SECOND_MS : 0),
    [response],
  );
  return useCountdown(deadline);
}
