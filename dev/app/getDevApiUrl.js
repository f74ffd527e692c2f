import Constants from 'expo-constants';
import { Platform } from 'react-native';

/**
 * The dev server runs on the machine that served the bundle. A test sets `globalThis.DEV_API_PORT`
 * before the bundle loads, so that one exported preview works with any server.
 */
export function getDevApiUrl() {
  const port = globalThis.DEV_API_PORT ?? process.env.EXPO_PUBLIC_DEV_API_PORT;
  const bundleHost = Platform.OS === 'web' ? location.host : Constants.expoConfig.hostUri;
  return `http://${new URL(`http://${bundleHost}`).hostname}:${port}`;
}
