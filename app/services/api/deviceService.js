import { getPhotoPath } from '@tenlo/domain/devices';

export function createDeviceService(http) {
  return {
    listDevices: (params, signal) => http.get('/devices', { params, signal }),
    getDevice: (deviceId, signal) => http.get(`/devices/${deviceId}`, { signal }),
    issueActivationCode: (deviceId) => http.post(`/devices/${deviceId}/activation-code`),

    getPhotoSource: (deviceId, kind) => http.getImageSource(getPhotoPath(deviceId, kind)),
    getThumbnailSource: (deviceId, kind) =>
      http.getImageSource(`${getPhotoPath(deviceId, kind)}?size=thumbnail`),

    listCommands: (deviceId, params, signal) =>
      http.get(`/devices/${deviceId}/commands`, { params, signal }),
    issueCommand: (deviceId, command, idempotencyKey) =>
      http.post(`/devices/${deviceId}/commands`, command, {
        headers: { 'Idempotency-Key': idempotencyKey },
      }),
    cancelCommand: (deviceId, commandId) =>
      http.post(`/devices/${deviceId}/commands/${commandId}/cancel`),
  };
}
