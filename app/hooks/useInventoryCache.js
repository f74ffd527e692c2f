import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@tenlo/domain/durations';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { synchronizeInventory } from '../redux/inventoryThunks';
import { selectInventoryCache } from '../redux/slices/inventoryCache';

const SYNCHRONIZATION_INTERVAL_MS = 15 * MINUTE_MS;

/**
 * Returns the cache, or null. It is filled again in the background, but only after the list on
 * screen has loaded (at `listUpdatedAt`), so that the two do not compete for a slow connection.
 */
export function useInventoryCache(listUpdatedAt) {
  const dispatch = useDispatch();
  const cache = useSelector(selectInventoryCache);
  const dueAt = cache?.isSynchronized ? cache.updatedAt + SYNCHRONIZATION_INTERVAL_MS : 0;
  const isDue = cache !== null && listUpdatedAt > dueAt;

  // A query, so that leaving the store aborts its requests.
  const { refetch } = useQuery({
    queryKey: ['inventorySynchronization', cache?.storeId],
    queryFn: ({ signal }) => dispatch(synchronizeInventory(cache.storeId, signal)),
    enabled: false,
  });

  useEffect(() => {
    if (isDue) refetch({ cancelRefetch: false });
  }, [isDue, listUpdatedAt, refetch]);

  return cache;
}
