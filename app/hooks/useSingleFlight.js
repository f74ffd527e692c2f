import { useRef } from 'react';

/** Wraps `callback` so that calls are ignored until the promise of the previous call settles. */
export function useSingleFlight(callback) {
  const isInFlightRef = useRef(false);

  return async function runCallback(...args) {
    if (isInFlightRef.current) return;
    isInFlightRef.current = true;
    try {
      await callback(...args);
    } finally {
      isInFlightRef.current = false;
    }
  };
}
