import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createNetworkService } from '../../services/platform/network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const API_URL = 'https://tenlo.example.com';

const DISCONNECTED = { isConnected: false, isInternetReachable: false };
const PROBING = { isConnected: true, isInternetReachable: null };
const UNREACHABLE = { isConnected: true, isInternetReachable: false };
const REACHABLE = { isConnected: true, isInternetReachable: true };

test("probes the API's health check and no third party", () => {
  createNetworkService(API_URL);

  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: `${API_URL}/health` }),
  );
});

test.each([
  ['online before the first probe ends', [PROBING], true],
  ['offline without a connection', [DISCONNECTED], false],
  ['offline on a network that does not reach the API', [UNREACHABLE], false],
  ['offline until a new connection is confirmed', [DISCONNECTED, PROBING], false],
  ['online once a new connection is confirmed', [DISCONNECTED, PROBING, REACHABLE], true],
])('is %s', (_, states, expected) => {
  const network = createNetworkService(API_URL);
  const [listener] = NetInfo.addEventListener.mock.lastCall;

  states.forEach((state) => listener(state));

  expect(network.isOnline()).toBe(expected);
});

test('probes again when the app returns to the foreground', () => {
  createNetworkService(API_URL);
  const [, listener] = AppState.addEventListener.mock.lastCall;

  listener('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
