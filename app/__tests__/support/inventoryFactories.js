import { addDevice } from '@tenlo/dev/memory/devices.js';
import { generateImei } from '@tenlo/dev/testing/deviceFactories.js';
import { PHOTO_KINDS } from '@tenlo/domain/devices';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { pressButton } from './interactions';
import { createSignedInPhone, renderApp } from './renderApp';

export const CACHE_KEY = 'tenlo:inventoryCache';
export const LIST_ROUTE = 'GET /devices';
export const DEVICE_ROUTE = /^GET \/devices\/[\w-]+$/;
export const HISTORY_ROUTE = /^GET .*\/commands$/;
export const ACTIVATION_CODE_ROUTE = /activation-code$/;
export const ISSUE_ROUTE = /^POST .*\/commands$/;

/** Adds the store's newest device to the API. By default it is active and connected. */
export function createDevice({ api, employee }, fields) {
  const imei = fields?.imei ?? generateImei();
  const author = { userId: employee.user.id, name: 'Mateo Ruiz' };
  return addDevice(api.state, author, {
    storeId: employee.store.id,
    imei,
    customerRef: `CR-${imei.slice(8, 14)}`,
    status: 'active',
    connectedAt: new Date(),
    photos: PHOTO_KINDS.map((kind) => ({ kind, path: kind, bytes: 1 })),
    ...fields,
  });
}

/** Newest first, as Inventory lists them. */
export function createDevices(phone, count, fields) {
  return Array.from({ length: count }, () => createDevice(phone, fields)).reverse();
}

/** Renders Inventory with one device for each item of `deviceFields`. */
export async function openInventory(deviceFields, phoneOptions) {
  const phone = await createSignedInPhone(phoneOptions);
  const devices = deviceFields.map((fields) => createDevice(phone, fields));
  await renderApp(phone);
  await findDeviceRow(devices.at(-1));
  return { ...phone, devices };
}

/** Renders Device detail, loaded, for a device with `fields`. */
export async function openDeviceDetail({ role, ...fields } = {}) {
  const { devices, ...phone } = await openInventory([fields], { role });
  await openDevice(devices[0]);
  return { ...phone, device: devices[0] };
}

export async function openDevice(device) {
  await pressDeviceRow(device);
  await screen.findByRole('heading', { name: 'History' });
  await waitFor(() => expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen());
}

export const findDeviceRow = ({ customerRef }) => screen.findByText(customerRef);
export const queryDeviceRow = ({ customerRef }) => screen.queryByText(customerRef);
export const pressDeviceRow = ({ customerRef }) => pressButton(customerRef);

export function expectNoDeviceRow(device) {
  return waitFor(() => expect(queryDeviceRow(device)).not.toBeOnTheScreen());
}

export async function expectStatus(label) {
  const summary = await screen.findByTestId('device-summary');
  expect(await within(summary).findByText(label)).toBeOnTheScreen();
}

/** From now on the API delivers every pending command when it is next read. */
export function deliverCommands({ api }) {
  api.state.deliveryDelayMs = 0;
}

/** Resolves once the stored cache has been filled. */
export function waitForStoredCache({ services }) {
  return waitFor(() =>
    expect(JSON.parse(services.keyValueStorage.items.get(CACHE_KEY)).isSynchronized).toBe('true'),
  );
}

/** Pulls down the topmost screen. */
export function pullToRefresh() {
  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
}

export async function scanToFind({ services }, imei) {
  await pressButton('Scan to find');
  await services.camera.scanBarcode(imei);
}

/** Resolves once the lock is pending and its sheet has closed. */
export async function issueLock() {
  await confirmLock();
  await waitForSheetToClose();
}

export async function confirmLock() {
  await pressButton('Lock');
  await pressButton('Lock phone');
}

export function waitForSheetToClose() {
  return waitFor(() => expect(screen.queryAllByLabelText('Close').length).toBe(0));
}
