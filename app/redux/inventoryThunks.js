import { LIMITS } from '@tenlo/domain/limits';
import { isConnectionError } from '../utils/isConnectionError';
import {
  MAX_CACHED_DEVICES,
  inventoryPageReceived,
  inventorySynchronized,
  selectInventoryCache,
  selectManagedDeviceByImei,
} from './slices/inventoryCache';
import { selectSession } from './slices/session';

/** Drops a `page` that arrives after the user has moved from `storeId` to another store. */
function cachePage(createAction, storeId, page) {
  return (dispatch, getState) => {
    const { user, store } = selectSession(getState());
    if (store?.id !== storeId) return;
    dispatch(createAction({ ...page, userId: user.id, storeId, receivedAt: Date.now() }));
  };
}

/** Resolves with one page of `GET /devices`, and adds its devices to the cache. */
export function loadInventoryPage(params, signal) {
  return async (dispatch, getState, { deviceService }) => {
    const page = await deviceService.listDevices(params, signal);
    const isWholeStore = !(params.status || params.q || params.cursor || page.nextCursor);
    dispatch(
      cachePage(isWholeStore ? inventorySynchronized : inventoryPageReceived, params.storeId, page),
    );
    return page;
  };
}

/** Fills the cache, so that an offline search also finds devices that were never on screen. */
export function synchronizeInventory(storeId, signal) {
  return async (dispatch, getState, { deviceService }) => {
    const devices = [];
    let page;
    do {
      const params = { storeId, limit: LIMITS.maxPageSize, cursor: page?.nextCursor };
      page = await deviceService.listDevices(params, signal);
      devices.push(...page.devices);
    } while (page.nextCursor && devices.length < MAX_CACHED_DEVICES);

    dispatch(cachePage(inventorySynchronized, storeId, { ...page, devices }));
    return devices.length;
  };
}

/** Resolves with the store's latest enrollment of `imei`, or null. */
export function findDeviceByImei(imei) {
  return async (dispatch, getState) => {
    const managedDevice = selectManagedDeviceByImei(getState(), imei);
    if (managedDevice) return managedDevice;

    // A released or rejected device may have been enrolled again, which only the server knows.
    const { store } = selectSession(getState());
    try {
      const { devices } = await dispatch(loadInventoryPage({ storeId: store.id, q: imei }));
      return devices.find((device) => device.imei === imei) ?? null;
    } catch (error) {
      const cachedDevice = selectInventoryCache(getState())?.devices.find(
        (device) => device.imei === imei,
      );
      if (cachedDevice && isConnectionError(error)) return cachedDevice;
      throw error;
    }
  };
}
