import { startAuthentication, startRegistration } from '@simplewebauthn/browser';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { ApiError } from '@tenlo/domain/errors';
import { SESSION_QUERY_KEY } from '../../api/createQueryClient';
import { sendRequest } from '../../api/sendRequest';

const REASONS_BY_ERROR_NAME = {
  NotAllowedError: 'passkey_cancelled',
  AbortError: 'passkey_cancelled',
  InvalidStateError: 'passkey_exists',
};

export function usePasskeySignIn() {
  return useSessionMutation(async () => {
    const { challengeId, options } = await sendRequest('POST', '/session/options');
    const credential = await requestCredential(startAuthentication, options);
    return sendRequest('POST', '/session', { body: { challengeId, credential } });
  });
}

export function usePasskeySetup(token) {
  return useSessionMutation(async () => {
    const { challengeId, options } = await sendRequest('POST', '/setup/options', {
      body: { token },
    });
    const credential = await requestCredential(startRegistration, options);
    return sendRequest('POST', '/setup', { body: { token, challengeId, credential } });
  });
}

function useSessionMutation(createSession) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: createSession,
    onSuccess(session) {
      const previousSession = queryClient.getQueryData(SESSION_QUERY_KEY);
      // Another administrator, possibly of another company, must not see the cached data.
      if (previousSession?.user.id !== session.user.id) {
        queryClient.removeQueries({
          predicate: ({ queryKey }) => queryKey[0] !== SESSION_QUERY_KEY[0],
        });
      }
      queryClient.setQueryData(SESSION_QUERY_KEY, session);
      queryClient.invalidateQueries();
    },
  });
}

async function requestCredential(startCeremony, optionsJSON) {
  try {
    return await startCeremony({ optionsJSON });
  } catch (cause) {
    throw new ApiError(REASONS_BY_ERROR_NAME[cause.name] ?? 'passkey_unsupported', cause.message, {
      cause,
    });
  }
}
