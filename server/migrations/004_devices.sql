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
-- An index-only scan visits each table page that has changed since the last vacuum. By default
-- that is most of them: autovacuum waits until a fifth of the rows have changed.
ALTER TABLE devices SET (
  autovacuum_vacuum_scale_factor = 0.001,
  autovacuum_vacuum_insert_scale_factor = 0.001
);
CREATE UNIQUE INDEX one_managed_device_per_imei ON devices (imei)
  WHERE status IN ('enrolling', 'active', 'locked');
CREATE UNIQUE INDEX one_device_per_draft ON devices (enrolled_by, draft_id) WHERE status <> 'rejected';
CREATE INDEX devices_by_imei ON devices (imei);
CREATE INDEX devices_by_release ON devices (company_id, released_at) WHERE released_at IS NOT NULL;
-- Every search reads the whole pending list, so its limit (in kB) is far below the default.
CREATE INDEX devices_by_search_text ON devices USING gin (store_id, search_text gin_trgm_ops)
  WITH (gin_pending_list_limit = 256);

-- These two hold every column that a list filters by, so a search that is too short or too common
-- for the trigram index scans them without the table.
CREATE INDEX devices_by_store ON devices (store_id, enrolled_at, id)
  INCLUDE (company_id, enrollment_expires_at, search_text, status);
CREATE INDEX devices_by_company ON devices (company_id, enrolled_at, id)
  INCLUDE (enrollment_expires_at, search_text, status);
-- The other statuses are common enough that a scan of the two above soon fills a page.
CREATE INDEX incomplete_devices ON devices (company_id, status, store_id)
  INCLUDE (id, enrolled_at, enrollment_expires_at, search_text)
  WHERE status IN ('enrolling', 'rejected');

-- An enrollment expires when it is read, whether or not its row has been updated yet.
CREATE FUNCTION get_device_status(status text, enrollment_expires_at timestamptz, now timestamptz)
  RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN CASE WHEN status = 'enrolling' AND enrollment_expires_at <= now THEN 'rejected' ELSE status END;

CREATE TABLE device_photos (
  device_id uuid NOT NULL REFERENCES devices,
  kind text NOT NULL CHECK (kind IN ('front', 'back', 'imei', 'box')),
  bytes integer NOT NULL CHECK (bytes > 0),
  PRIMARY KEY (device_id, kind) INCLUDE (bytes)
);
