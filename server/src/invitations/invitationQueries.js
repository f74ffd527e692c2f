export async function insertInvitation(transaction, invitation) {
  const { companyId, codeHash, email, roleId, locale, createdAt, expiresAt, storeIds } = invitation;
  const { id } = await transaction.queryRow(
    `INSERT INTO invitations (company_id, code_hash, email, role_id, locale, created_at, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING id`,
    [companyId, codeHash, email, roleId, locale, createdAt, expiresAt],
  );
  await transaction.execute(
    `INSERT INTO invitation_stores (company_id, invitation_id, store_id)
     SELECT DISTINCT $1::uuid, $2::uuid, unnest($3::uuid[])`,
    [companyId, id, storeIds],
  );
}

export function findInvitationByCode(executor, codeHash) {
  return executor.queryRow(
    `SELECT i.id, i.company_id, c.name AS company_name, i.email, i.role_id, r.name AS role_name,
            i.locale, i.status, i.expires_at,
            ARRAY(SELECT store_id FROM invitation_stores WHERE invitation_id = i.id) AS store_ids
     FROM invitations i
     JOIN companies c ON c.id = i.company_id
     JOIN roles r ON r.id = i.role_id
     WHERE i.code_hash = $1`,
    [codeHash],
  );
}

export function lockInvitation(transaction, companyId, invitationId) {
  return transaction.queryRow(
    'SELECT id, email, status, expires_at FROM invitations WHERE company_id = $1 AND id = $2 FOR UPDATE',
    [companyId, invitationId],
  );
}

export function updateInvitationStatus(executor, companyId, invitationId, status) {
  return executor.execute('UPDATE invitations SET status = $3 WHERE company_id = $1 AND id = $2', [
    companyId,
    invitationId,
    status,
  ]);
}

export function replaceInvitationCode(executor, companyId, invitationId, { codeHash, expiresAt }) {
  return executor.execute(
    `UPDATE invitations SET code_hash = $3, expires_at = $4, status = 'pending', delivered_at = NULL
     WHERE company_id = $1 AND id = $2`,
    [companyId, invitationId, codeHash, expiresAt],
  );
}

export function markInvitationDelivered(executor, companyId, codeHash, now) {
  return executor.execute(
    'UPDATE invitations SET delivered_at = $3 WHERE company_id = $1 AND code_hash = $2',
    [companyId, codeHash, now],
  );
}
