import { QueryClient, focusManager, onlineManager } from '@tanstack/react-query';

/** Requests fail at once offline instead of waiting, so each screen can say so and offer Retry. */
export function createQueryClient({ appState, network }) {
  focusManager.setEventListener((setFocused) =>
    appState.subscribe(() => setFocused(appState.isForeground())),
  );
  onlineManager.setEventListener((setOnline) => {
    setOnline(network.isOnline());
    return network.subscribe(() => setOnline(network.isOnline()));
  });

  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
