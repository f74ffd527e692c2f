import { normalizeSearchText } from '@tenlo/domain/search';
import { acquireAdvisoryLock } from '../database/advisoryLocks.js';

/** Two transactions that insert the same keys in different orders would otherwise deadlock. */
export function lockCatalog(transaction, companyId) {
  return acquireAdvisoryLock(transaction, `catalog:${companyId}`);
}

export async function isImeiBlocklisted(executor, companyId, imei) {
  const entry = await executor.queryRow(
    'SELECT imei FROM blocklist_entries WHERE company_id = $1 AND imei = $2',
    [companyId, imei],
  );
  return entry !== null;
}

export function upsertRefusedTac(executor, companyId, { tac, storeId }, now) {
  return executor.execute(
    `INSERT INTO refused_tacs (company_id, tac, last_store_id, last_refused_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (company_id, tac) DO UPDATE
     SET attempt_count = refused_tacs.attempt_count + 1, last_store_id = $3, last_refused_at = $4`,
    [companyId, tac, storeId, now],
  );
}

/** Inserts `{ tac, brand, model }` entries, skips known TACs, and returns the inserted count. */
export function insertSupportedTacs(executor, companyId, entries) {
  return executor.execute(
    `INSERT INTO supported_tacs (company_id, tac, brand, model)
     SELECT $1, tac, brand, model FROM json_to_recordset($2) AS entry (tac text, brand text, model text)
     ON CONFLICT DO NOTHING`,
    [companyId, JSON.stringify(entries)],
  );
}

/** Inserts `{ imei, note }` entries, skips listed IMEIs, and returns the inserted count. */
export function insertBlocklistEntries(executor, companyId, entries, now) {
  const rows = entries.map(({ imei, note }) => ({
    imei,
    note,
    search_text: normalizeSearchText(note ?? ''),
  }));
  return executor.execute(
    `INSERT INTO blocklist_entries (company_id, imei, note, search_text, created_at)
     SELECT $1, imei, note, search_text, $3
     FROM json_to_recordset($2) AS entry (imei text, note text, search_text text)
     ON CONFLICT DO NOTHING`,
    [companyId, JSON.stringify(rows), now],
  );
}
