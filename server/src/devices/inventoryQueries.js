export function countStoreDevices(executor, companyId, storeId, now) {
  return executor.queryRows(
    `SELECT get_device_status(status, enrollment_expires_at, $3) AS status, count(*) AS device_count
     FROM devices WHERE company_id = $1 AND store_id = $2 GROUP BY 1`,
    [companyId, storeId, now],
  );
}
