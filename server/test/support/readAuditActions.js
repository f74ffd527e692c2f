/** The actions of the audit events whose target is `targetId`, oldest first. */
export async function readAuditActions(server, targetId) {
  const rows = await server.context.database.queryRows(
    'SELECT action FROM audit_events WHERE target_id = $1 ORDER BY sequence_number',
    [targetId],
  );
  return rows.map(({ action }) => action);
}
