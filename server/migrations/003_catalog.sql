CREATE DOMAIN imei AS text COLLATE "C" CHECK (VALUE ~ '^[0-9]{15}$');
CREATE DOMAIN tac AS text COLLATE "C" CHECK (VALUE ~ '^[0-9]{8}$');

CREATE TABLE supported_tacs (
  company_id uuid NOT NULL REFERENCES companies,
  tac tac NOT NULL,
  brand text NOT NULL CHECK (char_length(brand) BETWEEN 1 AND 120),
  model text NOT NULL CHECK (char_length(model) BETWEEN 1 AND 120),
  PRIMARY KEY (company_id, tac)
);
CREATE INDEX supported_tacs_by_model ON supported_tacs (company_id, lower(brand), lower(model), tac);

CREATE TABLE blocklist_entries (
  company_id uuid NOT NULL REFERENCES companies,
  imei imei NOT NULL,
  note text,
  -- normalizeSearchText(note), stored because normalizing 500,000 notes per search takes too long.
  search_text text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (company_id, imei)
);
CREATE INDEX blocklist_entries_by_date ON blocklist_entries (company_id, created_at, imei)
  INCLUDE (search_text);

-- TACs that a store tried to enroll and that were refused as unknown_model.
CREATE TABLE refused_tacs (
  company_id uuid NOT NULL REFERENCES companies,
  tac tac NOT NULL,
  attempt_count integer NOT NULL DEFAULT 1,
  last_store_id uuid NOT NULL,
  last_refused_at timestamptz(3) NOT NULL,
  PRIMARY KEY (company_id, tac),
  FOREIGN KEY (company_id, last_store_id) REFERENCES stores (company_id, id)
);
