const SELECT_ASSIGNED_STORES = `
  SELECT s.id, s.company_id, s.name, s.support_phone, s.lat, s.lng, s.radius_m, a.last_validated_at
  FROM user_stores a JOIN stores s ON s.id = a.store_id
  WHERE a.company_id = $1 AND a.user_id = $2`;

export function insertStore(executor, companyId, { name, supportPhone, lat, lng, radiusM }) {
  return executor.queryRow(
    `INSERT INTO stores (company_id, name, support_phone, lat, lng, radius_m)
     VALUES ($1, $2, $3, $4, $5, $6)
     RETURNING id, company_id, name, support_phone, lat, lng, radius_m`,
    [companyId, name, supportPhone, lat, lng, radiusM],
  );
}

export function selectAssignedStores(executor, { companyId, userId }) {
  return executor.queryRows(
    `${SELECT_ASSIGNED_STORES} ORDER BY a.last_validated_at DESC NULLS LAST, s.name`,
    [companyId, userId],
  );
}

export function findAssignedStore(executor, { companyId, userId }, storeId) {
  return executor.queryRow(`${SELECT_ASSIGNED_STORES} AND s.id = $3`, [companyId, userId, storeId]);
}

/** A token has one StoreSession, so this deletes the previous one. */
export async function replaceStoreSession(transaction, { tokenId, userId }, session) {
  const { storeId, distanceM, accuracyM, validatedAt, expiresAt } = session;
  await transaction.execute('DELETE FROM store_sessions WHERE token_id = $1', [tokenId]);
  await transaction.execute(
    'UPDATE user_stores SET last_validated_at = $3 WHERE user_id = $1 AND store_id = $2',
    [userId, storeId, validatedAt],
  );
  return transaction.queryRow(
    `INSERT INTO store_sessions
       (token_id, user_id, store_id, distance_m, accuracy_m, validated_at, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     RETURNING id, user_id, store_id, distance_m, accuracy_m, validated_at, expires_at`,
    [tokenId, userId, storeId, distanceM, accuracyM, validatedAt, expiresAt],
  );
}
