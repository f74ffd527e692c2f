export function insertChallenge(executor, { audience, userHandle, challenge, expiresAt }) {
  return executor.queryRow(
    `INSERT INTO passkey_challenges (audience, user_handle, challenge, expires_at)
     VALUES ($1, $2, $3, $4) RETURNING id`,
    [audience, userHandle, challenge, expiresAt],
  );
}

export function deleteChallenge(executor, { challengeId, audience, userHandle }, now) {
  return executor.queryRow(
    `DELETE FROM passkey_challenges
     WHERE id = $1 AND audience = $2 AND user_handle IS NOT DISTINCT FROM $3 AND expires_at > $4
     RETURNING challenge`,
    [challengeId, audience, userHandle, now],
  );
}

/** Returns null when the credential is already registered. */
export function insertPasskey(executor, userId, passkey, now) {
  const { audience, credentialId, publicKey, signatureCount } = passkey;
  return executor.queryRow(
    `INSERT INTO passkeys (user_id, audience, credential_id, public_key, signature_count, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (credential_id) DO NOTHING
     RETURNING id, created_at, last_used_at`,
    [userId, audience, credentialId, publicKey, signatureCount, now],
  );
}

export function findPasskey(executor, audience, credentialId) {
  return executor.queryRow(
    `SELECT p.id, p.user_id, u.company_id, p.public_key, p.signature_count
     FROM passkeys p JOIN users u ON u.id = p.user_id
     WHERE p.audience = $1 AND p.credential_id = $2`,
    [audience, credentialId],
  );
}

export function selectPasskeys(executor, audience, userId) {
  return executor.queryRows(
    `SELECT id, credential_id, created_at, last_used_at FROM passkeys
     WHERE audience = $1 AND user_id = $2 ORDER BY created_at DESC`,
    [audience, userId],
  );
}

export function updatePasskeyUsage(executor, passkeyId, signatureCount, now) {
  return executor.execute(
    'UPDATE passkeys SET signature_count = $2, last_used_at = $3 WHERE id = $1',
    [passkeyId, signatureCount, now],
  );
}

export function deletePasskey(executor, audience, userId, passkeyId) {
  return executor.execute('DELETE FROM passkeys WHERE audience = $1 AND user_id = $2 AND id = $3', [
    audience,
    userId,
    passkeyId,
  ]);
}
