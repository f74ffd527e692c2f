import { parseSearchQuery } from '@tenlo/domain/search';

// A model is the TACs that share a brand ($2) and a model name ($3), ignoring case.
const IS_SAME_MODEL = 'lower(brand) = lower($2) AND lower(model) = lower($3)';

/** `q` matches the brand and model, part of a TAC, or an IMEI that starts with the TAC. */
export function selectModels(executor, companyId, { q, cursor = [null, null], limit }) {
  const { text, imeiDigits } = parseSearchQuery(q);
  return executor.queryRows(
    `SELECT brand, model, tacs,
            (SELECT count(*) FROM supported_tacs t
             WHERE t.company_id = $1 AND lower(t.brand) = lower(page.brand)
               AND lower(t.model) = lower(page.model)) AS tac_count
     FROM (
       SELECT min(brand) AS brand, min(model) AS model, (array_agg(tac::text ORDER BY tac))[:5] AS tacs
       FROM supported_tacs
       WHERE company_id = $1
         AND ($2 = '' OR contains_text(brand || ' ' || model, $2) OR strpos(tac, left($3, 8)) > 0)
         AND ($4::text IS NULL OR (lower(brand), lower(model)) > (lower($4), lower($5)))
       GROUP BY lower(brand), lower(model)
       ORDER BY lower(brand), lower(model) LIMIT $6
     ) page
     ORDER BY lower(brand), lower(model)`,
    [companyId, text, imeiDigits, ...cursor, limit + 1],
  );
}

export function selectModelTacs(executor, companyId, { brand, model, cursor = [''], limit }) {
  return executor.queryRows(
    `SELECT tac FROM supported_tacs WHERE company_id = $1 AND ${IS_SAME_MODEL} AND tac > $4
     ORDER BY tac LIMIT $5`,
    [companyId, brand, model, ...cursor, limit + 1],
  );
}

export function findTacOfOtherModel(executor, companyId, { brand, model, tacs }) {
  return executor.queryRow(
    `SELECT tac, brand, model FROM supported_tacs
     WHERE company_id = $1 AND NOT (${IS_SAME_MODEL}) AND tac = ANY ($4) LIMIT 1`,
    [companyId, brand, model, tacs],
  );
}

/** Returns the number of deleted TACs. */
export function deleteModel(executor, companyId, { brand, model }) {
  const statement = `DELETE FROM supported_tacs WHERE company_id = $1 AND ${IS_SAME_MODEL}`;
  return executor.execute(statement, [companyId, brand, model]);
}

export function deleteSupportedTac(executor, companyId, tac) {
  return executor.queryRow(
    'DELETE FROM supported_tacs WHERE company_id = $1 AND tac = $2 RETURNING tac, brand, model',
    [companyId, tac],
  );
}
