import { assertStoreAccess } from '@tenlo/domain/access';
import { buildPage } from '../http/pagination.js';
import { countStoreDevices } from './deviceCountQueries.js';
import { getDeviceSortKey, selectDevices } from './deviceListQueries.js';

export async function listStoreDevices({ database, clock }, actor, filter) {
  const { storeId = actor.storeSession.storeId } = filter;
  assertStoreAccess(actor, storeId);

  const now = clock.now();
  const [rows, statusCounts] = await Promise.all([
    selectDevices(database, actor.companyId, { ...filter, storeId }, now),
    countStoreDevices(database, actor.companyId, storeId, now),
  ]);
  const { items, nextCursor } = buildPage(rows, filter.limit, getDeviceSortKey);
  return { devices: items, statusCounts, nextCursor };
}
