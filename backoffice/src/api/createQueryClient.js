import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

export const SESSION_QUERY_KEY = ['/session'];

export function createQueryClient() {
  // The page stays mounted under the sign-in dialog, so an expired session loses no typed text.
  function markSessionExpired(error) {
    if (error.reason !== 'unauthenticated') return;
    queryClient.setQueryData(
      SESSION_QUERY_KEY,
      (session) => session && { ...session, hasExpired: true },
    );
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: markSessionExpired }),
    mutationCache: new MutationCache({ onError: markSessionExpired }),
    defaultOptions: {
      queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
      // The default mode would hold a lock issued offline and send it, unannounced, on reconnection.
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}
