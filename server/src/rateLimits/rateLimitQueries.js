export function countRateLimitEvents(executor, keyHash, now) {
  return executor.queryRow(
    `SELECT count(*) AS event_count, min(expires_at) AS first_expiry
     FROM rate_limit_events WHERE key_hash = $1 AND expires_at > $2`,
    [keyHash, now],
  );
}

export function insertRateLimitEvent(executor, keyHash, expiresAt) {
  return executor.execute('INSERT INTO rate_limit_events (key_hash, expires_at) VALUES ($1, $2)', [
    keyHash,
    expiresAt,
  ]);
}
