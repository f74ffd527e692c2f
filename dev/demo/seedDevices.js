import { LIFETIMES_MS, getExpiry } from '@tenlo/domain/durations';
import { buildSearchText } from '@tenlo/domain/search';
import { hashToken } from '@tenlo/server/src/security/secrets.js';
import { buildDeviceEvents } from './buildDeviceEvents.js';
import { insertRows } from './insertRows.js';

const STATUSES_WITH_AGENT_ROW = ['active', 'locked', 'released'];

/** `company` has `id`, `storeIds` in the order of DEMO_COMPANIES, and `userIdsByEmail`. */
export async function seedDevices(transaction, company, devices, photos) {
  const rowsByTable = {
    devices: devices.map((device) => buildDeviceRow(company, device)),
    device_photos: devices.flatMap(({ id, photoKinds }) =>
      photoKinds.map((kind) => ({ device_id: id, kind, bytes: photos[kind].full.length })),
    ),
    device_agents: devices
      .filter(({ status }) => STATUSES_WITH_AGENT_ROW.includes(status))
      .map(buildAgentRow),
    commands: devices.flatMap((device) =>
      device.commands.map((command) => buildCommandRow(company, device, command)),
    ),
    audit_events: devices.flatMap(buildDeviceEvents).map((event) => buildEventRow(company, event)),
  };
  for (const [tableName, rows] of Object.entries(rowsByTable)) {
    await insertRows(transaction, tableName, rows);
  }
}

function buildDeviceRow(company, device) {
  return {
    id: device.id,
    company_id: company.id,
    store_id: company.storeIds[device.storeIndex],
    draft_id: device.draftId,
    imei: device.imei,
    brand: device.brand,
    model: device.model,
    customer_ref: device.customerRef,
    search_text: buildSearchText(device),
    status: device.status,
    enrolled_by: company.userIdsByEmail[device.employee.email],
    enrolled_at: device.enrolledAt,
    enrollment_expires_at: getExpiry(device.enrolledAt, LIFETIMES_MS.enrollment),
    released_at: device.releasedAt,
  };
}

function buildAgentRow({ id, agent }) {
  return {
    device_id: id,
    token_hash: agent && `\\x${hashToken(agent.deviceToken).toString('hex')}`,
    connected_at: agent?.connectedAt,
    last_check_in_at: agent?.lastCheckInAt,
  };
}

function buildCommandRow(company, device, command) {
  return {
    id: command.id,
    company_id: company.id,
    device_id: device.id,
    type: command.type,
    text: command.text,
    state: command.state,
    error: command.error,
    issued_by: company.userIdsByEmail[command.employee.email],
    issued_at: command.issuedAt,
    expires_at: command.expiresAt,
    completed_at: command.completedAt,
  };
}

function buildEventRow(company, { employee, action, targetId, deviceId, details, at }) {
  return {
    company_id: company.id,
    user_id: employee && company.userIdsByEmail[employee.email],
    action,
    target_id: targetId,
    device_id: deviceId,
    details,
    at,
  };
}
