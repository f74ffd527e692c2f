/** The payload of a notification is the hexadecimal token hash of the agent to wake. */
export const AGENT_CHANNEL = 'agent_changes';

// Needs the aliases d (devices), s (stores) and c (companies), and the current time as $2.
const AGENT_STATE_COLUMNS = `
  d.status, c.name AS company_name, s.name AS store_name, s.support_phone,
  (SELECT json_agg(json_build_object('id', id, 'type', type, 'text', text) ORDER BY sequence_number)
   FROM commands WHERE device_id = d.id AND state = 'pending' AND expires_at > $2) AS commands`;

// The subquery hides the array's length from the planner, which would otherwise plan every call.
const UPDATE_CHECK_INS = {
  name: 'update_check_ins',
  text: `
    UPDATE device_agents a
    SET last_check_in_at = $2, connected_at = coalesce(connected_at, $2),
        activation_code_hash = NULL, activation_code_expires_at = NULL
    FROM devices d
    JOIN stores s ON s.id = d.store_id
    JOIN companies c ON c.id = d.company_id
    WHERE a.token_hash = ANY ((SELECT $1::bytea[])::bytea[])
      AND d.id = a.device_id AND d.status <> 'released'
    RETURNING a.token_hash, ${AGENT_STATE_COLUMNS}`,
};

const FIND_AGENT_STATE = {
  name: 'find_agent_state',
  text: `
    SELECT ${AGENT_STATE_COLUMNS}
    FROM device_agents a
    JOIN devices d ON d.id = a.device_id
    JOIN stores s ON s.id = d.store_id
    JOIN companies c ON c.id = d.company_id
    WHERE a.token_hash = $1`,
};

/**
 * Records check-ins and reads the agents' states in one round trip. Returns one row for each of
 * `tokenHashes`, in order, or undefined where the token is unknown or its device is released.
 */
export async function updateCheckIns(executor, tokenHashes, now) {
  const rows = await executor.queryRows(UPDATE_CHECK_INS, [tokenHashes, now]);
  const rowsByHash = new Map(rows.map((row) => [row.tokenHash.toString('hex'), row]));
  return tokenHashes.map((tokenHash) => rowsByHash.get(tokenHash.toString('hex')));
}

export function findAgentState(executor, tokenHash, now) {
  return executor.queryRow(FIND_AGENT_STATE, [tokenHash, now]);
}

const LOCK_DEVICE_BY_TOKEN = {
  name: 'lock_device_by_token',
  text: `
    SELECT id, company_id, status FROM devices
    WHERE id = (SELECT device_id FROM device_agents WHERE token_hash = $1)
    FOR NO KEY UPDATE`,
};

export function lockDeviceRowByToken(transaction, tokenHash) {
  return transaction.queryRow(LOCK_DEVICE_BY_TOKEN, [tokenHash]);
}

export function insertAgent(executor, deviceId) {
  return executor.execute('INSERT INTO device_agents (device_id) VALUES ($1)', [deviceId]);
}

/** Also detaches the phone that held the previous token. */
export function replaceActivationCode(executor, deviceId, { codeHash, expiresAt }) {
  return executor.execute(
    `UPDATE device_agents
     SET activation_code_hash = $2, activation_code_expires_at = $3,
         token_hash = NULL, connected_at = NULL
     WHERE device_id = $1`,
    [deviceId, codeHash, expiresAt],
  );
}

/** Not scoped by company: the IMEI and the code together identify the enrollment. */
export function lockAgentByActivationCode(transaction, imei, codeHash) {
  return transaction.queryRow(
    `SELECT d.id AS device_id, d.company_id, a.activation_code_expires_at
     FROM devices d JOIN device_agents a ON a.device_id = d.id
     WHERE d.imei = $1 AND d.status IN ('active', 'locked') AND a.activation_code_hash = $2
     FOR UPDATE OF a`,
    [imei, codeHash],
  );
}

export function updateAgentToken(executor, deviceId, tokenHash) {
  return executor.execute('UPDATE device_agents SET token_hash = $2 WHERE device_id = $1', [
    deviceId,
    tokenHash,
  ]);
}

const NOTIFY_AGENT = {
  name: 'notify_agent',
  text: `
    SELECT pg_notify($1, encode(token_hash, 'hex')) FROM device_agents
    WHERE device_id = $2 AND token_hash IS NOT NULL`,
};

/** Wakes the device's long poll on any instance, once `transaction` commits. */
export function notifyAgent(transaction, deviceId) {
  return transaction.execute(NOTIFY_AGENT, [AGENT_CHANNEL, deviceId]);
}

/** The `keys`, hexadecimal token hashes, whose agent has a command, is released or was detached. */
export function selectKeysToWake(executor, keys, now) {
  return executor.queryRows(
    `SELECT key FROM unnest($1::text[]) AS key
     LEFT JOIN device_agents a ON a.token_hash = decode(key, 'hex')
     WHERE a.managing_company_id IS NULL
        OR EXISTS (SELECT FROM commands
                   WHERE device_id = a.device_id AND state = 'pending' AND expires_at > $2)`,
    [keys, now],
  );
}
