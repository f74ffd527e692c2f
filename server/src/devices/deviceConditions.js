import { OUT_OF_CONTACT_MS } from '@tenlo/domain/backOffice';

/** Devices with a command that failed or expired, and that nobody cancelled or sent again. */
function buildUndeliveredSelect(commandPredicate) {
  return `
    SELECT DISTINCT device_id FROM commands
    WHERE company_id = $2 AND ${commandPredicate}
      AND state <> 'delivered' AND NOT is_superseded AND error IS DISTINCT FROM 'cancelled'
      AND (state <> 'pending' OR expires_at <= $1)`;
}

/**
 * For each of DEVICE_CONDITIONS, the SQL that selects the ids of its devices. The overview counts
 * them and the device list filters by them. $1 must be the current time, and $2 the company.
 */
export const DEVICE_IDS_BY_CONDITION = {
  never_connected: `
    SELECT device_id FROM device_agents WHERE managing_company_id = $2 AND connected_at IS NULL`,
  // A table scan: an index on last_check_in_at would slow down every check-in.
  out_of_contact: `
    SELECT device_id FROM device_agents
    WHERE last_check_in_at <= $1::timestamptz - interval '${OUT_OF_CONTACT_MS} milliseconds'
      AND managing_company_id = $2 AND connected_at IS NOT NULL`,
  // A customer stays locked until an unlock arrives, so this condition has no time limit.
  unlock_undelivered: buildUndeliveredSelect("type = 'unlock'"),
  command_undelivered: buildUndeliveredSelect(
    "type IN ('lock', 'release', 'message') AND issued_at > $1::timestamptz - interval '30 days'",
  ),
  command_pending: `
    SELECT device_id FROM commands WHERE company_id = $2 AND state = 'pending' AND expires_at > $1`,
};
