import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectCachedDevice, selectInventoryCache } from '../redux/slices/inventoryCache';
import { findListEntries, invalidateDevices } from '../services/deviceQueries';
import { isPendingCommand } from '../utils/commandStates';
import { isMissingDeviceError } from '../utils/isMissingDeviceError';
import { useCommandHistory } from './useCommandHistory';
import { useConnectionError } from './useConnectionError';
import { useDeviceQueryOptions } from './useDeviceQueryOptions';
import { useMarkConfirmationsSeen } from './useMarkConfirmationsSeen';
import { usePollInterval } from './usePollInterval';
import { useSettledError } from './useSettledError';

/** The newest `{ device, updatedAt }` of `query`, the lists and the cache, which has no `photos`. */
function useNewestEntry(deviceId, query) {
  const queryClient = useQueryClient();
  const [listEntry] = useMemo(
    () => findListEntries(queryClient, deviceId),
    [queryClient, deviceId],
  );
  const device = useSelector((state) => selectCachedDevice(state, deviceId));
  const updatedAt = useSelector((state) => selectInventoryCache(state)?.updatedAt);

  if (listEntry && listEntry.updatedAt > query.dataUpdatedAt) return listEntry;
  if (query.data) return { device: query.data, updatedAt: query.dataUpdatedAt };
  return { device, updatedAt };
}

/** `error` is set while the device or its history cannot be brought up to date. */
export function useDeviceDetail(deviceId) {
  const queryClient = useQueryClient();
  const buildDeviceQuery = useDeviceQueryOptions();
  const getPollInterval = usePollInterval();
  const history = useCommandHistory(deviceId);
  useMarkConfirmationsSeen(deviceId);

  // While the history has the command as pending, polling the history is enough.
  function getRefetchInterval({ state }) {
    const command = state.data?.lastStatusCommand;
    if (!isPendingCommand(command)) return false;
    const listedCommand = history.commands.find(({ id }) => id === command.id);
    return !isPendingCommand(listedCommand) && getPollInterval(command);
  }

  const query = useQuery(buildDeviceQuery(deviceId, getRefetchInterval));
  const connectionError = useConnectionError();
  const requestError = useSettledError(query);

  return {
    ...useNewestEntry(deviceId, query),
    history,
    isLoading: query.isPending && !connectionError,
    isMissing: isMissingDeviceError(requestError),
    error: connectionError ?? requestError ?? history.error,
    refreshDevice: () => invalidateDevices(queryClient),
  };
}
