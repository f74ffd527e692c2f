import { PHOTO_KINDS, getPhotoPath } from '@tenlo/domain/devices';

/** Selects from `devices` under the alias `d`. Parameter $1 must be the current time. */
function buildDeviceSelect(...columnLists) {
  return `
    SELECT ${columnLists.join()}
    FROM devices d LEFT JOIN device_agents agent ON agent.device_id = d.id`;
}

const SUMMARY_COLUMNS = `
  d.id, d.imei, d.brand, d.model, d.customer_ref, d.enrolled_at, d.released_at, agent.last_check_in_at,
  get_device_status(d.status, d.enrollment_expires_at, $1) AS status,
  (SELECT name FROM stores WHERE id = d.store_id) AS store_name,
  (SELECT name FROM users WHERE id = d.enrolled_by) AS enrolled_by_name`;

const DETAIL_COLUMNS = `
  d.company_id, d.store_id, d.enrolled_by, agent.connected_at,
  (SELECT json_object_agg(kind, bytes) FROM device_photos WHERE device_id = d.id) AS photo_sizes,
  (SELECT json_build_object('id', id, 'type', type, 'error', error,
                            'state', get_command_state(state, expires_at, $1))
   FROM commands WHERE device_id = d.id AND type <> 'message'
   ORDER BY sequence_number DESC LIMIT 1) AS last_status_command`;

export const SELECT_DEVICE_SUMMARIES = buildDeviceSelect(SUMMARY_COLUMNS);

/** Its rows go through `buildDevice`. */
export const SELECT_DEVICES = buildDeviceSelect(SUMMARY_COLUMNS, DETAIL_COLUMNS);

export function buildDevice({ photoSizes, ...device }) {
  const photos = PHOTO_KINDS.filter((kind) => photoSizes?.[kind]).map((kind) => ({
    kind,
    path: getPhotoPath(device.id, kind),
    bytes: photoSizes[kind],
  }));
  return { ...device, photos };
}

const FIND_DEVICE = {
  name: 'find_device',
  text: `${SELECT_DEVICES} WHERE d.company_id = $2 AND d.id = $3`,
};

export async function findDevice(executor, companyId, deviceId, now) {
  const row = await executor.queryRow(FIND_DEVICE, [now, companyId, deviceId]);
  return row && buildDevice(row);
}

const LOCK_DEVICE = {
  name: 'lock_device',
  text: 'SELECT FROM devices WHERE company_id = $1 AND id = $2 FOR NO KEY UPDATE',
};

export function lockDeviceRow(transaction, companyId, deviceId) {
  return transaction.execute(LOCK_DEVICE, [companyId, deviceId]);
}

export function updateDeviceStatus(executor, device, status, now) {
  return executor.execute(
    `UPDATE devices SET status = $3, released_at = CASE WHEN $3 = 'released' THEN $4::timestamptz END
     WHERE company_id = $1 AND id = $2`,
    [device.companyId, device.id, status, now],
  );
}
