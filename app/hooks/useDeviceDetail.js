import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectCachedDevice, selectInventoryCache } from '../redux/slices/inventoryCache';
import { findListEntries, invalidateDevices } from '../services/deviceQueries';
import { isPendingCommand } from '../utils/commandStates';
import { useCommandHistory } from './useCommandHistory';
import { useConnectionError } from './useConnectionError';
import { useDeviceQuery } from './useDeviceQuery';
import { usePollInterval } from './usePollInterval';

/** What Inventory already knows of a device. A cached summary has no `photos`. */
function useKnownDevice(deviceId) {
  const queryClient = useQueryClient();
  const [listEntry] = useMemo(
    () => findListEntries(queryClient, deviceId),
    [queryClient, deviceId],
  );
  const device = useSelector((state) => selectCachedDevice(state, deviceId));
  const updatedAt = useSelector((state) => selectInventoryCache(state)?.updatedAt);
  return listEntry ?? { device, updatedAt };
}

/** `error` is set while the device or its history cannot be brought up to date. */
export function useDeviceDetail(deviceId) {
  const queryClient = useQueryClient();
  const getPollInterval = usePollInterval();
  const history = useCommandHistory(deviceId);

  // The history reports an outcome first. The device is polled only if it is left behind.
  const query = useDeviceQuery(deviceId, ({ state }) => {
    const command = state.data?.lastStatusCommand;
    const isOutdated = isPendingCommand(command) && !history.commands.some(isPendingCommand);
    return isOutdated && getPollInterval(command);
  });
  const known = useKnownDevice(deviceId);

  return {
    device: query.data ?? known.device,
    updatedAt: query.dataUpdatedAt || known.updatedAt,
    history,
    error: useConnectionError() ?? query.error ?? history.error,
    refresh: () => invalidateDevices(queryClient),
  };
}
