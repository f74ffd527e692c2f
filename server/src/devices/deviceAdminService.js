import {
  createTransitionError,
  hasCompletedEnrollment,
  isControllable,
} from '@tenlo/domain/devices';
import { assertPermission } from '@tenlo/domain/permissions';
import { notifyAgent } from '../agent/agentQueries.js';
import { recordCompanyEvent, recordDeviceEvent } from '../audit/auditService.js';
import { markReleased } from '../commands/commandResultService.js';
import { readInBatches } from '../csv/readInBatches.js';
import { buildPage } from '../http/pagination.js';
import { loadStores } from '../stores/storeAdminService.js';
import { updateCustomerRef, updateDeviceStore } from './deviceAdminQueries.js';
import { getDeviceSortKey, selectDeviceSummaries, selectDevices } from './deviceListQueries.js';
import { changeDevice, loadDevice } from './deviceService.js';

export async function listCompanyDevices({ database, clock }, actor, filter) {
  const rows = await selectDevices(database, actor.companyId, filter, clock.now());
  const { items, nextCursor } = buildPage(rows, filter.limit, getDeviceSortKey);
  return { devices: items, nextCursor };
}

/** Audits the export and returns its devices in batches. */
export async function exportDevices({ database, clock }, actor, filter) {
  const now = clock.now();
  await recordCompanyEvent(database, actor, { action: 'export.devices', at: now });
  return readInBatches(
    (page) => selectDeviceSummaries(database, actor.companyId, { ...filter, ...page }, now),
    getDeviceSortKey,
  );
}

export function correctDevice(context, actor, deviceId, { customerRef, storeId }) {
  return changeDevice(context, actor, deviceId, async (transaction, device, now) => {
    // The app repeats an unfinished enrollment with its original fields, which must still match.
    if (!hasCompletedEnrollment(device.status)) {
      throw createTransitionError(device, 'correct a device');
    }
    const recordChange = (action, from, to) =>
      recordDeviceEvent(transaction, actor, { action, deviceId, details: { from, to }, at: now });

    if (customerRef && customerRef !== device.customerRef) {
      await updateCustomerRef(transaction, device, customerRef);
      await recordChange('device.customer_ref_changed', device.customerRef, customerRef);
    }
    if (storeId && storeId !== device.storeId) {
      const [store] = await loadStores(transaction, actor.companyId, [storeId]);
      await updateDeviceStore(transaction, device, storeId);
      await recordChange('device.moved', device.storeName, store.name);
    }
    return loadDevice(transaction, actor, deviceId, now);
  });
}

/** For a phone that cannot confirm a release. One that does check in later reads `released`. */
export function releaseWithoutDelivery(context, actor, deviceId, reason) {
  return changeDevice(context, actor, deviceId, async (transaction, device, now) => {
    assertPermission(actor, 'release');
    if (!isControllable(device.status)) throw createTransitionError(device, 'release a device');

    await markReleased(transaction, actor, device, now);
    await recordDeviceEvent(transaction, actor, {
      action: 'device.released_without_delivery',
      deviceId,
      details: { reason },
      at: now,
    });
    await notifyAgent(transaction, deviceId);
    return loadDevice(transaction, actor, deviceId, now);
  });
}
