import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useServices } from './useServices';

export function useIsForeground() {
  const { appState } = useServices();
  return useSyncExternalStore(appState.subscribe, appState.isForeground);
}

/** Runs `callback` on mount and each time the app returns from the background. */
export function useForegroundEffect(callback) {
  const isForeground = useIsForeground();
  const runCallback = useEffectEvent(callback);

  useEffect(() => {
    if (isForeground) runCallback();
  }, [isForeground]);
}
