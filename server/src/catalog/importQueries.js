/**
 * Of the `{ line, tac, brand, model }` entries, those whose TAC is stored under another model, each
 * with that model's `brand` and `model`.
 */
export function selectConflictingTacs(executor, companyId, entries) {
  return executor.queryRows(
    `SELECT entry.line, stored.tac, stored.brand, stored.model
     FROM json_to_recordset($2) AS entry (line integer, tac text, brand text, model text)
     JOIN supported_tacs stored ON stored.company_id = $1 AND stored.tac = entry.tac
     WHERE (lower(stored.brand), lower(stored.model)) <> (lower(entry.brand), lower(entry.model))
     ORDER BY entry.line`,
    [companyId, JSON.stringify(entries)],
  );
}
