import { parseSearchQuery } from '@tenlo/domain/search';
import { buildContainsPattern } from '../database/likePatterns.js';

export function selectBlocklistEntries(executor, companyId, { q, cursor = [null, null], limit }) {
  const { text, imeiDigits } = parseSearchQuery(q);
  return executor.queryRows(
    // The subquery lets the search scan blocklist_entries_by_date without the table.
    `SELECT imei, created_at,
            (SELECT note FROM blocklist_entries WHERE company_id = $1 AND imei = entry.imei)
     FROM blocklist_entries entry
     WHERE company_id = $1
       AND ($2::text IS NULL OR search_text LIKE $2 OR imei LIKE $3)
       AND ($4::timestamptz IS NULL OR (created_at, imei) < ($4, $5::text))
     ORDER BY created_at DESC, imei DESC LIMIT $6`,
    [companyId, buildContainsPattern(text), buildContainsPattern(imeiDigits), ...cursor, limit + 1],
  );
}

export function deleteBlocklistEntry(executor, companyId, imei) {
  return executor.queryRow(
    'DELETE FROM blocklist_entries WHERE company_id = $1 AND imei = $2 RETURNING imei',
    [companyId, imei],
  );
}
