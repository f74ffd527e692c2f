export function insertCompany(executor, { name, locales }, now) {
  return executor.queryRow(
    `INSERT INTO companies (name, locales, created_at) VALUES ($1, $2, $3)
     RETURNING id, name, locales`,
    [name, locales, now],
  );
}

export function selectCompanies(executor) {
  return executor.queryRows('SELECT id, name, locales FROM companies ORDER BY created_at');
}

export function insertRole(executor, companyId, { name, permissions }) {
  return executor.execute('INSERT INTO roles (company_id, name, permissions) VALUES ($1, $2, $3)', [
    companyId,
    name,
    permissions,
  ]);
}
