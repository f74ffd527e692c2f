export function selectStores(executor, companyId, { q, cursor = [null, null], limit }) {
  return executor.queryRows(
    `SELECT id, company_id, name, support_phone, lat, lng, radius_m,
            (SELECT count(*) FROM user_stores a JOIN users u ON u.id = a.user_id
             WHERE a.store_id = stores.id AND u.status = 'active') AS employee_count,
            (SELECT coalesce(sum(device_count), 0) FROM device_counts
             WHERE company_id = $1 AND store_id = stores.id
               AND status IN ('active', 'locked')) AS device_count
     FROM stores
     WHERE company_id = $1 AND contains_text(name, $2)
       AND ($3::text IS NULL OR (fold_text(name), id) > (fold_text($3), $4::uuid))
     ORDER BY fold_text(name), id LIMIT $5`,
    [companyId, q, ...cursor, limit + 1],
  );
}

/** With null `storeIds`, selects every store of the company. */
export function selectStoreNames(executor, companyId, storeIds = null) {
  return executor.queryRows(
    `SELECT id, name FROM stores WHERE company_id = $1 AND ($2::uuid[] IS NULL OR id = ANY ($2))
     ORDER BY fold_text(name), id`,
    [companyId, storeIds],
  );
}

/** Returns null when the company has no such store. */
export function updateStore(executor, companyId, storeId, fields) {
  const { name, supportPhone, lat, lng, radiusM } = fields;
  return executor.queryRow(
    `UPDATE stores SET name = $3, support_phone = $4, lat = $5, lng = $6, radius_m = $7
     WHERE company_id = $1 AND id = $2
     RETURNING id, company_id, name, support_phone, lat, lng, radius_m`,
    [companyId, storeId, name, supportPhone, lat, lng, radiusM],
  );
}
