import { useEffect, useState } from 'react';
import { useServices } from './useServices';

const DOUBLE_TAP_MS = 400;

/**
 * True for a moment after mounting. A button that replaces the one just pressed is disabled
 * meanwhile, so that the second tap of a double tap does not press it.
 */
export function useDoubleTapGuard() {
  const { timer } = useServices();
  const [isGuarded, setIsGuarded] = useState(true);

  useEffect(() => {
    timer.waitMs(DOUBLE_TAP_MS).then(() => setIsGuarded(false));
  }, [timer]);

  return isGuarded;
}
