import { createSlice, original } from '@reduxjs/toolkit';
import { getCommandOutcome } from '@tenlo/domain/commands';
import { MANAGED_STATUSES } from '@tenlo/domain/devices';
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

function mergeDevices(cachedDevices, receivedDevices) {
  const devices = [...cachedDevices, ...receivedDevices.map(summarizeDevice)];
  const devicesById = new Map(devices.map((device) => [device.id, device]));
  return [...devicesById.values()]
    .sort((first, second) => Date.parse(second.enrolledAt) - Date.parse(first.enrolledAt))
    .slice(0, MAX_CACHED_DEVICES);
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
      state.statusCounts = page.statusCounts;
      return state;
    },
    deviceReceived(state, { payload: device }) {
      if (device.storeId !== state.storeId) return;
      state.devices = mergeDevices(original(state.devices), [device]);
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { deviceReceived, inventoryPageReceived, inventorySynchronized } =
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
