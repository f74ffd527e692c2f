import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { SECOND_MS } from '@tenlo/domain/durations';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { loadInventoryPage } from '../redux/inventoryThunks';
import { CURSOR_PAGING, deviceKeys, flattenPages, keepFirstPage } from '../services/deviceQueries';
import { useConnectionError } from './useConnectionError';
import { useSession } from './useSession';
import { useSettledError } from './useSettledError';

const STALE_TIME_MS = 15 * SECOND_MS;

/** The pages that the server has returned for a filter. `devices` is null before the first one. */
export function useInventoryPages({ status, searchText }) {
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const { store } = useSession();
  const filter = { storeId: store.id, status, q: searchText || null };
  const queryKey = deviceKeys.list(filter);

  const query = useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey,
    queryFn: ({ pageParam: cursor, signal }) =>
      dispatch(loadInventoryPage({ ...filter, cursor }, signal)),
    enabled: useIsFocused(),
    staleTime: STALE_TIME_MS,
    refetchOnReconnect: 'always',
  });
  const { data, dataUpdatedAt: updatedAt, hasNextPage } = query;

  const connectionError = useConnectionError();
  const requestError = useSettledError(query);

  // A row is updated in place when its status changes, before the list is read again.
  const devices = useMemo(
    () => flattenPages(data, 'devices').filter((device) => !status || device.status === status),
    [data, status],
  );

  function refreshList() {
    // A refetch reads every loaded page again, one after another.
    queryClient.setQueryData(queryKey, keepFirstPage, { updatedAt });
    return query.refetch();
  }

  async function loadMore() {
    if (query.isFetchingNextPage) return;
    // fetchNextPage would cancel a refetch, and leave the earlier pages out of date.
    const isFetching = queryClient.isFetching({ queryKey }) > 0;
    const result = isFetching ? await query.refetch({ cancelRefetch: false }) : query;
    if (result.hasNextPage && !result.isRefetchError) query.fetchNextPage({ cancelRefetch: false });
  }

  return {
    devices: data ? devices : null,
    updatedAt,
    hasNextPage,
    isLoading: query.isPending && !connectionError,
    error: connectionError ?? requestError,
    pageError: query.isFetchNextPageError && !query.isFetching ? query.error : null,
    refreshList,
    loadMore,
  };
}
