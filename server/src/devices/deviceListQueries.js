import { parseSearchQuery } from '@tenlo/domain/search';
import { buildContainsPattern } from '../database/likePatterns.js';
import { DEVICE_IDS_BY_CONDITION } from './deviceConditions.js';
import { buildDevice, buildDeviceSelect } from './deviceQueries.js';

// Not prepared: planning with the parameter values removes the filters that are null.
function buildPageSelect(condition) {
  return `
    SELECT id FROM devices
    WHERE company_id = $2 AND ($3::uuid IS NULL OR store_id = $3)
      AND ($4::text IS NULL OR (
        get_device_status(status, enrollment_expires_at, $1) = $4
        -- Implied by the line above, but usable with the index on status.
        AND (status = $4 OR (status = 'enrolling' AND $4 = 'rejected'))))
      AND ($5::text IS NULL OR search_text LIKE $5 OR 
        (search_text LIKE $6 AND left(search_text, 15) LIKE $6))
      AND ($7::timestamptz IS NULL OR (enrolled_at, id) < ($7, $8::uuid))
      AND ${condition ? `id IN (${DEVICE_IDS_BY_CONDITION[condition]})` : 'true'}
    ORDER BY enrolled_at DESC, id DESC
    LIMIT $9`;
}

/** A page of devices, newest first. Without `filter.storeId` it covers every store. */
export async function selectDevices(executor, companyId, filter, now) {
  const { storeId, status, condition, q, cursor = [null, null], limit } = filter;
  const { text, imeiDigits } = parseSearchQuery(q);
  const patterns = [buildContainsPattern(text), buildContainsPattern(imeiDigits)];
  const rows = await executor.queryRows(
    `${buildDeviceSelect('devices')} WHERE d.id = ANY (ARRAY(${buildPageSelect(condition)})) ORDER BY d.enrolled_at DESC, d.id DESC`,
    [now, companyId, storeId, status, ...patterns, ...cursor, limit + 1],
  );
  return rows.map(buildDevice);
}

export function getDeviceSortKey({ enrolledAt, id }) {
  return [enrolledAt, id];
}
