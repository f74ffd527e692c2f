import { createHttpClient } from '@tenlo/dev/testing/createHttpClient.js';
import { issueCommand } from '@tenlo/dev/testing/deviceFactories.js';
import { LIFETIMES_MS, MINUTE_MS, SECOND_MS } from '@tenlo/domain/durations';
import { act, renderHook } from '@testing-library/react-native';
import { usePollInterval } from '../../hooks/usePollInterval';
import { expectText, pressButton } from '../support/interactions';
import {
  ACTIVATION_CODE_ROUTE,
  openDevice,
  openDeviceDetail,
  openInventory,
} from '../support/inventoryFactories';

const DEVICE_READ_ROUTE = /^GET \/devices\//;

// The fake clock also follows real time, because the app talks to a real HTTP server.
beforeEach(() =>
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  }),
);
afterEach(() => jest.useRealTimers());

async function openPendingMessage() {
  const phone = await openInventory([{}]);
  await issueCommand(phone.employee, phone.devices[0], 'message', 'Pay today');
  await openDevice(phone.devices[0]);
  return phone;
}

/** A request to the proxy, which fails offline, lets the requests that were sent before it arrive. */
async function countRequests({ proxy }) {
  await Promise.allSettled([createHttpClient(proxy.url).get('/health')]);
  return proxy.getRequests(DEVICE_READ_ROUTE).length;
}

async function countPollsInTenSeconds(phone) {
  const initialCount = await countRequests(phone);
  await act(() => jest.advanceTimersByTimeAsync(10 * SECOND_MS));
  return (await countRequests(phone)) - initialCount;
}

test('polls while a command is pending', async () => {
  const phone = await openPendingMessage();

  expect(await countPollsInTenSeconds(phone)).toBeGreaterThan(0);
});

test('does not poll without a pending command', async () => {
  const phone = await openDeviceDetail();

  expect(await countPollsInTenSeconds(phone)).toBe(0);
});

test.each([
  ['in the background', ({ services }) => services.appState.setForeground(false)],
  ['offline', ({ services }) => services.network.setOnline(false)],
  ['under another screen', () => pressButton('View photo: Box')],
])('does not poll %s', async (_description, pausePolling) => {
  const phone = await openPendingMessage();

  await pausePolling(phone);

  expect(await countPollsInTenSeconds(phone)).toBe(0);
});

test('slows from 1 s to 30 s for a command that stays pending', () => {
  const { current: getPollInterval } = renderHook(usePollInterval).result;
  const firstInterval = getPollInterval({ id: 'lock' });

  jest.advanceTimersByTime(5 * MINUTE_MS);

  expect([firstInterval, getPollInterval({ id: 'lock' })]).toEqual([SECOND_MS, 30 * SECOND_MS]);
});

test('renews the activation code when it expires', async () => {
  const { proxy, services } = await openDeviceDetail({ connectedAt: null });
  await pressButton('Show QR code');
  await expectText(/^New code in /);
  proxy.stubResponses(ACTIVATION_CODE_ROUTE, 201, { activationCode: 'WXYZ6789' });
  services.appState.setForeground(false);
  jest.setSystemTime(Date.now() + LIFETIMES_MS.activationCode - SECOND_MS);

  services.appState.setForeground(true);

  await expectText('WXYZ-6789');
});
