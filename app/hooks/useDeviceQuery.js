import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';
import { deviceReceived } from '../redux/slices/inventoryCache';
import { deviceKeys, updateListedDevice } from '../services/deviceQueries';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

/**
 * Reads one device, if `deviceId` is given, and passes it on to the lists and the cache.
 * `refetchInterval` applies only online, in the foreground and on the focused screen.
 */
export function useDeviceQuery(deviceId, refetchInterval) {
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const { deviceService } = useServices();

  return useQuery({
    queryKey: deviceKeys.detail(deviceId),
    async queryFn({ signal }) {
      const device = await deviceService.getDevice(deviceId, signal);
      dispatch(deviceReceived(device));
      updateListedDevice(queryClient, device);
      return device;
    },
    enabled: useIsFocused() && Boolean(deviceId),
    refetchInterval: useIsOnline() && refetchInterval,
  });
}
