export function upsertPhoto(executor, { deviceId, kind, bytes }) {
  return executor.execute(
    `INSERT INTO device_photos (device_id, kind, bytes) VALUES ($1, $2, $3)
     ON CONFLICT (device_id, kind) DO UPDATE SET bytes = $3`,
    [deviceId, kind, bytes],
  );
}

export function deletePhotoRows(executor, deviceId) {
  return executor.execute('DELETE FROM device_photos WHERE device_id = $1', [deviceId]);
}
