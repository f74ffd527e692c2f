import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Online means that the API's health check answers. An unknown state counts as online. */
export function createNetworkService(apiUrl) {
  const listeners = new Set();
  let isOnline = true;

  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
    useNativeReachability: false,
  });
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // isInternetReachable is null during a probe, which leaves the previous result in force.
    isOnline = isConnected !== false && (isInternetReachable ?? isOnline);
    listeners.forEach((listener) => listener());
  });
  // A suspended app misses network changes, and its next probe can be a minute away.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') NetInfo.refresh();
  });

  return {
    isOnline: () => isOnline,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
