import { randomUUID } from 'node:crypto';
import { assertStoreAccess } from '@tenlo/domain/access';
import { getCommandState, getStatusAfterDelivery, isStatusCommand } from '@tenlo/domain/commands';
import { MANAGED_STATUSES, decideEligibility } from '@tenlo/domain/devices';
import { LIFETIMES_MS, getExpiry, hasExpired } from '@tenlo/domain/durations';
import { createNotFoundError } from '@tenlo/domain/errors';
import { getTac } from '@tenlo/domain/imei';
import { deviceSchema } from '@tenlo/server/src/devices/deviceSchemas.js';
import { idParamsSchema } from '@tenlo/server/src/http/schemas.js';
import { parseInput } from '@tenlo/server/src/http/validation.js';
import { BLOCKLISTED_IMEI, DEMO_MODELS } from '../demo/demoCompanies.js';
import { authorizeRequest } from './accounts.js';

/** `fields` needs `storeId`, `imei` and `customerRef`. */
export function addDevice(state, user, fields) {
  const device = {
    id: randomUUID(),
    companyId: state.company.id,
    storeName: state.stores.find(({ id }) => id === fields.storeId).name,
    ...findModel(fields.imei),
    status: 'enrolling',
    photos: [],
    commands: [],
    enrolledBy: user.userId,
    enrolledByName: user.name,
    enrolledAt: state.clock.now(),
    releasedAt: null,
    connectedAt: null,
    lastCheckInAt: null,
    ...fields,
  };
  state.devices.unshift(device);
  return device;
}

/** Returns every device, with the expiries and deliveries that are due by now applied. */
export function readDevices(state) {
  for (const device of state.devices) applyElapsedTime(state, device);
  return state.devices;
}

export function authorizeDeviceRequest(state, request) {
  const actor = authorizeRequest(state, request, 'ready');
  const { id: deviceId } = parseInput(idParamsSchema, request.params);
  const device = readDevices(state).find(({ id }) => id === deviceId);
  if (!device) throw createNotFoundError();
  assertStoreAccess(actor, device.storeId);
  return { actor, device };
}

export function checkEligibility(state, imei) {
  const isEnrolled = readDevices(state).some(
    (device) => device.imei === imei && MANAGED_STATUSES.includes(device.status),
  );
  return decideEligibility({
    isEnrolled,
    isBlocklisted: imei === BLOCKLISTED_IMEI,
    ...findModel(imei),
  });
}

export function serializeDevice(device) {
  const lastStatusCommand = device.commands.find(({ type }) => isStatusCommand(type)) ?? null;
  return deviceSchema.parse({ ...device, lastStatusCommand });
}

export function failCommand(command, error, now) {
  Object.assign(command, { state: 'failed', error, completedAt: now });
}

function findModel(imei) {
  return DEMO_MODELS.find(({ tac }) => tac === getTac(imei));
}

function applyElapsedTime({ clock, deliveryDelayMs }, device) {
  const now = clock.now();
  const enrollmentExpiresAt = getExpiry(device.enrolledAt, LIFETIMES_MS.enrollment);
  if (device.status === 'enrolling' && hasExpired(enrollmentExpiresAt, now)) {
    device.status = 'rejected';
  }

  const pendingCommands = device.commands.filter(({ state }) => state === 'pending');
  for (const command of pendingCommands.toReversed()) {
    if (device.status === 'released') failCommand(command, 'device_released', now);
    else if (now - command.issuedAt >= deliveryDelayMs) deliverCommand(device, command, now);
    else command.state = getCommandState(command, now);
  }
}

function deliverCommand(device, command, now) {
  Object.assign(command, { state: 'delivered', completedAt: now });
  device.status = getStatusAfterDelivery(device.status, command.type);
  device.connectedAt ??= now;
  device.lastCheckInAt = now;
  if (command.type === 'release') device.releasedAt = now;
}
