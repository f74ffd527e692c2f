-- One row per device that has become active. Every check-in rewrites its row, so the table is
-- apart from devices and its wide indexes, and leaves page space for heap-only updates.
CREATE TABLE device_agents (
  device_id uuid PRIMARY KEY REFERENCES devices,
  -- The company of an active or locked device. Null once the device is released.
  managing_company_id uuid,
  token_hash bytea UNIQUE,
  activation_code_hash bytea,
  activation_code_expires_at timestamptz(3),
  connected_at timestamptz(3),
  last_check_in_at timestamptz(3),
  CHECK ((activation_code_hash IS NULL) = (activation_code_expires_at IS NULL))
) WITH (fillfactor = 85);
CREATE INDEX unconnected_agents ON device_agents (managing_company_id, device_id)
  WHERE connected_at IS NULL;

CREATE TABLE commands (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders the commands of a device; the clocks of several instances could not.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  company_id uuid NOT NULL,
  device_id uuid NOT NULL REFERENCES devices,
  type text NOT NULL CHECK (type IN ('lock', 'unlock', 'message', 'release')),
  text text CHECK (char_length(text) BETWEEN 1 AND 160),
  state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'delivered', 'failed', 'expired')),
  error text,
  -- True for an undelivered command once its device is released or a later command replaces it.
  -- A message replaces a message; a lock, unlock or release replaces any of those three.
  is_superseded boolean NOT NULL DEFAULT false,
  idempotency_key text,
  issued_by uuid NOT NULL,
  issued_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  completed_at timestamptz(3),
  FOREIGN KEY (company_id, issued_by) REFERENCES users (company_id, id),
  CHECK ((type = 'message') = (text IS NOT NULL)),
  CHECK (error IS NULL OR state = 'failed')
);
CREATE UNIQUE INDEX one_pending_status_command_per_device ON commands (device_id)
  WHERE state = 'pending' AND type <> 'message';
CREATE UNIQUE INDEX one_command_per_idempotency_key ON commands (device_id, issued_by, idempotency_key)
  WHERE idempotency_key IS NOT NULL;
CREATE INDEX commands_by_device ON commands (device_id, sequence_number);
CREATE INDEX pending_commands_by_device ON commands (device_id, sequence_number) WHERE state = 'pending';
CREATE INDEX pending_commands_by_company ON commands (company_id, expires_at)
  INCLUDE (issued_at, device_id) WHERE state = 'pending';
CREATE INDEX undelivered_commands_by_company ON commands (company_id, type, issued_at)
  INCLUDE (device_id, state, expires_at)
  WHERE state <> 'delivered' AND NOT is_superseded AND error IS DISTINCT FROM 'cancelled';

-- A command expires when it is read, whether or not its row has been updated yet.
CREATE FUNCTION get_command_state(state text, expires_at timestamptz, now timestamptz)
  RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN CASE WHEN state = 'pending' AND expires_at <= now THEN 'expired' ELSE state END;
