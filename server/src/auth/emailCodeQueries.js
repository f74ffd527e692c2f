export function upsertEmailCode(executor, { email, codeHash, expiresAt }) {
  return executor.execute(
    `INSERT INTO email_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3`,
    [email, codeHash, expiresAt],
  );
}

/** Returns the deleted row, or null when `codeHash` is not the address's current code. */
export function deleteEmailCode(executor, email, codeHash) {
  return executor.queryRow(
    'DELETE FROM email_codes WHERE email = $1 AND code_hash = $2 RETURNING expires_at',
    [email, codeHash],
  );
}
