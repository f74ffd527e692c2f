import { getPhotoPath } from '@tenlo/domain/devices';
import { SECOND_MS } from '@tenlo/domain/durations';

// Enough for a 500 KB photo at 50 kbit/s.
const UPLOAD_TIMEOUT_MS = 90 * SECOND_MS;

export function createEnrollmentService(http) {
  return {
    checkEligibility: (imei) => http.post('/eligibility', { imei }),
    createDevice: (fields) => http.post('/devices', fields),
    uploadPhoto: (deviceId, kind, jpegBuffer) =>
      http.put(getPhotoPath(deviceId, kind), jpegBuffer, {
        headers: { 'Content-Type': 'image/jpeg' },
        timeout: UPLOAD_TIMEOUT_MS,
      }),
    abandonDevice: (deviceId) => http.delete(`/devices/${deviceId}`),
  };
}
