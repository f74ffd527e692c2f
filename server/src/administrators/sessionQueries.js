const FIND_SESSION = {
  name: 'find_back_office_session',
  text: `
    SELECT s.token_hash, u.id AS user_id, u.company_id, u.name, u.email, u.locale,
           u.permission_overrides, r.permissions AS role_permissions,
           c.name AS company_name, c.locales AS company_locales
    FROM back_office_sessions s
    JOIN users u ON u.id = s.user_id
    JOIN roles r ON r.id = u.role_id
    JOIN companies c ON c.id = u.company_id
    WHERE s.token_hash = $1 AND s.expires_at > $2 AND u.status = 'active' AND r.name = 'admin'`,
};

/** Reads an unexpired session of a user who is still an active administrator. */
export function findSession(executor, tokenHash, now) {
  return executor.queryRow(FIND_SESSION, [tokenHash, now]);
}

export function insertSession(executor, { tokenHash, userId, expiresAt }) {
  return executor.execute(
    'INSERT INTO back_office_sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)',
    [tokenHash, userId, expiresAt],
  );
}

export function deleteSession(executor, tokenHash) {
  return executor.execute('DELETE FROM back_office_sessions WHERE token_hash = $1', [tokenHash]);
}

export function deleteUserSessions(executor, userId, excludedTokenHash = null) {
  return executor.execute(
    'DELETE FROM back_office_sessions WHERE user_id = $1 AND token_hash IS DISTINCT FROM $2',
    [userId, excludedTokenHash],
  );
}
