const INSERT_AUDIT_EVENT = {
  name: 'insert_audit_event',
  text: `
    INSERT INTO audit_events (company_id, user_id, action, target_id, device_id, details, at)
    VALUES ($1, $2, $3, $4, $5, $6, $7)`,
};

export function insertAuditEvent(transaction, event) {
  const { companyId, userId, action, targetId, deviceId, details, at } = event;
  return transaction.execute(INSERT_AUDIT_EVENT, [
    companyId,
    userId,
    action,
    targetId,
    deviceId,
    details,
    at,
  ]);
}
