import { resolvePermissions } from '@tenlo/domain/permissions';

// Parameter $1 is the current time and $2 the company. An erased account is no longer an employee.
// An installation is waiting while its sign-in is at the `face_approval` access stage.
const EMPLOYEES = `(
  SELECT u.id, u.id AS user_id, u.company_id, u.name, u.email, u.status, u.created_at,
         u.locale, u.data_consent_at, u.face_consent,
         u.role_id, r.name AS role_name, r.permissions AS role_permissions, u.permission_overrides,
         CASE WHEN u.face_approval_expires_at > $1 THEN u.face_approval_expires_at END
           AS face_approval_expires_at,
         CASE WHEN u.face_locked_until > $1 THEN u.face_locked_until END AS face_locked_until,
         CASE
           WHEN u.face_template_ref IS NOT NULL THEN 'enrolled'
           WHEN NOT u.face_consent THEN 'no_consent'
           WHEN waiting.installation_count > 0 THEN 'approval_pending'
           WHEN u.face_approval_expires_at > $1 THEN 'approved'
           ELSE 'not_enrolled'
         END AS face_status,
         waiting.installation_count AS waiting_installation_count,
         waiting.installation_hashes AS waiting_installation_hashes,
         waiting.signed_in_at AS approval_requested_at,
         ARRAY(SELECT json_build_object('id', s.id, 'name', s.name)
               FROM user_stores a JOIN stores s ON s.id = a.store_id
               WHERE a.user_id = u.id ORDER BY fold_text(s.name)) AS stores
  FROM users u
  JOIN roles r ON r.id = u.role_id
  CROSS JOIN LATERAL (
    SELECT count(DISTINCT t.installation_hash) AS installation_count,
           array_agg(DISTINCT t.installation_hash) AS installation_hashes,
           max(t.created_at) AS signed_in_at
    FROM app_tokens t
    WHERE t.user_id = u.id AND t.expires_at > $1 AND u.face_consent AND u.face_template_ref IS NULL
      AND t.installation_hash IS DISTINCT FROM u.trusted_installation_hash
      AND (t.installation_hash IS DISTINCT FROM u.approved_installation_hash
           OR u.face_approval_expires_at <= $1)
  ) waiting
  WHERE u.company_id = $2 AND u.email IS NOT NULL
) employees`;

export async function findEmployee(executor, companyId, userId, now) {
  const statement = `SELECT * FROM ${EMPLOYEES} WHERE id = $3`;
  const row = await executor.queryRow(statement, [now, companyId, userId]);
  return row && buildEmployee(row);
}

export async function selectEmployees(executor, companyId, filter, now) {
  const { q, status, roleId, storeId, faceStatus, cursor = [null, null], limit } = filter;
  const rows = await executor.queryRows(
    `SELECT * FROM ${EMPLOYEES}
     WHERE ($3 = '' OR contains_text(name, $3) OR contains_text(email, $3))
       AND ($4::text IS NULL OR status = $4)
       AND ($5::uuid IS NULL OR role_id = $5)
       AND ($6::uuid IS NULL OR id IN (SELECT user_id FROM user_stores WHERE store_id = $6))
       AND ($7::text IS NULL OR face_status = $7)
       AND ($8::text IS NULL OR (fold_text(name), id) > (fold_text($8), $9::uuid))
     ORDER BY fold_text(name), id LIMIT $10`,
    [now, companyId, q, status, roleId, storeId, faceStatus, ...cursor, limit + 1],
  );
  return rows.map(buildEmployee);
}

export function countFaceApprovals(executor, companyId, now) {
  return executor.queryValue(
    `SELECT count(*) FROM ${EMPLOYEES} WHERE face_status = 'approval_pending'`,
    [now, companyId],
  );
}

export function updateEmployeeRole(executor, { companyId, userId }, roleId) {
  const statement = 'UPDATE users SET role_id = $3 WHERE company_id = $1 AND id = $2';
  return executor.execute(statement, [companyId, userId, roleId]);
}

export function updatePermissionOverrides(executor, { companyId, userId }, overrides) {
  return executor.execute(
    'UPDATE users SET permission_overrides = $3 WHERE company_id = $1 AND id = $2',
    [companyId, userId, overrides],
  );
}

export function deleteOtherUserStores(executor, { companyId, userId }, excludedStoreIds) {
  return executor.execute(
    'DELETE FROM user_stores WHERE company_id = $1 AND user_id = $2 AND store_id <> ALL ($3)',
    [companyId, userId, excludedStoreIds],
  );
}

function buildEmployee({ rolePermissions, ...employee }) {
  const permissions = resolvePermissions(rolePermissions, employee.permissionOverrides);
  return { ...employee, permissions };
}
