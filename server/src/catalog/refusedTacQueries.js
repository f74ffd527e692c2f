// Parameter $1 is the company. A refusal is resolved once its TAC is supported.
const UNRESOLVED_REFUSALS = `
  refused_tacs r
  WHERE company_id = $1
    AND NOT EXISTS (SELECT FROM supported_tacs WHERE company_id = $1 AND tac = r.tac)`;

export function selectRefusedTacs(executor, companyId, { cursor = [null, null], limit }) {
  return executor.queryRows(
    `SELECT tac, attempt_count, last_refused_at,
            (SELECT name FROM stores WHERE id = last_store_id) AS last_store_name
     FROM ${UNRESOLVED_REFUSALS}
       AND ($2::timestamptz IS NULL OR (last_refused_at, tac) < ($2, $3::text))
     ORDER BY last_refused_at DESC, tac DESC LIMIT $4`,
    [companyId, ...cursor, limit + 1],
  );
}

export function countRefusedTacs(executor, companyId) {
  return executor.queryValue(`SELECT count(*) FROM ${UNRESOLVED_REFUSALS}`, [companyId]);
}

export function deleteRefusedTac(executor, companyId, tac) {
  const statement = 'DELETE FROM refused_tacs WHERE company_id = $1 AND tac = $2 RETURNING tac';
  return executor.queryRow(statement, [companyId, tac]);
}
