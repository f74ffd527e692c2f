-- The overview counts the agents and commands that need attention. The derived columns
-- device_agents.managing_company_id and commands.is_superseded let it do so without joining each
-- row to its device, and these triggers keep them true for every writer.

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
