import { assertStoreAccess } from '@tenlo/domain/access';
import {
  DEVICE_STATUSES,
  assertAbandonable,
  assertCanIssueActivationCode,
  assertSameDraft,
  createIneligibleError,
} from '@tenlo/domain/devices';
import { LIFETIMES_MS, getExpiry } from '@tenlo/domain/durations';
import { assertPermission } from '@tenlo/domain/permissions';
import { matchesSearchQuery } from '@tenlo/domain/search';
import {
  draftSchema,
  eligibilityRequestSchema,
  inventoryQuerySchema,
} from '@tenlo/server/src/devices/deviceSchemas.js';
import { buildPage } from '@tenlo/server/src/http/pagination.js';
import { parseInput, parseQuery } from '@tenlo/server/src/http/validation.js';
import { generateCode } from '@tenlo/server/src/security/secrets.js';
import { authorizeRequest } from './accounts.js';
import {
  addDevice,
  authorizeDeviceRequest,
  checkEligibility,
  readDevices,
  serializeDevice,
} from './devices.js';

export function registerDeviceRoutes(routes, state) {
  routes.post('/eligibility', (request, response) => {
    assertPermission(authorizeRequest(state, request, 'ready'), 'enroll');
    const { imei } = parseInput(eligibilityRequestSchema, request.body);
    response.json(checkEligibility(state, imei));
  });

  routes.post('/devices', (request, response) => {
    const actor = authorizeRequest(state, request, 'ready');
    const draft = parseInput(draftSchema, request.body);
    assertPermission(actor, 'enroll');
    assertStoreAccess(actor, draft.storeId);

    const existingDevice = readDevices(state).find(
      ({ draftId, enrolledBy, status }) =>
        draftId === draft.draftId && enrolledBy === actor.userId && status !== 'rejected',
    );
    if (existingDevice) {
      assertSameDraft(existingDevice, draft);
      response.json(serializeDevice(existingDevice));
      return;
    }

    const { reason } = checkEligibility(state, draft.imei);
    if (reason) throw createIneligibleError(draft.imei, reason);
    response.status(201).json(serializeDevice(addDevice(state, actor, draft)));
  });

  routes.get('/devices', (request, response) => {
    const actor = authorizeRequest(state, request, 'ready');
    const query = parseQuery(inventoryQuerySchema, request.query);
    const {
      storeId = actor.storeSession.storeId,
      status,
      q,
      cursor: [, cursorId] = [],
      limit,
    } = query;
    assertStoreAccess(actor, storeId);

    const storeDevices = readDevices(state).filter((device) => device.storeId === storeId);
    const matches = storeDevices
      .slice(storeDevices.findIndex(({ id }) => id === cursorId) + 1)
      .filter((device) => (!status || device.status === status) && matchesSearchQuery(device, q));
    const { items, nextCursor } = buildPage(matches, limit, ({ enrolledAt, id }) => [
      enrolledAt,
      id,
    ]);
    response.json({
      devices: items.map(serializeDevice),
      statusCounts: countByStatus(storeDevices),
      nextCursor,
    });
  });

  routes.get('/devices/:id', (request, response) => {
    response.json(serializeDevice(authorizeDeviceRequest(state, request).device));
  });

  routes.delete('/devices/:id', (request, response) => {
    const { actor, device } = authorizeDeviceRequest(state, request);
    assertPermission(actor, 'enroll');
    assertAbandonable(device);
    Object.assign(device, { status: 'rejected', photos: [] });
    response.status(204).end();
  });

  routes.post('/devices/:id/activation-code', (request, response) => {
    const { actor, device } = authorizeDeviceRequest(state, request);
    assertCanIssueActivationCode(actor, device);
    device.connectedAt = null;
    const expiresAt = getExpiry(state.clock.now(), LIFETIMES_MS.activationCode);
    response.status(201).json({ activationCode: generateCode(), expiresAt });
  });
}

function countByStatus(devices) {
  const countDevices = (status) => devices.filter((device) => device.status === status).length;
  return Object.fromEntries(DEVICE_STATUSES.map((status) => [status, countDevices(status)]));
}
