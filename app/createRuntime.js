import { createStore } from './redux/createStore';
import { handleApiError, restoreSession } from './redux/sessionThunks';
import { createApi } from './services/api/createApi';
import { createQueryClient } from './services/createQueryClient';
import { createCredentialStore } from './services/credentialStore';

/** Connects the API and the store to `platformServices`, and loads the stored session. */
export async function createRuntime(platformServices) {
  const credentialStore = createCredentialStore(platformServices);
  const api = createApi({
    apiUrl: platformServices.apiUrl,
    getToken: credentialStore.getToken,
    onError: (error) => store.dispatch(handleApiError(error)),
  });
  const services = { ...platformServices, ...api, credentialStore };
  const { store, rehydration } = createStore(services);

  await rehydration;
  await store.dispatch(restoreSession());

  return { services, store, queryClient: createQueryClient(services) };
}
