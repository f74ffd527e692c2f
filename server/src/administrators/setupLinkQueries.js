export function upsertSetupLink(executor, { userId, tokenHash, createdBy, expiresAt }) {
  return executor.execute(
    `INSERT INTO setup_links (user_id, token_hash, created_by, expires_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id) DO UPDATE SET token_hash = $2, created_by = $3, expires_at = $4`,
    [userId, tokenHash, createdBy, expiresAt],
  );
}

/** Reads the owner of an unexpired link, provided that the account is still active. */
export function findSetupLinkOwner(executor, tokenHash, now) {
  return executor.queryRow(
    `SELECT u.id, u.company_id, u.name, u.email, u.locale, c.name AS company_name
     FROM setup_links l
     JOIN users u ON u.id = l.user_id
     JOIN companies c ON c.id = u.company_id
     WHERE l.token_hash = $1 AND l.expires_at > $2 AND u.status = 'active'`,
    [tokenHash, now],
  );
}

export function deleteSetupLink(executor, userId) {
  return executor.execute('DELETE FROM setup_links WHERE user_id = $1', [userId]);
}

export function deleteSetupLinksByCreator(executor, userId) {
  return executor.execute('DELETE FROM setup_links WHERE created_by = $1', [userId]);
}
