import { randomUUID } from 'node:crypto';
import { PHOTO_KINDS, getPhotoPath } from '@tenlo/domain/devices';
import { buildImei } from '../demo/demoCompanies.js';
import { createHttpClient, requireSuccess } from './createHttpClient.js';
import { SAMPLE_JPEG } from './sampleJpeg.js';

let lastSerialNumber = 0;

/** An IMEI that this process has not used yet, by default of a Galaxy A15. */
export function generateImei(tac) {
  lastSerialNumber += 1;
  return buildImei(lastSerialNumber, tac);
}

export function readEligibility(employee, imei) {
  return requireSuccess(employee.post('/eligibility', { imei }));
}

export function buildDraft(employee, fields) {
  return {
    draftId: randomUUID(),
    storeId: employee.store.id,
    imei: generateImei(),
    customerRef: 'CR-204518',
    ...fields,
  };
}

/** An `enrolling` device with no photos. */
export function startEnrollment(employee, fields) {
  return requireSuccess(employee.post('/devices', buildDraft(employee, fields)));
}

export function uploadPhoto(employee, device, kind, bytes = SAMPLE_JPEG) {
  return employee.put(getPhotoPath(device.id, kind), bytes, { 'content-type': 'image/jpeg' });
}

/** An `active` device. `photos` optionally maps a kind to JPEG bytes. */
export async function enrollDevice(employee, { photos = {}, ...fields } = {}) {
  let device = await startEnrollment(employee, fields);
  for (const kind of PHOTO_KINDS) {
    device = await requireSuccess(uploadPhoto(employee, device, kind, photos[kind]));
  }
  return device;
}

export function readDevice(employee, device) {
  return requireSuccess(employee.get(`/devices/${device.id}`));
}

export function issueCommand(employee, device, type, text) {
  return requireSuccess(employee.post(`/devices/${device.id}/commands`, { type, text }));
}

export function cancelCommand(employee, command) {
  return employee.post(`/devices/${command.deviceId}/commands/${command.id}/cancel`);
}

/** Newest first. */
export async function readCommands(employee, device) {
  const { commands } = await requireSuccess(employee.get(`/devices/${device.id}/commands`));
  return commands;
}

export async function issueActivationCode(employee, device) {
  const { activationCode } = await requireSuccess(
    employee.post(`/devices/${device.id}/activation-code`),
  );
  return activationCode;
}

/** A phone's agent that has a token and has not checked in. Needs the real server. */
export async function activatePhone(server, { imei, activationCode }) {
  const activation = createHttpClient(server.url).post('/agent/activate', { imei, activationCode });
  const { deviceToken } = await requireSuccess(activation);
  const client = createHttpClient(server.url, { token: deviceToken });
  const checkIn = (body = {}) => client.post('/agent/check-in', body);

  return {
    deviceToken,
    checkIn,
    reportResult: (command, state = 'delivered', error) =>
      checkIn({ commandResults: [{ commandId: command.id, state, error }] }),
  };
}

/** A phone's agent that has checked in once. Needs the real server. */
export async function connectPhone(server, employee, device) {
  const activationCode = await issueActivationCode(employee, device);
  const phone = await activatePhone(server, { imei: device.imei, activationCode });
  await requireSuccess(phone.checkIn());
  return phone;
}
