CREATE TABLE back_office_sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX back_office_sessions_by_user ON back_office_sessions (user_id);

-- An administrator has at most one setup link: a new one replaces it.
CREATE TABLE setup_links (
  user_id uuid PRIMARY KEY REFERENCES users,
  token_hash bytea NOT NULL UNIQUE,
  -- Null for a link from an operator's command.
  created_by uuid REFERENCES users,
  expires_at timestamptz(3) NOT NULL
);
