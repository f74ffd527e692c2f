CREATE TABLE audit_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  company_id uuid NOT NULL REFERENCES companies,
  -- Null when a phone's agent or an operator's command caused the event.
  user_id uuid,
  action text NOT NULL,
  target_id uuid NOT NULL,
  device_id uuid REFERENCES devices,
  -- Never holds a person's name or email address: events outlive account deletion.
  details jsonb NOT NULL DEFAULT '{}',
  at timestamptz(3) NOT NULL,
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id)
);
CREATE INDEX audit_events_by_company ON audit_events (company_id, at, sequence_number);
CREATE INDEX audit_events_by_action ON audit_events (company_id, action, at, sequence_number);
CREATE INDEX audit_events_by_user ON audit_events (user_id, at, sequence_number);
CREATE INDEX audit_events_by_device ON audit_events (device_id) WHERE device_id IS NOT NULL;
