// Parameter $1 is the current time and $2 the company. An invitation expires when it is read.
const INVITATIONS = `(
  SELECT i.id, i.email, i.role_id, r.name AS role_name, i.locale,
         i.created_at, i.expires_at, i.delivered_at,
         CASE WHEN i.status = 'pending' AND i.expires_at <= $1 THEN 'expired' ELSE i.status END AS status,
         ARRAY(SELECT json_build_object('id', s.id, 'name', s.name)
               FROM invitation_stores a JOIN stores s ON s.id = a.store_id
               WHERE a.invitation_id = i.id ORDER BY fold_text(s.name)) AS stores
  FROM invitations i JOIN roles r ON r.id = i.role_id
  WHERE i.company_id = $2
) invitations`;

const IS_UNDELIVERED = "status = 'pending' AND delivered_at IS NULL";

export function findInvitation(executor, companyId, invitationId, now) {
  const statement = `SELECT * FROM ${INVITATIONS} WHERE id = $3`;
  return executor.queryRow(statement, [now, companyId, invitationId]);
}

export function findOtherPendingInvitation(executor, companyId, { id, email }, now) {
  return executor.queryRow(
    `SELECT id FROM ${INVITATIONS} WHERE email = $3 AND status = 'pending' AND id IS DISTINCT FROM $4`,
    [now, companyId, email, id],
  );
}

export function selectInvitations(executor, companyId, filter, now) {
  const { q, status, cursor = [null, null], limit } = filter;
  return executor.queryRows(
    `SELECT * FROM ${INVITATIONS}
     WHERE ($3 = '' OR contains_text(email, $3))
       AND ($4::text IS NULL OR status = $4 OR ($4 = 'undelivered' AND ${IS_UNDELIVERED}))
       AND ($5::timestamptz IS NULL OR (created_at, id) < ($5, $6::uuid))
     ORDER BY created_at DESC, id DESC LIMIT $7`,
    [now, companyId, q, status, ...cursor, limit + 1],
  );
}

export function countUndeliveredInvitations(executor, companyId, now) {
  return executor.queryValue(`SELECT count(*) FROM ${INVITATIONS} WHERE ${IS_UNDELIVERED}`, [
    now,
    companyId,
  ]);
}
