export function upsertEmailCode(executor, { emailHash, codeHash }, expiresAt) {
  return executor.execute(
    `INSERT INTO email_codes (email_hash, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email_hash) DO UPDATE SET code_hash = $2, expires_at = $3`,
    [emailHash, codeHash, expiresAt],
  );
}

/** Returns the deleted row, or null when `codeHash` is not the address's current code. */
export function deleteEmailCode(executor, { emailHash, codeHash }) {
  return executor.queryRow(
    'DELETE FROM email_codes WHERE email_hash = $1 AND code_hash = $2 RETURNING expires_at',
    [emailHash, codeHash],
  );
}
