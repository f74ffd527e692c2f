import { createSignedInStorage } from '@tenlo/dev/app/signedInStorage.js';
import { startMemoryServer } from '@tenlo/dev/memory/startMemoryServer.js';
import { inviteEmployee, signInAs } from '@tenlo/dev/testing/accountFactories.js';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal } from 'react-native';
import { App } from '../../App';
import { createRuntime } from '../../createRuntime';
import { mapValues } from '../../utils/mapValues';
import { startApiProxy } from './apiProxy';
import { createFakeServices } from './fakeServices';

const openServers = [];

afterEach(() => Promise.all(openServers.splice(0).map((server) => server.close())));

/** A new phone and its own in-memory `api`, whose commands stay pending by default. */
export async function createPhone({ deliveryDelayMs = Infinity } = {}) {
  const api = await startMemoryServer({ deliveryDelayMs });
  const proxy = await startApiProxy(api.url);
  openServers.push(proxy, api);
  return { api, proxy, services: createFakeServices({ proxy, store: api.state.stores[0] }) };
}

/** Adds the `email` and `invitationCode` of a supervisor's pending invitation. */
export async function createInvitedPhone() {
  const phone = await createPhone();
  return { ...phone, ...(await inviteEmployee(phone.api, 'supervisor')) };
}

/** `createEmployee` is one of the account factories, and decides the access stage. */
export async function createSignedInPhone({
  role = 'supervisor',
  createEmployee = signInAs,
  ...options
} = {}) {
  const phone = await createPhone(options);
  const employee = await createEmployee(phone.api, role);
  await storeSignIn(phone, employee);
  return { ...phone, employee };
}

/** Stores what the app would have stored had `employee` signed in on this phone. */
export async function storeSignIn({ services }, employee) {
  const { secureItems, keyValueItems } = await createSignedInStorage(employee);
  secureItems.forEach(([key, value]) => services.secureStore.items.set(key, value));
  keyValueItems.forEach(([key, value]) => services.keyValueStorage.items.set(key, value));
}

/** Resolves once the first screen is shown. */
export async function renderApp({ services }) {
  render(<App runtimePromise={createRuntime(services)} />);
  await screen.findAllByRole('heading');
}

/** Waits until the stored slice has the `expected` fields, since it is written after each change. */
export function waitForStoredState({ services }, sliceName, expected) {
  return waitFor(() => {
    const fields = JSON.parse(services.keyValueStorage.items.get(`tenlo:${sliceName}`));
    expect(mapValues(fields, JSON.parse)).toMatchObject(expected);
  });
}

/** Keeps only what the phone has stored. */
export async function restartApp(phone) {
  screen.unmount();
  await renderApp(phone);
}

/** Android gives the press to an open modal, or else to the BackHandler listeners. */
export function pressHardwareBack() {
  const modal = screen
    .UNSAFE_queryAllByType(Modal)
    .findLast(({ props }) => props.visible !== false);
  act(() => {
    if (modal) modal.props.onRequestClose();
    else DeviceEventEmitter.emit('hardwareBackPress');
  });
}
