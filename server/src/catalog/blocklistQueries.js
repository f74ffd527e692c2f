import { parseSearchQuery } from '@tenlo/domain/search';

export function selectBlocklistEntries(executor, companyId, { q, cursor = [null, null], limit }) {
  const { text, imeiDigits } = parseSearchQuery(q);
  return executor.queryRows(
    `SELECT imei, note, created_at FROM blocklist_entries
     WHERE company_id = $1
       AND ($2 = '' OR strpos(imei, $3) > 0 OR strpos(folded_note, (SELECT fold_text($2))) > 0)
       AND ($4::timestamptz IS NULL OR (created_at, imei) < ($4, $5::text))
     ORDER BY created_at DESC, imei DESC LIMIT $6`,
    [companyId, text, imeiDigits, ...cursor, limit + 1],
  );
}

export function deleteBlocklistEntry(executor, companyId, imei) {
  return executor.queryRow(
    'DELETE FROM blocklist_entries WHERE company_id = $1 AND imei = $2 RETURNING imei',
    [companyId, imei],
  );
}
