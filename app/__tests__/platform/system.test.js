import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { AppState, Platform } from 'react-native';
import { appState } from '../../services/platform/appState';
import { secureStore } from '../../services/platform/secureStore';
import { system } from '../../services/platform/system';
import { parseApiUrl } from '../../utils/parseApiUrl';

jest.mock('expo-linking');
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

test('opens the nearest page to the location switch that the platform allows', () => {
  system.openLocationSettings();

  expect(
    Platform.select({ ios: Linking.openSettings, android: Linking.sendIntent }),
  ).toHaveBeenCalled();
});

test('stores secrets for this device only', async () => {
  await secureStore.setItem('token', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('the app state %s has isForeground %s', (state, expected) => {
  AppState.currentState = state;

  expect(appState.isForeground()).toBe(expected);
});

test.each(['http://tenlo.example.com', 'tenlo.example.com', '', undefined])(
  'refuses the API URL %p',
  (value) => {
    expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must be an https URL');
  },
);

test('drops a trailing slash from the API URL', () => {
  expect(parseApiUrl('https://tenlo.example.com/')).toBe('https://tenlo.example.com');
});
