import { DEVICE_IDS_BY_CONDITION } from '../devices/deviceConditions.js';

const CHART_DAY_COUNT = 30;

export function findCompanyMetrics(executor, companyId, timeZone, now) {
  return executor.queryRow(
    `SELECT json_build_object(
              'hasStore', EXISTS (SELECT FROM stores WHERE company_id = $2),
              'hasModels', EXISTS (SELECT FROM supported_tacs WHERE company_id = $2),
              'hasInvitation', EXISTS (SELECT FROM invitations WHERE company_id = $2)
            ) AS setup,
            (SELECT count(*) FROM device_counts
             WHERE company_id = $2 AND status = 'active' AND device_count > 0) AS store_count,
            (SELECT count(*) FROM devices
             WHERE company_id = $2
               AND released_at >= date_trunc('month', $1::timestamptz, $3)) AS released_this_month_count,
            (SELECT count(*) FROM deletion_requests
             WHERE company_id = $2 AND state = 'open') AS open_deletion_request_count,
            count(*) AS pending_command_count,
            count(*) FILTER (WHERE issued_at <= $1 - interval '24 hours') AS delayed_command_count
     FROM commands WHERE company_id = $2 AND state = 'pending' AND expires_at > $1`,
    [now, companyId, timeZone],
  );
}

export function countDevicesInCondition(executor, companyId, condition, now) {
  return executor.queryValue(
    // Not every condition reads $1, and PostgreSQL refuses a parameter that has no type.
    `SELECT count(*), $1::timestamptz FROM (${DEVICE_IDS_BY_CONDITION[condition]}) matches`,
    [now, companyId],
  );
}

/** Completed enrollments per calendar day of `timeZone`, today last. */
export function countDailyEnrollments(executor, companyId, timeZone, now) {
  return executor.queryRows(
    `SELECT to_char(day, 'YYYY-MM-DD') AS date,
            (SELECT count(*) FROM devices
             WHERE company_id = $2 AND status IN ('active', 'locked', 'released')
               AND enrolled_at >= day AT TIME ZONE $3
               AND enrolled_at < (day + interval '1 day') AT TIME ZONE $3) AS count
     FROM generate_series(0, $4 - 1) AS days_ago,
          date_trunc('day', $1::timestamptz AT TIME ZONE $3 - days_ago * interval '1 day') AS day
     ORDER BY day`,
    [now, companyId, timeZone, CHART_DAY_COUNT],
  );
}
