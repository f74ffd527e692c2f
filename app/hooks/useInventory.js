import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { SECOND_MS } from '@tenlo/domain/durations';
import { matchesSearchQuery } from '@tenlo/domain/search';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { loadInventoryPage } from '../redux/inventoryThunks';
import { CURSOR_PAGING, deviceKeys, flattenPages, keepFirstPage } from '../services/deviceQueries';
import { useConnectionError } from './useConnectionError';
import { useInventoryCache } from './useInventoryCache';
import { useSession } from './useSession';

const STALE_TIME_MS = 15 * SECOND_MS;

function filterDevices(devices, status, searchText) {
  return devices.filter(
    (device) =>
      (!status || device.status === status) &&
      (!searchText || matchesSearchQuery(device, searchText)),
  );
}

function sumCounts(statusCounts = {}) {
  return Object.values(statusCounts).reduce((total, count) => total + count, 0);
}

/**
 * The current store's devices with `status` (null for all) that match `searchText`. The cache
 * answers until the server does. `error` is set while the devices cannot be brought up to date.
 */
export function useInventory({ status, searchText }) {
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const { store } = useSession();
  const filter = { storeId: store.id, status, q: searchText || null };

  const query = useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: deviceKeys.list(filter),
    queryFn: ({ pageParam: cursor, signal }) =>
      dispatch(loadInventoryPage({ ...filter, cursor }, signal)),
    enabled: useIsFocused(),
    staleTime: STALE_TIME_MS,
    refetchOnReconnect: 'always',
  });
  const cache = useInventoryCache(query.dataUpdatedAt);

  const pageError = query.isFetchNextPageError ? query.error : null;
  const error = useConnectionError() ?? (pageError ? null : query.error);

  const loadedDevices = useMemo(() => flattenPages(query.data, 'devices'), [query.data]);
  const needsCache = !query.data || (error !== null && query.hasNextPage);
  const cachedDevices = useMemo(
    () => (needsCache && cache ? filterDevices(cache.devices, status, searchText) : []),
    [needsCache, cache, status, searchText],
  );
  const isCached = !query.data || cachedDevices.length > loadedDevices.length;
  const totalCount = sumCounts(cache?.statusCounts);
  const cachedCount = cache?.devices.length ?? 0;

  function refreshList() {
    // A refetch reads every loaded page again, one after another.
    queryClient.setQueryData(deviceKeys.list(filter), keepFirstPage, {
      updatedAt: query.dataUpdatedAt,
    });
    return query.refetch();
  }

  function loadMore() {
    if (!error && query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  }

  return {
    devices: isCached ? cachedDevices : loadedDevices,
    updatedAt: isCached ? cache?.updatedAt : query.dataUpdatedAt,
    statusCounts: cache?.statusCounts,
    totalCount,
    cachedCount,
    hasData: cache !== null,
    isPartial: isCached && cachedCount < totalCount,
    isLoading: query.isPending && !error,
    hasMore: query.hasNextPage && !error,
    error,
    pageError,
    refresh: refreshList,
    loadMore,
  };
}
