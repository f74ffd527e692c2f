import { PHOTO_KINDS, getPhotoPath } from '@tenlo/domain/devices';

/**
 * Selects whole devices from `source`, a table or subquery with the columns of `devices`, under
 * the alias `d`. Parameter $1 must be the current time. Rows go through `buildDevice`.
 */
export function buildDeviceSelect(source) {
  return `
    SELECT d.id, d.company_id, d.store_id, d.imei, d.brand, d.model, d.customer_ref,
           get_device_status(d.status, d.enrollment_expires_at, $1) AS status,
           d.enrolled_by, d.enrolled_at, d.released_at, agent.connected_at, agent.last_check_in_at,
           (SELECT name FROM stores WHERE id = d.store_id) AS store_name,
           (SELECT name FROM users WHERE id = d.enrolled_by) AS enrolled_by_name,
           (SELECT json_object_agg(kind, bytes) FROM device_photos WHERE device_id = d.id) AS photo_sizes,
           (SELECT json_build_object('id', id, 'type', type, 'error', error,
                                     'state', get_command_state(state, expires_at, $1))
            FROM commands WHERE device_id = d.id AND type <> 'message'
            ORDER BY sequence_number DESC LIMIT 1) AS last_status_command
    FROM ${source} d
    LEFT JOIN device_agents agent ON agent.device_id = d.id`;
}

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
  text: `${buildDeviceSelect('devices')} WHERE d.company_id = $2 AND d.id = $3`,
};

export async function findDevice(executor, companyId, deviceId, now) {
  const row = await executor.queryRow(FIND_DEVICE, [now, companyId, deviceId]);
  return row && buildDevice(row);
}

export function lockDeviceRow(transaction, companyId, deviceId) {
  return transaction.execute(
    'SELECT FROM devices WHERE company_id = $1 AND id = $2 FOR NO KEY UPDATE',
    [companyId, deviceId],
  );
}

export function updateDeviceStatus(executor, device, status, now) {
  return executor.execute(
    `UPDATE devices SET status = $3, released_at = CASE WHEN $3 = 'released' THEN $4::timestamptz END
     WHERE company_id = $1 AND id = $2`,
    [device.companyId, device.id, status, now],
  );
}
