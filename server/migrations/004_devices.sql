CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS btree_gin;

CREATE TABLE devices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL,
  store_id uuid NOT NULL,
  draft_id uuid NOT NULL,
  imei imei NOT NULL,
  brand text NOT NULL,
  model text NOT NULL,
  customer_ref text NOT NULL CHECK (char_length(customer_ref) BETWEEN 1 AND 64),
  -- The result of buildSearchText, so that the server and the app's cache match the same queries.
  search_text text NOT NULL,
  status text NOT NULL DEFAULT 'enrolling'
    CHECK (status IN ('enrolling', 'active', 'locked', 'released', 'rejected')),
  enrolled_by uuid NOT NULL,
  enrolled_at timestamptz(3) NOT NULL,
  enrollment_expires_at timestamptz(3) NOT NULL,
  released_at timestamptz(3),
  FOREIGN KEY (company_id, store_id) REFERENCES stores (company_id, id),
  FOREIGN KEY (company_id, enrolled_by) REFERENCES users (company_id, id),
  CHECK ((status = 'released') = (released_at IS NOT NULL))
);
CREATE UNIQUE INDEX one_managed_device_per_imei ON devices (imei)
  WHERE status IN ('enrolling', 'active', 'locked');
CREATE UNIQUE INDEX one_device_per_draft ON devices (enrolled_by, draft_id) WHERE status <> 'rejected';
CREATE INDEX devices_by_store ON devices (store_id, enrolled_at, id);
CREATE INDEX devices_by_store_status ON devices (store_id, status, enrolled_at, id)
  INCLUDE (company_id, enrollment_expires_at);
CREATE INDEX devices_by_search_text ON devices USING gin (store_id, search_text gin_trgm_ops);

-- An enrollment expires when it is read, whether or not its row has been updated yet.
CREATE FUNCTION get_device_status(status text, enrollment_expires_at timestamptz, now timestamptz)
  RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN CASE WHEN status = 'enrolling' AND enrollment_expires_at <= now THEN 'rejected' ELSE status END;

CREATE TABLE device_photos (
  device_id uuid NOT NULL REFERENCES devices,
  kind text NOT NULL CHECK (kind IN ('front', 'back', 'imei', 'box')),
  bytes integer NOT NULL CHECK (bytes > 0),
  PRIMARY KEY (device_id, kind)
);

-- One row per device that has become active. Every check-in rewrites its row, so the table is
-- apart from devices and its wide indexes, and leaves page space for heap-only updates.
CREATE TABLE device_agents (
  device_id uuid PRIMARY KEY REFERENCES devices,
  token_hash bytea UNIQUE,
  activation_code_hash bytea,
  activation_code_expires_at timestamptz(3),
  connected_at timestamptz(3),
  last_check_in_at timestamptz(3),
  CHECK ((activation_code_hash IS NULL) = (activation_code_expires_at IS NULL))
) WITH (fillfactor = 85);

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

-- A command expires when it is read, whether or not its row has been updated yet.
CREATE FUNCTION get_command_state(state text, expires_at timestamptz, now timestamptz)
  RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN CASE WHEN state = 'pending' AND expires_at <= now THEN 'expired' ELSE state END;
