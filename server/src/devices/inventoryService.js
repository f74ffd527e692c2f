import { assertStoreAccess } from '@tenlo/domain/access';
import { DEVICE_STATUSES } from '@tenlo/domain/devices';
import { buildPage } from '../http/pagination.js';
import { getDeviceSortKey, selectDevices } from './deviceListQueries.js';
import { countStoreDevices } from './inventoryQueries.js';

export async function listStoreDevices({ database, clock }, actor, filter) {
  const { storeId = actor.storeSession.storeId } = filter;
  assertStoreAccess(actor, storeId);

  const now = clock.now();
  const [rows, countRows] = await Promise.all([
    selectDevices(database, actor.companyId, { ...filter, storeId }, now),
    countStoreDevices(database, actor.companyId, storeId, now),
  ]);

  const statusCounts = Object.fromEntries(DEVICE_STATUSES.map((status) => [status, 0]));
  for (const { status, deviceCount } of countRows) statusCounts[status] = deviceCount;

  const { items, nextCursor } = buildPage(rows, filter.limit, getDeviceSortKey);
  return { devices: items, statusCounts, nextCursor };
}
