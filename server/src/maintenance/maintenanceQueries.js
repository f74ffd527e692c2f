const EXPIRING_TABLES = [
  'app_tokens',
  'back_office_sessions',
  'email_codes',
  'passkey_challenges',
  'rate_limit_events',
  'setup_links',
];

export async function deleteExpiredRows(executor, now) {
  for (const table of EXPIRING_TABLES) {
    await executor.execute(`DELETE FROM ${table} WHERE expires_at <= $1`, [now]);
  }
}

/** An invitation that nobody accepted holds the address of a person who is not a user. */
export function deleteUnusedInvitations(executor, expiredBefore) {
  const statement = "DELETE FROM invitations WHERE status <> 'accepted' AND expires_at <= $1";
  return executor.execute(statement, [expiredBefore]);
}

/** Stores the expiries that reads already derive, which keeps the partial indexes small. */
export async function updateOverdueRows(executor, now) {
  await executor.execute(
    // This statement holds no device lock, so waiting for a row could deadlock with a request.
    `UPDATE commands SET state = 'expired' WHERE id IN (
       SELECT id FROM commands WHERE state = 'pending' AND expires_at <= $1 FOR UPDATE SKIP LOCKED)`,
    [now],
  );
  await executor.execute(
    `UPDATE devices SET status = 'rejected' WHERE status = 'enrolling' AND enrollment_expires_at <= $1`,
    [now],
  );
}

export function selectRejectedDevicesWithPhotos(executor) {
  return executor.queryRows(
    `SELECT id FROM devices
     WHERE status = 'rejected' AND EXISTS (SELECT FROM device_photos WHERE device_id = devices.id)`,
  );
}
