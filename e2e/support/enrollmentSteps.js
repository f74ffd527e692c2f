import { signInAs } from '@tenlo/dev/testing/accountFactories.js';
import { requireSuccess } from '@tenlo/dev/testing/createHttpClient.js';
import { PHOTO_KINDS } from '@tenlo/domain/devices';
import { getHeading, openTab, pressButton } from './accountSteps.js';
import { LONG_STORE_NAME } from './demoInventory.js';
import { selectStatusChip } from './inventorySteps.js';

const CAMERA_TITLES = {
  front: 'Front of the phone',
  back: 'Back of the phone',
  imei: 'IMEI label or screen',
  box: 'The phone’s box',
};

export const getImeiField = (page) => page.getByRole('textbox', { name: 'IMEI', exact: true });

export const getCustomerRefField = (page) =>
  page.getByRole('textbox', { name: 'Customer reference' });

/** The main button of a step is disabled at first, as a guard against double taps. */
export function waitUntilEnabled(page, buttonName) {
  return page.getByRole('button', { name: buttonName, disabled: false }).waitFor();
}

export async function enterImei(page, imei) {
  await getImeiField(page).fill(imei);
  await pressButton(page, 'Check eligibility');
}

/** Presses the shutter once for each of `kinds`, in the open camera. */
export async function takePhotos(page, kinds = PHOTO_KINDS) {
  for (const kind of kinds) {
    await getHeading(page, CAMERA_TITLES[kind]).waitFor();
    await pressButton(page, /^Take photo$/);
  }
}

/** Goes from the eligibility result to a filled review. */
export async function completeSteps(page, customerRef = 'CR-204518') {
  await pressButton(page, 'Take photos');
  await takePhotos(page);
  await pressButton(page, 'Continue');
  await getCustomerRefField(page).fill(customerRef);
}

export async function submitEnrollment(page, imei, customerRef) {
  await openTab(page, 'Enroll');
  await enterImei(page, imei);
  await completeSteps(page, customerRef);
  await pressButton(page, 'Submit');
}

/** Submits an enrollment that cannot be sent now, and returns to the scanner. */
export async function saveDraft(page, imei, customerRef) {
  await submitEnrollment(page, imei, customerRef);
  await getHeading(page, 'Saved on your phone').waitFor();
  await pressButton(page, 'Enroll another');
}

export const waitForEnrolledDevice = (page) => getHeading(page, /^Device$/).waitFor();

/** Goes from the detail of a device that was just enrolled to Inventory's Active filter. */
export async function showActiveDevices(page) {
  await waitForEnrolledDevice(page);
  await pressButton(page, /^Back$/);
  await openTab(page, 'Inventory');
  await selectStatusChip(page, 'Active');
}

export async function listDevices(employee) {
  return (await requireSuccess(employee.get('/devices'))).devices;
}

/** A new associate whose store has a 60-character name. */
export async function signInAtLongNamedStore(server) {
  const employee = await signInAs(server, 'associate');
  const values = [employee.store.id, LONG_STORE_NAME];
  await server.context.database.execute('UPDATE stores SET name = $2 WHERE id = $1', values);
  return employee;
}
