import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { CURSOR_PAGING, deviceKeys, flattenPages } from '../services/deviceQueries';
import { isPendingCommand } from '../utils/commandStates';
import { useIsOnline } from './useIsOnline';
import { usePollInterval } from './usePollInterval';
import { useServices } from './useServices';
import { useSettledError } from './useSettledError';

const PAGE_SIZE = 10;

/** A device's commands, newest first. They are polled while one of them is pending. */
export function useCommandHistory(deviceId) {
  const { deviceService } = useServices();
  const isOnline = useIsOnline();
  const getPollInterval = usePollInterval();

  const query = useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: deviceKeys.commands(deviceId),
    queryFn: ({ pageParam: cursor, signal }) =>
      deviceService.listCommands(deviceId, { cursor, limit: PAGE_SIZE }, signal),
    enabled: useIsFocused(),
    // The history of an earlier visit could show as pending a command that has been delivered.
    gcTime: 0,
    refetchInterval: ({ state }) =>
      isOnline && getPollInterval(flattenPages(state.data, 'commands').find(isPendingCommand)),
  });
  const commands = useMemo(() => flattenPages(query.data, 'commands'), [query.data]);
  const pageError = query.isFetchNextPageError ? query.error : null;
  const error = useSettledError(query);

  return {
    commands,
    hasData: query.data !== undefined,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    error,
    pageError,
    loadMore: query.fetchNextPage,
  };
}
