export function createDeviceService(http) {
  return {
    getDevice: (deviceId) => http.get(`/devices/${deviceId}`),
  };
}
