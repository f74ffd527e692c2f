/** Returns null when the email is in use. */
export function insertUser(executor, user) {
  const {
    companyId,
    authSubject,
    name,
    email,
    roleId,
    locale,
    trustedInstallationHash,
    createdAt,
  } = user;
  return executor.queryRow(
    `INSERT INTO users
       (company_id, auth_subject, name, email, role_id, locale, trusted_installation_hash, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (email) DO NOTHING
     RETURNING id, company_id`,
    [companyId, authSubject, name, email, roleId, locale, trustedInstallationHash, createdAt],
  );
}

export function insertUserStores(executor, user, storeIds) {
  return executor.execute(
    `INSERT INTO user_stores (company_id, user_id, store_id)
     SELECT $1, $2, unnest($3::uuid[]) ON CONFLICT DO NOTHING`,
    [user.companyId, user.id, storeIds],
  );
}

/** Not scoped by company: an email address is unique across companies. */
export function findUserByEmail(executor, email) {
  return executor.queryRow('SELECT id, company_id, locale FROM users WHERE email = $1', [email]);
}

export function lockUser(transaction, companyId, userId) {
  return transaction.queryRow(
    'SELECT id, status FROM users WHERE company_id = $1 AND id = $2 FOR NO KEY UPDATE',
    [companyId, userId],
  );
}

export function updateUserPreferences(executor, { companyId, userId }, { locale, theme }) {
  return executor.execute(
    `UPDATE users SET locale = coalesce($3, locale), theme = coalesce($4, theme)
     WHERE company_id = $1 AND id = $2`,
    [companyId, userId, locale, theme],
  );
}

export function updateUserStatus(executor, { companyId, userId }, status) {
  return executor.execute('UPDATE users SET status = $3 WHERE company_id = $1 AND id = $2', [
    companyId,
    userId,
    status,
  ]);
}

/** A consent that was already given keeps its original time. */
export function updateUserConsent(
  executor,
  { companyId, userId },
  { dataConsent, faceConsent },
  now,
) {
  return executor.execute(
    `UPDATE users
     SET data_consent_at = CASE WHEN $3 THEN coalesce(data_consent_at, $5) END,
         face_consent_at = CASE WHEN $4 THEN coalesce(face_consent_at, $5) END
     WHERE company_id = $1 AND id = $2`,
    [companyId, userId, dataConsent, faceConsent, now],
  );
}

export function insertConsentRecord(executor, userId, record, now) {
  const { dataConsent, faceConsent, policyVersion, locale } = record;
  return executor.execute(
    `INSERT INTO consent_records (user_id, data_consent, face_consent, policy_version, locale, at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [userId, dataConsent, faceConsent, policyVersion, locale, now],
  );
}
