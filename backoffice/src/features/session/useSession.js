import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { SESSION_QUERY_KEY } from '../../api/createQueryClient';
import { sendRequest } from '../../api/sendRequest';
import { useInlineWrite } from '../../api/useWrite';

export const SessionContext = createContext();

/** The session of the signed-in administrator. Available inside SessionGate. */
export function useSession() {
  return use(SessionContext);
}

/** `data` is null when nobody has signed in. */
export function useSessionQuery() {
  return useQuery({
    queryKey: SESSION_QUERY_KEY,
    async queryFn({ client }) {
      try {
        return await sendRequest('GET', '/session');
      } catch (error) {
        if (error.reason === 'unauthenticated' && !client.getQueryData(SESSION_QUERY_KEY)) {
          return null;
        }
        throw error;
      }
    },
  });
}

export function useClearSession() {
  const queryClient = useQueryClient();
  return () => queryClient.setQueryData(SESSION_QUERY_KEY, null);
}

export function useSignOut() {
  const clearSession = useClearSession();
  return useInlineWrite({
    mutationFn: () => sendRequest('DELETE', '/session'),
    onSuccess: clearSession,
  });
}
