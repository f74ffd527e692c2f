import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';
import { deviceReceived, deviceRemoved } from '../redux/slices/inventoryCache';
import { deviceKeys, invalidateLists, updateListedDevice } from '../services/deviceQueries';
import { isMissingDeviceError } from '../utils/isMissingDeviceError';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

/**
 * Returns a function that builds the query for one device, whose result also updates the lists and
 * the cache. `refetchInterval` applies only online, in the foreground and on the focused screen.
 */
export function useDeviceQueryOptions() {
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const { deviceService } = useServices();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();

  async function readDevice(deviceId, signal) {
    try {
      const device = await deviceService.getDevice(deviceId, signal);
      dispatch(deviceReceived(device));
      updateListedDevice(queryClient, device);
      return device;
    } catch (error) {
      if (isMissingDeviceError(error)) {
        dispatch(deviceRemoved(deviceId));
        invalidateLists(queryClient);
      }
      throw error;
    }
  }

  return function buildDeviceQuery(deviceId, refetchInterval) {
    return {
      queryKey: deviceKeys.detail(deviceId),
      queryFn: ({ signal }) => readDevice(deviceId, signal),
      enabled: isFocused,
      refetchInterval: isOnline && refetchInterval,
    };
  };
}
