-- The number of devices per store and status, which triggers keep true for every writer. It omits
-- `enrolling`, because time alone changes that status.
CREATE TABLE device_counts (
  company_id uuid NOT NULL,
  store_id uuid NOT NULL,
  status text NOT NULL,
  device_count integer NOT NULL,
  PRIMARY KEY (company_id, store_id, status),
  FOREIGN KEY (company_id, store_id) REFERENCES stores (company_id, id)
);

CREATE FUNCTION update_device_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  increments device_counts[];
  decrements device_counts[];
BEGIN
  IF TG_OP <> 'DELETE' THEN
    increments := ARRAY(SELECT (company_id, store_id, status, count(*))::device_counts
                        FROM new_devices GROUP BY company_id, store_id, status);
  END IF;
  IF TG_OP <> 'INSERT' THEN
    decrements := ARRAY(SELECT (company_id, store_id, status, -count(*))::device_counts
                        FROM old_devices GROUP BY company_id, store_id, status);
  END IF;

  INSERT INTO device_counts
  SELECT company_id, store_id, status, sum(device_count) FROM unnest(increments || decrements)
  WHERE status <> 'enrolling'
  GROUP BY company_id, store_id, status HAVING sum(device_count) <> 0
  -- Rows are locked in this order, so a concurrent lock and unlock cannot deadlock.
  ORDER BY company_id, store_id, status
  ON CONFLICT (company_id, store_id, status)
    DO UPDATE SET device_count = device_counts.device_count + excluded.device_count;
  RETURN NULL;
END $$;

CREATE TRIGGER count_inserted_devices AFTER INSERT ON devices
  REFERENCING NEW TABLE AS new_devices
  FOR EACH STATEMENT EXECUTE FUNCTION update_device_counts();

CREATE TRIGGER count_updated_devices AFTER UPDATE ON devices
  REFERENCING OLD TABLE AS old_devices NEW TABLE AS new_devices
  FOR EACH STATEMENT EXECUTE FUNCTION update_device_counts();

CREATE TRIGGER count_deleted_devices AFTER DELETE ON devices
  REFERENCING OLD TABLE AS old_devices
  FOR EACH STATEMENT EXECUTE FUNCTION update_device_counts();
