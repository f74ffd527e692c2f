import { IMEI_LENGTH } from '@tenlo/domain/imei';
import { parseSearchQuery } from '@tenlo/domain/search';
import { buildContainsPattern } from '../database/likePatterns.js';
import { DEVICE_IDS_BY_CONDITION } from './deviceConditions.js';
import { SELECT_DEVICES, SELECT_DEVICE_SUMMARIES, buildDevice } from './deviceQueries.js';

/** A page of devices, newest first. Without `filter.storeId` it covers every store. */
export async function selectDevices(executor, companyId, filter, now) {
  const rows = await queryPage(executor, SELECT_DEVICES, { ...filter, companyId }, now);
  return rows.map(buildDevice);
}

/** The same page without `photos` and `lastStatusCommand`. */
export function selectDeviceSummaries(executor, companyId, filter, now) {
  return queryPage(executor, SELECT_DEVICE_SUMMARIES, { ...filter, companyId }, now);
}

export function getDeviceSortKey({ enrolledAt, id }) {
  return [enrolledAt, id];
}

// Not prepared: planning with the parameter values removes the filters that are null.
function queryPage(executor, deviceSelect, filter, now) {
  const { companyId, storeId, status, q, cursor = [null, null], limit } = filter;
  return executor.queryRows(
    `${deviceSelect} WHERE d.id = ANY (ARRAY(${buildIdSelect(filter)}))
     ORDER BY d.enrolled_at DESC, d.id DESC`,
    [now, companyId, storeId, status, ...buildSearchPatterns(q), ...cursor, limit + 1],
  );
}

/** Reads only the columns that the indexes devices_by_store and devices_by_company hold. */
function buildIdSelect({ condition }) {
  return `
    SELECT id FROM devices
    WHERE company_id = $2 AND ($3::uuid IS NULL OR store_id = $3)
      -- Only an enrollment can differ from its stored status, of which the planner has statistics.
      AND ($4::text IS NULL OR (status = $4 AND $4 <> 'enrolling')
           OR (status = 'enrolling' AND $4 IN ('enrolling', 'rejected')
               AND get_device_status(status, enrollment_expires_at, $1) = $4))
      AND ($5::text IS NULL OR search_text LIKE $5
           OR (search_text LIKE $6 AND left(search_text, ${IMEI_LENGTH}) LIKE $6))
      AND ($7::timestamptz IS NULL OR (enrolled_at, id) < ($7, $8::uuid))
      AND ${condition ? `id IN (${DEVICE_IDS_BY_CONDITION[condition]})` : 'true'}
    ORDER BY enrolled_at DESC, id DESC
    LIMIT $9`;
}

/** The second pattern is for digits typed with separators, which match only the IMEI. */
function buildSearchPatterns(query) {
  const { text, imeiDigits } = parseSearchQuery(query);
  return [text, imeiDigits === text ? null : imeiDigits].map(buildContainsPattern);
}
