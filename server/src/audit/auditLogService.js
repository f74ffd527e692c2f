import { readInBatches } from '../csv/readInBatches.js';
import { buildPage } from '../http/pagination.js';
import { selectAuditEvents, selectDeviceIds } from './auditLogQueries.js';
import { recordCompanyEvent } from './auditService.js';

export async function listAuditEvents({ database }, { companyId }, query) {
  const filter = await resolveDeviceFilter(database, companyId, query);
  const rows = await selectAuditEvents(database, companyId, filter);
  const { items, nextCursor } = buildPage(rows, filter.limit, getSortKey);
  return { auditEvents: items, nextCursor };
}

/** Audits the export and returns its events in batches. */
export async function exportAuditEvents({ database, clock }, actor, query) {
  const filter = await resolveDeviceFilter(database, actor.companyId, query);
  await recordCompanyEvent(database, actor, { action: 'export.audit_events', at: clock.now() });
  return readInBatches(
    (page) => selectAuditEvents(database, actor.companyId, { ...filter, ...page }),
    getSortKey,
  );
}

async function resolveDeviceFilter(executor, companyId, { deviceId, imei, ...filter }) {
  if (!deviceId && !imei) return filter;
  const devices = await selectDeviceIds(executor, companyId, { deviceId, imei });
  return { ...filter, deviceIds: devices.map(({ id }) => id) };
}

function getSortKey({ at, sequenceNumber }) {
  return [at, sequenceNumber];
}
