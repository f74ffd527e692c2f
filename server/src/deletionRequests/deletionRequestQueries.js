const SELECT_REQUESTS = `
  SELECT d.id, d.company_id, d.user_id, u.name, u.email, r.name AS role_name,
         d.state, d.requested_at, d.completed_at
  FROM deletion_requests d
  JOIN users u ON u.id = d.user_id
  JOIN roles r ON r.id = u.role_id
  WHERE d.company_id = $1`;

const PERSONAL_TABLES = ['passkeys', 'face_checks', 'user_stores'];

export function insertDeletionRequest(executor, { companyId, userId }, now) {
  return executor.queryRow(
    `INSERT INTO deletion_requests (company_id, user_id, requested_at) VALUES ($1, $2, $3)
     RETURNING id, user_id, requested_at, state`,
    [companyId, userId, now],
  );
}

export function selectDeletionRequests(executor, companyId, filter) {
  const { state, cursor = [null, null], limit } = filter;
  return executor.queryRows(
    `${SELECT_REQUESTS}
       AND ($2::text IS NULL OR d.state = $2)
       AND ($3::timestamptz IS NULL OR (d.requested_at, d.id) < ($3, $4::uuid))
     ORDER BY d.requested_at DESC, d.id DESC LIMIT $5`,
    [companyId, state, ...cursor, limit + 1],
  );
}

export function lockDeletionRequest(transaction, companyId, requestId) {
  const statement = `${SELECT_REQUESTS} AND d.id = $2 FOR NO KEY UPDATE OF u, d`;
  return transaction.queryRow(statement, [companyId, requestId]);
}

/** Keeps the user's row, without its identity, for the devices and audit events that refer to it. */
export async function erasePersonalData(transaction, { companyId, userId, email }) {
  for (const table of PERSONAL_TABLES) {
    await transaction.execute(`DELETE FROM ${table} WHERE user_id = $1`, [userId]);
  }
  await transaction.execute('DELETE FROM invitations WHERE company_id = $1 AND email = $2', [
    companyId,
    email,
  ]);
  await transaction.execute(
    `UPDATE users
     SET name = NULL, email = NULL, trusted_installation_hash = NULL, face_locked_until = NULL
     WHERE company_id = $1 AND id = $2`,
    [companyId, userId],
  );
}

export function markDeletionRequestDone(executor, { companyId, id }, now) {
  return executor.execute(
    "UPDATE deletion_requests SET state = 'done', completed_at = $3 WHERE company_id = $1 AND id = $2",
    [companyId, id, now],
  );
}
