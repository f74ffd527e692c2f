/** Attaches a new template to the user, and clears the trusted installation and the approval. */
export function insertFaceTemplate(
  executor,
  { companyId, userId },
  { modelVersion, ciphertext },
  now,
) {
  return executor.execute(
    `WITH template AS (
       INSERT INTO face_templates (model_version, ciphertext, created_at)
       VALUES ($3, $4, $5) RETURNING id
     )
     UPDATE users
     SET face_template_ref = (SELECT id FROM template),
         trusted_installation_hash = NULL,
         approved_installation_hash = NULL,
         face_approval_expires_at = NULL
     WHERE company_id = $1 AND id = $2`,
    [companyId, userId, modelVersion, ciphertext, now],
  );
}

export function findFaceTemplate(executor, templateId) {
  return executor.queryRow('SELECT model_version, ciphertext FROM face_templates WHERE id = $1', [
    templateId,
  ]);
}

export function deleteFaceTemplate(executor, { companyId, userId }) {
  return executor.execute(
    `DELETE FROM face_templates
     WHERE id = (SELECT face_template_ref FROM users WHERE company_id = $1 AND id = $2)`,
    [companyId, userId],
  );
}

export function updateTrustedInstallation(executor, { companyId, userId, installationHash }) {
  return executor.execute(
    'UPDATE users SET trusted_installation_hash = $3 WHERE company_id = $1 AND id = $2',
    [companyId, userId, installationHash],
  );
}

export function updateFaceApproval(
  executor,
  { companyId, userId },
  { installationHash, expiresAt },
) {
  return executor.execute(
    `UPDATE users SET approved_installation_hash = $3, face_approval_expires_at = $4
     WHERE company_id = $1 AND id = $2`,
    [companyId, userId, installationHash, expiresAt],
  );
}

export function clearFaceApproval(executor, user) {
  return updateFaceApproval(executor, user, { installationHash: null, expiresAt: null });
}

export function updateFaceLockout(executor, { companyId, userId }, lockedUntil) {
  return executor.execute(
    'UPDATE users SET face_locked_until = $3 WHERE company_id = $1 AND id = $2',
    [companyId, userId, lockedUntil],
  );
}

export function countFaceChecks(executor, userId, { failedSince, reservedSince }) {
  return executor.queryRow(
    `SELECT count(*) FILTER (WHERE result <> 'pass') AS failure_count,
            count(*) FILTER (WHERE result IS NULL AND at > $3) AS reserved_count
     FROM face_checks WHERE user_id = $1 AND at > $2`,
    [userId, failedSince, reservedSince],
  );
}

export function insertFaceCheck(executor, userId, now) {
  return executor.queryRow('INSERT INTO face_checks (user_id, at) VALUES ($1, $2) RETURNING id', [
    userId,
    now,
  ]);
}

export function updateFaceCheck(executor, faceCheckId, { result, score }) {
  return executor.execute('UPDATE face_checks SET result = $2, score = $3 WHERE id = $1', [
    faceCheckId,
    result,
    score,
  ]);
}

export function deleteFaceCheck(executor, faceCheckId) {
  return executor.execute('DELETE FROM face_checks WHERE id = $1', [faceCheckId]);
}
