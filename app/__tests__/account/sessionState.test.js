import { DAY_MS } from '@tenlo/domain/durations';
import { createRuntime } from '../../createRuntime';
import { endSession, refreshAccess } from '../../redux/sessionThunks';
import {
  accessReceived,
  expiryChecked,
  selectIsVerificationDeferred,
  selectSession,
  stageRequired,
  storeValidated,
  verificationDeferred,
} from '../../redux/slices/session';
import { shiftPhoneClock } from '../support/phoneClock';
import { createSignedInPhone } from '../support/renderApp';

async function createSignedInRuntime() {
  const phone = await createSignedInPhone();
  return { ...phone, ...(await createRuntime(phone.services)) };
}

test('ignores Access that arrives after sign-out', async () => {
  const { store } = await createSignedInRuntime();
  const refresh = store.dispatch(refreshAccess());
  await store.dispatch(endSession(null));
  const signedOutState = store.getState();

  await refresh;

  expect(store.getState()).toBe(signedOutState);
});

test('ignores a 401 for the token of a previous sign-in', async () => {
  const { proxy, services, store } = await createSignedInRuntime();
  proxy.stubResponses('GET /stores', 401, { reason: 'unauthenticated' });
  const request = services.storeService.listStores();

  await services.credentialStore.saveToken('token-of-the-next-sign-in');

  await expect(request).rejects.toMatchObject({ reason: 'cancelled' });
  expect(selectSession(store.getState()).isReady).toBe(true);
});

test("stays signed in on a captive portal's 401", async () => {
  const { proxy, services, store } = await createSignedInRuntime();
  proxy.stubResponses('GET /stores', 401, 'Log in to this Wi-Fi network');

  await expect(services.storeService.listStores()).rejects.toMatchObject({
    reason: 'service_unavailable',
  });

  expect(selectSession(store.getState()).isReady).toBe(true);
});

test("keeps the checks valid when the phone's clock is a day ahead", async () => {
  const { services, store } = await createSignedInRuntime();
  const access = await services.accountService.getAccess();
  shiftPhoneClock(DAY_MS);
  store.dispatch(accessReceived(access));

  store.dispatch(expiryChecked());

  expect(selectSession(store.getState()).accessStage).toBe('ready');
});

describe('a deferred check', () => {
  async function createDeferredRuntime(stage) {
    const runtime = await createSignedInRuntime();
    runtime.store.dispatch(stageRequired(stage));
    runtime.store.dispatch(verificationDeferred());
    return runtime;
  }

  test('stays deferred when the server refuses a request because of it', async () => {
    const { services, store } = await createDeferredRuntime('face_check');
    shiftPhoneClock(DAY_MS);

    await expect(services.storeService.listStores()).rejects.toMatchObject({
      reason: 'face_check_required',
    });

    expect(selectIsVerificationDeferred(store.getState())).toBe(true);
  });

  test('stays deferred when Access arrives with the same stage', async () => {
    const { store } = await createDeferredRuntime('face_check');
    shiftPhoneClock(DAY_MS);

    await store.dispatch(refreshAccess());

    expect(selectIsVerificationDeferred(store.getState())).toBe(true);
  });

  test('ends when Access arrives with a later stage', async () => {
    const { store } = await createDeferredRuntime('face_check');

    await store.dispatch(refreshAccess());

    expect(selectIsVerificationDeferred(store.getState())).toBe(false);
  });

  test('ends when a store is validated', async () => {
    const { store } = await createDeferredRuntime('store_selection');

    store.dispatch(storeValidated(selectSession(store.getState()).storeSession));

    expect(selectIsVerificationDeferred(store.getState())).toBe(false);
  });
});
