import * as SecureStore from 'expo-secure-store';
import { secureStore } from '../../services/platform/secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

test('stores secrets for this device only', async () => {
  await secureStore.setItem('token', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
