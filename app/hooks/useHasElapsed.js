import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** Whether `durationMs` have passed since the component mounted. */
export function useHasElapsed(durationMs) {
  const { timer } = useServices();
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    timer.waitMs(durationMs).then(() => setHasElapsed(true));
  }, [durationMs, timer]);

  return hasElapsed;
}
