CREATE DOMAIN email_address AS text CHECK (VALUE = lower(btrim(VALUE)));

CREATE TABLE face_templates (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  model_version text NOT NULL,
  ciphertext bytea NOT NULL,
  created_at timestamptz(3) NOT NULL
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  -- The WebAuthn user handle of the user's app passkeys.
  auth_subject uuid NOT NULL UNIQUE,
  -- Both are null once a deletion request is completed.
  name text CHECK (char_length(name) BETWEEN 1 AND 120),
  email email_address UNIQUE,
  role_id uuid NOT NULL,
  permission_overrides jsonb NOT NULL DEFAULT '{}',
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'disabled', 'deletion_requested')),
  locale locale NOT NULL,
  theme text NOT NULL DEFAULT 'system' CHECK (theme IN ('light', 'dark', 'system')),
  data_consent_at timestamptz(3),
  face_consent_at timestamptz(3),
  face_consent boolean GENERATED ALWAYS AS (face_consent_at IS NOT NULL) STORED,
  face_template_ref uuid UNIQUE REFERENCES face_templates ON DELETE SET NULL,
  -- The one installation that may enroll a face without an administrator's approval.
  trusted_installation_hash bytea,
  -- The installation that an administrator approved, and until when.
  approved_installation_hash bytea,
  face_approval_expires_at timestamptz(3),
  face_locked_until timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, role_id) REFERENCES roles (company_id, id),
  CONSTRAINT identity_required
    CHECK (status = 'deletion_requested' OR (name IS NOT NULL AND email IS NOT NULL)),
  CONSTRAINT face_consent_needs_data_consent
    CHECK (face_consent_at IS NULL OR data_consent_at IS NOT NULL),
  CONSTRAINT face_template_needs_consent
    CHECK (face_template_ref IS NULL OR face_consent_at IS NOT NULL),
  CONSTRAINT face_approval_needs_installation
    CHECK ((approved_installation_hash IS NULL) = (face_approval_expires_at IS NULL))
);

CREATE TABLE user_stores (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  store_id uuid NOT NULL,
  last_validated_at timestamptz(3),
  PRIMARY KEY (user_id, store_id),
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id),
  FOREIGN KEY (company_id, store_id) REFERENCES stores (company_id, id)
);
CREATE INDEX user_stores_by_store ON user_stores (store_id);

CREATE TABLE invitations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  code_hash bytea NOT NULL UNIQUE,
  email email_address NOT NULL,
  role_id uuid NOT NULL,
  locale locale NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'accepted', 'expired', 'revoked')),
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  -- Null until the SMTP server has accepted the email with the current code.
  delivered_at timestamptz(3),
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, role_id) REFERENCES roles (company_id, id)
);
CREATE INDEX invitations_by_company ON invitations (company_id, created_at, id);
CREATE INDEX invitations_by_email ON invitations (company_id, email);

CREATE TABLE invitation_stores (
  company_id uuid NOT NULL,
  invitation_id uuid NOT NULL,
  store_id uuid NOT NULL,
  PRIMARY KEY (invitation_id, store_id),
  FOREIGN KEY (company_id, invitation_id) REFERENCES invitations (company_id, id) ON DELETE CASCADE,
  FOREIGN KEY (company_id, store_id) REFERENCES stores (company_id, id)
);

CREATE TABLE email_codes (
  -- A keyed hash, since anyone can request a code for any address.
  email_hash bytea PRIMARY KEY,
  code_hash bytea NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE passkeys (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  audience text NOT NULL CHECK (audience IN ('app', 'back_office')),
  credential_id text NOT NULL UNIQUE,
  public_key bytea NOT NULL,
  signature_count bigint NOT NULL,
  created_at timestamptz(3) NOT NULL,
  last_used_at timestamptz(3)
);
CREATE INDEX passkeys_by_user ON passkeys (user_id);

CREATE TABLE passkey_challenges (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  audience text NOT NULL CHECK (audience IN ('app', 'back_office')),
  -- Set for a registration, null for a sign-in.
  user_handle uuid,
  challenge text NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE app_tokens (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users,
  installation_hash bytea NOT NULL,
  -- Null until this token has passed a face check.
  face_check_expires_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX app_tokens_by_user ON app_tokens (user_id);

CREATE TABLE store_sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_id uuid NOT NULL UNIQUE REFERENCES app_tokens ON DELETE CASCADE,
  user_id uuid NOT NULL,
  store_id uuid NOT NULL,
  distance_m integer NOT NULL,
  accuracy_m double precision,
  validated_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  -- Unassigning a store ends the user's sessions there.
  FOREIGN KEY (user_id, store_id) REFERENCES user_stores ON DELETE CASCADE
);
CREATE INDEX store_sessions_by_assignment ON store_sessions (user_id, store_id);

CREATE TABLE face_checks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  -- Null while the attempt is reserved and inference runs.
  result text CHECK (result IN ('pass', 'fail', 'spoof')),
  score double precision,
  at timestamptz(3) NOT NULL
);
CREATE INDEX face_checks_by_user ON face_checks (user_id, at);

CREATE TABLE consent_records (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  data_consent boolean NOT NULL,
  face_consent boolean NOT NULL,
  policy_version text NOT NULL,
  locale locale NOT NULL,
  at timestamptz(3) NOT NULL
);

CREATE TABLE deletion_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL,
  user_id uuid NOT NULL UNIQUE,
  state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'done')),
  requested_at timestamptz(3) NOT NULL,
  completed_at timestamptz(3),
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id),
  CHECK ((state = 'done') = (completed_at IS NOT NULL))
);

CREATE TABLE rate_limit_events (
  -- A keyed hash of the limit's name and the email or client address.
  key_hash bytea NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX rate_limit_events_by_key ON rate_limit_events (key_hash, expires_at);
