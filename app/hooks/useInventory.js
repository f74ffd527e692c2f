import { matchesSearchQuery } from '@tenlo/domain/search';
import { useMemo } from 'react';
import { getTotalCount } from '../redux/slices/inventoryCache';
import { useInventoryCache } from './useInventoryCache';
import { useInventoryPages } from './useInventoryPages';
import { usePendingRowPolling } from './usePendingRowPolling';

function filterDevices(devices, status, searchText) {
  return devices.filter(
    (device) =>
      (!status || device.status === status) &&
      (!searchText || matchesSearchQuery(device, searchText)),
  );
}

/**
 * The current store's devices with `status` (null for all) that match `searchText`. The cache
 * answers until the server does. `error` is set while the devices cannot be brought up to date.
 */
export function useInventory({ status, searchText }) {
  const pages = useInventoryPages({ status, searchText });
  const cache = useInventoryCache(pages.updatedAt);
  const { isLoading, error, pageError, refreshList, loadMore } = pages;

  const needsCache = !pages.devices || error !== null;
  const cachedDevices = useMemo(
    () => (needsCache && cache ? filterDevices(cache.devices, status, searchText) : []),
    [needsCache, cache, status, searchText],
  );
  const isCached = !pages.devices || cachedDevices.length > pages.devices.length;
  const devices = isCached ? cachedDevices : pages.devices;
  usePendingRowPolling(devices);

  const totalCount = cache ? getTotalCount(cache) : 0;
  const cachedCount = cache?.devices.length ?? 0;

  return {
    devices,
    updatedAt: isCached ? cache?.updatedAt : pages.updatedAt,
    statusCounts: cache?.statusCounts,
    totalCount,
    cachedCount,
    hasData: cache !== null,
    isPartial: isCached && cachedCount < totalCount,
    hasMore: pages.hasNextPage && !error,
    isLoading,
    error,
    pageError,
    refreshList,
    loadMore,
  };
}
