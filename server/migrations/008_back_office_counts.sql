-- The overview counts the agents and commands that need attention. These derived columns let it do
-- so without joining each one to its device, and the triggers keep them true for every writer.

-- The company of an active or locked device. Null once the device is released.
ALTER TABLE device_agents ADD COLUMN managing_company_id uuid;

-- True for an undelivered command once its device is released or a later command replaces it.
-- A message replaces a message; a lock, unlock or release replaces any of those three.
ALTER TABLE commands ADD COLUMN is_superseded boolean NOT NULL DEFAULT false;

CREATE FUNCTION set_managing_company() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT company_id INTO NEW.managing_company_id FROM devices
  WHERE id = NEW.device_id AND status <> 'released';
  RETURN NEW;
END $$;

CREATE TRIGGER set_managing_company BEFORE INSERT ON device_agents
  FOR EACH ROW EXECUTE FUNCTION set_managing_company();

CREATE FUNCTION supersede_earlier_commands() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE commands SET is_superseded = true
  WHERE device_id = NEW.device_id AND sequence_number < NEW.sequence_number
    AND (type = 'message') = (NEW.type = 'message') AND state <> 'delivered' AND NOT is_superseded;
  RETURN NULL;
END $$;

CREATE TRIGGER supersede_earlier_commands AFTER INSERT ON commands
  FOR EACH ROW EXECUTE FUNCTION supersede_earlier_commands();

CREATE FUNCTION clear_released_device() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE device_agents SET managing_company_id = NULL WHERE device_id = NEW.id;
  UPDATE commands SET is_superseded = true WHERE device_id = NEW.id AND state <> 'delivered';
  RETURN NULL;
END $$;

CREATE TRIGGER clear_released_device AFTER UPDATE OF status ON devices
  FOR EACH ROW WHEN (NEW.status = 'released') EXECUTE FUNCTION clear_released_device();

UPDATE device_agents SET managing_company_id = d.company_id
FROM devices d WHERE d.id = device_id AND d.status <> 'released';

UPDATE commands c SET is_superseded = true
WHERE state <> 'delivered' AND (
  EXISTS (SELECT FROM devices WHERE id = c.device_id AND status = 'released')
  OR EXISTS (SELECT FROM commands later
             WHERE later.device_id = c.device_id AND later.sequence_number > c.sequence_number
               AND (later.type = 'message') = (c.type = 'message')));

DROP INDEX unconnected_agents, undelivered_commands_by_company;
CREATE INDEX unconnected_agents ON device_agents (managing_company_id, device_id)
  WHERE connected_at IS NULL;
CREATE INDEX undelivered_commands_by_company ON commands (company_id, type, issued_at)
  INCLUDE (device_id, state, expires_at)
  WHERE state <> 'delivered' AND NOT is_superseded AND error IS DISTINCT FROM 'cancelled';

-- fold_text(note), stored because folding 500,000 notes for each search takes too long.
ALTER TABLE blocklist_entries ADD COLUMN folded_note text;
UPDATE blocklist_entries SET folded_note = fold_text(note) WHERE note IS NOT NULL;
