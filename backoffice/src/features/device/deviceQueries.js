// These queries poll, because a phone can connect or report a result at any moment.
import { PANEL_PAGE_SIZE, POLL_INTERVAL_MS, usePagedList, useResource } from '../../api/queries';

export function useDevice(deviceId) {
  return useResource(`/devices/${encodeURIComponent(deviceId)}`, {
    refetchInterval: ({ state }) => state.data && POLL_INTERVAL_MS,
  });
}

export function useDeviceCommands(deviceId) {
  return usePagedList(`/devices/${deviceId}/commands`, {
    listName: 'commands',
    query: { limit: PANEL_PAGE_SIZE },
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useDeviceHistory(deviceId) {
  return usePagedList('/audit-events', {
    listName: 'auditEvents',
    query: { deviceId, limit: PANEL_PAGE_SIZE },
    refetchInterval: POLL_INTERVAL_MS,
  });
}
