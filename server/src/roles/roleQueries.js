import { ROLE_NAMES } from '@tenlo/domain/permissions';

const SELECT_ROLES = `
  SELECT id, name, permissions,
         (SELECT count(*) FROM users
          WHERE company_id = $1 AND role_id = roles.id AND status = 'active') AS employee_count
  FROM roles WHERE company_id = $1`;

export function selectRoles(executor, companyId) {
  const statement = `${SELECT_ROLES} ORDER BY array_position($2, name)`;
  return executor.queryRows(statement, [companyId, ROLE_NAMES]);
}

export function findRole(executor, companyId, roleId) {
  return executor.queryRow(`${SELECT_ROLES} AND id = $2`, [companyId, roleId]);
}

export function lockRole(transaction, companyId, roleId) {
  return transaction.execute(
    'SELECT FROM roles WHERE company_id = $1 AND id = $2 FOR NO KEY UPDATE',
    [companyId, roleId],
  );
}

export function updateRolePermissions(executor, companyId, roleId, permissions) {
  const statement = 'UPDATE roles SET permissions = $3 WHERE company_id = $1 AND id = $2';
  return executor.execute(statement, [companyId, roleId, permissions]);
}
