CREATE EXTENSION IF NOT EXISTS unaccent;

-- The form in which names are searched and sorted: without case or accents.
CREATE FUNCTION fold_text(value text) RETURNS text LANGUAGE sql STABLE PARALLEL SAFE
  RETURN lower(unaccent(value));

CREATE FUNCTION contains_text(value text, query text) RETURNS boolean LANGUAGE sql STABLE PARALLEL SAFE
  RETURN strpos(fold_text(value), fold_text(btrim(query))) > 0;

CREATE UNIQUE INDEX one_store_per_name ON stores (company_id, lower(name));
CREATE INDEX user_stores_by_store ON user_stores (store_id);
CREATE INDEX invitations_by_company ON invitations (company_id, created_at, id);
CREATE INDEX invitations_by_email ON invitations (company_id, email);
CREATE INDEX supported_tacs_by_model ON supported_tacs (company_id, lower(brand), lower(model), tac);
CREATE INDEX blocklist_entries_by_date ON blocklist_entries (company_id, created_at, imei);

CREATE INDEX devices_by_company ON devices (company_id, enrolled_at, id);
CREATE INDEX devices_by_company_status ON devices (company_id, status, enrolled_at, id);
CREATE INDEX devices_by_imei ON devices (imei);
CREATE INDEX devices_by_release ON devices (company_id, released_at) WHERE released_at IS NOT NULL;
-- Its keys repeat, so PostgreSQL deduplicates it to a few megabytes that are quick to count.
CREATE INDEX devices_for_counts ON devices (company_id, status, store_id);

CREATE INDEX unconnected_agents ON device_agents (device_id) WHERE connected_at IS NULL;

CREATE INDEX pending_commands_by_company ON commands (company_id, expires_at)
  INCLUDE (issued_at, device_id) WHERE state = 'pending';
CREATE INDEX undelivered_commands_by_company ON commands (company_id, type, issued_at)
  WHERE state <> 'delivered';
