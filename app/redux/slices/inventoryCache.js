import { createSlice, original } from '@reduxjs/toolkit';
import { replaceEqualDeep } from '@tanstack/react-query';
import { getCommandOutcome } from '@tenlo/domain/commands';
import { DEVICE_STATUSES, MANAGED_STATUSES } from '@tenlo/domain/devices';
import { selectSession, signedOut } from './session';

/** Keeps the stored value under 1 MB. Android cannot read back a value of about 2 MB. */
export const MAX_CACHED_DEVICES = 600;

export const inventoryCachePersistence = { version: 1 };

const initialState = {
  userId: null,
  storeId: null,
  /** The store's most recently enrolled devices, newest first. */
  devices: [],
  /** Counts the whole store, including the devices that are not cached. */
  statusCounts: null,
  /** Epoch milliseconds. Every device was read from the server at this time or later. */
  updatedAt: 0,
  /** False until `devices` has been filled to the end of the store or to MAX_CACHED_DEVICES. */
  isSynchronized: false,
};

// The outcome replaces `state` and `error`, whose text comes from the phone's agent.
function summarizeCommand(command) {
  return { id: command.id, type: command.type, state: getCommandOutcome(command) };
}

function summarizeDevice(device) {
  return {
    id: device.id,
    imei: device.imei,
    brand: device.brand,
    model: device.model,
    customerRef: device.customerRef,
    status: device.status,
    enrolledAt: device.enrolledAt,
    connectedAt: device.connectedAt,
    lastCheckInAt: device.lastCheckInAt,
    lastStatusCommand: device.lastStatusCommand && summarizeCommand(device.lastStatusCommand),
  };
}

// ISO 8601 timestamps in UTC sort as strings.
function compareNewestFirst(first, second) {
  if (first.enrolledAt === second.enrolledAt) return 0;
  return first.enrolledAt > second.enrolledAt ? -1 : 1;
}

/** Returns `cachedDevices` itself if nothing changed, so that a poll causes no write to storage. */
function mergeDevices(cachedDevices, receivedDevices) {
  const devices = [...cachedDevices, ...receivedDevices.map(summarizeDevice)];
  const devicesById = new Map(devices.map((device) => [device.id, device]));
  const sortedDevices = [...devicesById.values()].sort(compareNewestFirst);
  return replaceEqualDeep(cachedDevices, sortedDevices.slice(0, MAX_CACHED_DEVICES));
}

/** The number of devices in the store, cached or not. */
export function getTotalCount({ statusCounts }) {
  return Object.values(statusCounts).reduce((total, count) => total + count, 0);
}

/** For a response without counts. Only a cache that holds the whole store can count it again. */
function replaceDevices(state, devices) {
  if (devices === original(state.devices)) return;
  if (state.devices.length === getTotalCount(state)) {
    for (const status of DEVICE_STATUSES) {
      state.statusCounts[status] = devices.filter((device) => device.status === status).length;
    }
  }
  state.devices = devices;
}

function createCache({ userId, storeId, devices, statusCounts, receivedAt }) {
  const summaries = mergeDevices([], devices);
  return {
    ...initialState,
    userId,
    storeId,
    devices: summaries,
    statusCounts,
    updatedAt: receivedAt,
  };
}

function isOwnedBy(cache, { userId, storeId }) {
  return cache.userId === userId && cache.storeId === storeId;
}

export const inventoryCacheSlice = createSlice({
  name: 'inventoryCache',
  initialState,
  reducers: {
    inventorySynchronized: (state, { payload }) => ({
      ...createCache(payload),
      isSynchronized: true,
    }),
    inventoryPageReceived(state, { payload: page }) {
      if (!isOwnedBy(state, page)) return createCache(page);
      state.devices = mergeDevices(original(state.devices), page.devices);
      Object.assign(state.statusCounts, page.statusCounts);
      return state;
    },
    deviceReceived(state, { payload: device }) {
      if (device.storeId !== state.storeId) return;
      replaceDevices(state, mergeDevices(original(state.devices), [device]));
    },
    deviceRemoved(state, { payload: deviceId }) {
      if (!state.storeId) return;
      const otherDevices = original(state.devices).filter(({ id }) => id !== deviceId);
      replaceDevices(state, otherDevices);
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { deviceReceived, deviceRemoved, inventoryPageReceived, inventorySynchronized } =
  inventoryCacheSlice.actions;

/** Null unless the cache belongs to the signed-in user and the current store. */
export function selectInventoryCache(state) {
  const { user, store } = selectSession(state);
  const owner = { userId: user?.id, storeId: store?.id };
  return isOwnedBy(state.inventoryCache, owner) ? state.inventoryCache : null;
}

export function selectCachedDevice(state, deviceId) {
  return selectInventoryCache(state)?.devices.find(({ id }) => id === deviceId);
}

/** The cached device that holds `imei`, which therefore cannot be enrolled again. */
export function selectManagedDeviceByImei(state, imei) {
  return selectInventoryCache(state)?.devices.find(
    (device) => device.imei === imei && MANAGED_STATUSES.includes(device.status),
  );
}
