// Names are joined when an event is read, so those of an erased account are null.
export function selectAuditEvents(executor, companyId, filter) {
  const { userId, action, deviceIds, from, to, cursor = [null, null], limit } = filter;
  return executor.queryRows(
    `SELECT id, sequence_number, at, action, user_id, target_id, device_id, details,
            (SELECT name FROM users WHERE id = e.user_id) AS user_name,
            (SELECT imei FROM devices WHERE id = e.device_id) AS device_imei,
            CASE WHEN device_id IS NULL THEN coalesce(
              (SELECT name FROM users WHERE id = e.target_id),
              (SELECT name FROM stores WHERE id = e.target_id),
              (SELECT email FROM invitations WHERE id = e.target_id),
              (SELECT name FROM roles WHERE id = e.target_id)
            ) END AS target_name
     FROM audit_events e
     WHERE company_id = $1
       AND ($2::uuid IS NULL OR user_id = $2)
       AND ($3::text IS NULL OR action = $3)
       AND ($4::uuid[] IS NULL OR device_id = ANY ($4))
       AND ($5::timestamptz IS NULL OR at >= $5)
       AND ($6::timestamptz IS NULL OR at < $6)
       AND ($7::timestamptz IS NULL OR (at, sequence_number) < ($7, $8::bigint))
     ORDER BY at DESC, sequence_number DESC LIMIT $9`,
    [companyId, userId, action, deviceIds, from, to, ...cursor, limit + 1],
  );
}

/** An IMEI has one device per enrollment. */
export function selectDeviceIds(executor, companyId, { deviceId, imei }) {
  return executor.queryRows(
    `SELECT id FROM devices
     WHERE company_id = $1 AND ($2::uuid IS NULL OR id = $2) AND ($3::text IS NULL OR imei = $3)`,
    [companyId, deviceId, imei],
  );
}
