// SQL predicates on `devices` for DEVICE_CONDITIONS. The overview counts with them and the device
// list filters with them. Parameter $1 must be the current time, and $2 the company.

/** Commands that failed or expired, unless they were cancelled or a later one replaced them. */
function buildUndeliveredSelect(commandPredicate) {
  return `
    SELECT device_id FROM commands c
    WHERE company_id = $2 AND state <> 'delivered' AND ${commandPredicate}
      AND (state <> 'pending' OR expires_at <= $1) AND (error IS NULL OR error <> 'cancelled')
      AND NOT EXISTS (SELECT FROM commands later
                      WHERE later.device_id = c.device_id AND later.sequence_number > c.sequence_number
                        AND (later.type = 'message') = (c.type = 'message'))`;
}

const DEVICE_ID_SELECTS = {
  never_connected: 'SELECT device_id FROM device_agents WHERE connected_at IS NULL',
  out_of_contact: `
    SELECT device_id FROM device_agents
    WHERE connected_at IS NOT NULL AND last_check_in_at <= $1::timestamptz - interval '7 days'`,
  // A customer stays locked until an unlock arrives, so this condition has no time limit.
  unlock_undelivered: buildUndeliveredSelect("type = 'unlock'"),
  command_undelivered: buildUndeliveredSelect(
    "type IN ('lock', 'release', 'message') AND issued_at > $1::timestamptz - interval '30 days'",
  ),
  command_pending: `
    SELECT device_id FROM commands WHERE company_id = $2 AND state = 'pending' AND expires_at > $1`,
};

export function buildConditionPredicate(condition) {
  return `status IN ('active', 'locked') AND id IN (${DEVICE_ID_SELECTS[condition]})`;
}
