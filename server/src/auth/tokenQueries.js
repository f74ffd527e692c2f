const FIND_TOKEN = {
  name: 'find_token',
  text: `
    SELECT t.id AS token_id, t.installation_hash, t.face_check_expires_at,
           u.id AS user_id, u.company_id, u.auth_subject, u.name, u.email, u.status, u.locale,
           u.theme, u.role_id, u.permission_overrides, u.data_consent_at, u.face_consent,
           u.face_consent_at, u.face_template_ref, u.face_locked_until,
           coalesce(u.trusted_installation_hash = t.installation_hash, false) AS is_trusted_installation,
           CASE WHEN u.approved_installation_hash = t.installation_hash
             THEN u.face_approval_expires_at END AS face_approval_expires_at,
           r.name AS role_name, r.permissions AS role_permissions,
           c.name AS company_name, c.locales AS company_locales,
           ARRAY(SELECT store_id FROM user_stores WHERE user_id = u.id) AS store_ids,
           s.id AS session_id, s.store_id, s.validated_at, s.distance_m, s.accuracy_m,
           s.expires_at AS session_expires_at, stores.name AS store_name
    FROM app_tokens t
    JOIN users u ON u.id = t.user_id
    JOIN roles r ON r.id = u.role_id
    JOIN companies c ON c.id = u.company_id
    LEFT JOIN store_sessions s ON s.token_id = t.id AND s.expires_at > $2
    LEFT JOIN stores ON stores.id = s.store_id
    WHERE t.token_hash = $1 AND t.expires_at > $2 AND u.status = 'active'`,
};

/** Reads an unexpired token of an active user, with everything that authorization needs. */
export function findToken(executor, tokenHash, now) {
  return executor.queryRow(FIND_TOKEN, [tokenHash, now]);
}

export function insertToken(executor, { tokenHash, userId, installationHash, expiresAt }, now) {
  return executor.execute(
    `INSERT INTO app_tokens (token_hash, user_id, installation_hash, expires_at, created_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [tokenHash, userId, installationHash, expiresAt, now],
  );
}

export function updateFaceCheckExpiry(executor, tokenId, expiresAt) {
  return executor.execute('UPDATE app_tokens SET face_check_expires_at = $2 WHERE id = $1', [
    tokenId,
    expiresAt,
  ]);
}

export function deleteToken(executor, tokenId) {
  return executor.execute('DELETE FROM app_tokens WHERE id = $1', [tokenId]);
}

export function deleteUserTokens(executor, userId) {
  return executor.execute('DELETE FROM app_tokens WHERE user_id = $1', [userId]);
}
