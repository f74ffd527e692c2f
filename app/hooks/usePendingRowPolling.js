import { useQueries, useQueryClient } from '@tanstack/react-query';
import { deviceKeys } from '../services/deviceQueries';
import { isPendingCommand } from '../utils/commandStates';
import { useDeviceQueryOptions } from './useDeviceQueryOptions';
import { usePollInterval } from './usePollInterval';

/**
 * A user who issues a command and returns to Inventory sees its outcome in the row. Of `devices`,
 * only those with a pending command that were opened on this phone are polled, and never the list.
 */
export function usePendingRowPolling(devices) {
  const queryClient = useQueryClient();
  const buildDeviceQuery = useDeviceQueryOptions();
  const getPollInterval = usePollInterval();

  const queries = devices
    .filter(({ lastStatusCommand }) => isPendingCommand(lastStatusCommand))
    .filter(({ id }) => queryClient.getQueryState(deviceKeys.detail(id)))
    .map(({ id, lastStatusCommand }) =>
      buildDeviceQuery(id, () => getPollInterval(lastStatusCommand)),
    );
  useQueries({ queries });
}
