/** Serializes the transactions that use the same `key`, for cases with no row to lock yet. */
export function acquireAdvisoryLock(transaction, key) {
  return transaction.execute('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [key]);
}
