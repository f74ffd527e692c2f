export function countActiveAdministrators(executor, companyId) {
  return executor.queryRow(
    `SELECT count(*) AS total_count,
            count(*) FILTER (WHERE EXISTS (
              SELECT FROM passkeys WHERE user_id = u.id AND audience = 'back_office'
            )) AS passkey_holder_count
     FROM users u JOIN roles r ON r.id = u.role_id
     WHERE u.company_id = $1 AND u.status = 'active' AND r.name = 'admin'`,
    [companyId],
  );
}
