import {
  advanceClock,
  renewAccess,
  signIn,
  signInAs,
} from '@tenlo/dev/testing/accountFactories.js';
import { waitUntil } from '@tenlo/dev/testing/waitUntil.js';
import { LIFETIMES_MS } from '@tenlo/domain/durations';
import { createRuntime } from '../../createRuntime';
import { deleteOrphanedPhotos } from '../../redux/draftThunks';
import { refreshAccess } from '../../redux/sessionThunks';
import { selectSession } from '../../redux/slices/session';
import { startApiProxy } from './apiProxy';
import { createFakeServices } from './fakeServices';
import { storeSignIn } from './renderApp';

export const REQUEST_FAULTS = {
  dropRequest: ({ dropConnection }) => dropConnection(),
  loseResponse: ({ forwardToApi, dropConnection }) => forwardToApi().then(dropConnection),
  failBeforeCommit: ({ sendStatus }) => sendStatus(500, { reason: 'internal_error' }),
  failAfterCommit: ({ forwardToApi, sendStatus }) => forwardToApi().then(() => sendStatus(502)),
  async expireSession({ forwardToApi, relayToApp }, server) {
    await advanceClock(server, LIFETIMES_MS.storeSession);
    relayToApp(await forwardToApi());
  },
};

/** A step is one write, deletion, request or response. A killed process has no further effect. */
function createAppProcess() {
  const appProcess = {
    remainingSteps: Infinity,
    isKilled: () => appProcess.remainingSteps < 0,
    takeStep() {
      appProcess.remainingSteps -= 1;
      return !appProcess.isKilled();
    },
  };
  return appProcess;
}

function guardMethods(appProcess, service, methodNames) {
  const guardedMethods = methodNames.map((name) => [
    name,
    async (...args) => appProcess.takeStep() && service[name](...args),
  ]);
  return { ...service, ...Object.fromEntries(guardedMethods) };
}

/** The app's real store, persistence and HTTP client for a new employee, without the screens. */
export async function startUnreliablePhone(server) {
  let employee = await signInAs(server, 'associate');
  const proxy = await startApiProxy(server.url);
  const services = createFakeServices({ proxy, store: employee.store });
  let appProcess = createAppProcess();
  let pendingFaults = [];
  let store;

  proxy.interceptRequests(/ \/devices/, async (exchange) => {
    if (!appProcess.takeStep()) return REQUEST_FAULTS.dropRequest(exchange);
    if (!appProcess.takeStep()) return REQUEST_FAULTS.loseResponse(exchange);
    const fault = pendingFaults.shift();
    if (fault) return REQUEST_FAULTS[fault](exchange, server);
    return exchange.relayToApp(await exchange.forwardToApi());
  });

  async function restartApp() {
    appProcess.remainingSteps = -1;
    appProcess = createAppProcess();
    ({ store } = await createRuntime({
      ...services,
      fileStorage: guardMethods(appProcess, services.fileStorage, ['savePhoto', 'deletePhoto']),
      keyValueStorage: guardMethods(appProcess, services.keyValueStorage, ['setItem']),
      secureStore: guardMethods(appProcess, services.secureStore, ['deleteItem']),
    }));
    await store.dispatch(deleteOrphanedPhotos());
  }

  async function restoreAccess() {
    const isTokenExpired = (await employee.get('/me')).status === 401;
    if (isTokenExpired) employee = { ...employee, ...(await signIn(server, employee)) };
    await renewAccess(employee);
    if (isTokenExpired) await launchSignedIn();
    await waitUntil(async () => {
      await store.dispatch(refreshAccess());
      return selectSession(store.getState()).isReady;
    });
  }

  async function launchSignedIn() {
    await storeSignIn({ services }, employee);
    await restartApp();
  }

  await launchSignedIn();
  return {
    userId: employee.user.id,
    listPhotos: services.fileStorage.listPhotos,
    getState: () => store.getState(),
    restartApp,
    restoreAccess,
    close: proxy.close,

    /** Resolves with false if the app was killed during `thunk`, after restarting it. */
    async runThunk(thunk, { faults = [], killAtStep } = {}) {
      pendingFaults = [...faults];
      appProcess.remainingSteps = killAtStep ?? Infinity;
      await store.dispatch(thunk);

      const wasKilled = appProcess.isKilled();
      if (wasKilled) await restartApp();
      appProcess.remainingSteps = Infinity;
      return !wasKilled;
    },
  };
}
