import { DEVICE_STATUSES } from '@tenlo/domain/devices';

// Parameter $1 must be the current time. device_counts omits the enrollments, which can expire.
function buildCountSelect(scopePredicate) {
  return `
    SELECT status, sum(device_count) AS device_count FROM device_counts
    WHERE ${scopePredicate} GROUP BY 1
    UNION ALL
    SELECT get_device_status(status, enrollment_expires_at, $1), count(*) FROM devices
    WHERE ${scopePredicate} AND status = 'enrolling' GROUP BY 1`;
}

const COUNT_STORE_DEVICES = {
  name: 'count_store_devices',
  text: buildCountSelect('company_id = $2 AND store_id = $3'),
};

export async function countStoreDevices(executor, companyId, storeId, now) {
  return sumByStatus(await executor.queryRows(COUNT_STORE_DEVICES, [now, companyId, storeId]));
}

export async function countCompanyDevices(executor, companyId, now) {
  return sumByStatus(
    await executor.queryRows(buildCountSelect('company_id = $2'), [now, companyId]),
  );
}

function sumByStatus(rows) {
  const statusCounts = Object.fromEntries(DEVICE_STATUSES.map((status) => [status, 0]));
  for (const { status, deviceCount } of rows) statusCounts[status] += deviceCount;
  return statusCounts;
}
