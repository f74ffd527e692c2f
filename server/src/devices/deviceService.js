import { assertStoreAccess } from '@tenlo/domain/access';
import { createNotFoundError } from '@tenlo/domain/errors';
import { findDevice, lockDeviceRow } from './deviceQueries.js';

export function getDevice({ database, clock }, actor, deviceId) {
  return loadDevice(database, actor, deviceId, clock.now());
}

/**
 * Reads a device that `actor` may reach: any of the company's from the back office, and those of
 * the validated store from the app.
 */
export async function loadDevice(executor, actor, deviceId, now) {
  const device = await findDevice(executor, actor.companyId, deviceId, now);
  if (!device) throw createNotFoundError();
  if (!actor.isBackOffice) assertStoreAccess(actor, device.storeId);
  return device;
}

/**
 * Calls `change(transaction, device, now)` with the device's row locked. Every change to a device,
 * its photos, its agent or its commands takes this lock first, which puts them in one order.
 */
export function changeDevice({ database, clock }, actor, deviceId, change) {
  return database.runTransaction(async (transaction) => {
    await lockDeviceRow(transaction, actor.companyId, deviceId);
    const now = clock.now();
    return change(transaction, await loadDevice(transaction, actor, deviceId, now), now);
  });
}
