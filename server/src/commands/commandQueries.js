// Parameter $1 must be the current time.
const COMMAND_COLUMNS = `
  id, device_id, type, text, get_command_state(state, expires_at, $1) AS state, error,
  issued_by, (SELECT name FROM users WHERE users.id = issued_by) AS issued_by_name,
  issued_at, expires_at, completed_at`;

const INSERT_COMMAND = {
  name: 'insert_command',
  text: `
    INSERT INTO commands
      (issued_at, company_id, device_id, type, text, issued_by, idempotency_key, expires_at)
    VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
    RETURNING ${COMMAND_COLUMNS}`,
};

export function insertCommand(executor, device, command, now) {
  const { type, text, issuedBy, idempotencyKey, expiresAt } = command;
  return executor.queryRow(INSERT_COMMAND, [
    now,
    device.companyId,
    device.id,
    type,
    text,
    issuedBy,
    idempotencyKey,
    expiresAt,
  ]);
}

export function findCommand(executor, device, commandId, now) {
  return executor.queryRow(
    `SELECT ${COMMAND_COLUMNS} FROM commands WHERE company_id = $2 AND device_id = $3 AND id = $4`,
    [now, device.companyId, device.id, commandId],
  );
}

const FIND_COMMAND_BY_IDEMPOTENCY_KEY = {
  name: 'find_command_by_idempotency_key',
  text: `
    SELECT ${COMMAND_COLUMNS} FROM commands
    WHERE company_id = $2 AND device_id = $3 AND issued_by = $4 AND idempotency_key = $5`,
};

export function findCommandByIdempotencyKey(executor, device, { issuedBy, idempotencyKey }, now) {
  return executor.queryRow(FIND_COMMAND_BY_IDEMPOTENCY_KEY, [
    now,
    device.companyId,
    device.id,
    issuedBy,
    idempotencyKey,
  ]);
}

export function selectCommands(executor, device, { cursor = [null], limit }, now) {
  return executor.queryRows(
    `SELECT sequence_number, ${COMMAND_COLUMNS} FROM commands
     WHERE company_id = $2 AND device_id = $3 AND ($4::bigint IS NULL OR sequence_number < $4)
     ORDER BY sequence_number DESC LIMIT $5`,
    [now, device.companyId, device.id, ...cursor, limit + 1],
  );
}

/** Frees the unique index of a pending command whose deadline has passed. */
export function expireOverdueCommands(executor, device, now) {
  return executor.execute(
    `UPDATE commands SET state = 'expired'
     WHERE company_id = $2 AND device_id = $3 AND state = 'pending' AND expires_at <= $1`,
    [now, device.companyId, device.id],
  );
}

/** Returns the updated command, or null when it is no longer pending. */
export function completeCommand(executor, device, { commandId, state, error }, now) {
  return executor.queryRow(
    `UPDATE commands SET state = $5, error = $6, completed_at = $1
     WHERE company_id = $2 AND device_id = $3 AND id = $4 AND state = 'pending' AND expires_at > $1
     RETURNING ${COMMAND_COLUMNS}`,
    [now, device.companyId, device.id, commandId, state, error],
  );
}

export function failPendingCommands(executor, device, error, now) {
  return executor.queryRows(
    `UPDATE commands SET state = 'failed', error = $4, completed_at = $1
     WHERE company_id = $2 AND device_id = $3 AND state = 'pending' AND expires_at > $1
     RETURNING ${COMMAND_COLUMNS}`,
    [now, device.companyId, device.id, error],
  );
}
