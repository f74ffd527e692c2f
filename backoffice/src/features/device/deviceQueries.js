import { SECOND_MS } from '@tenlo/domain/durations';
import { usePagedList, useResource } from '../../api/queries';

// A phone can connect or report a result at any moment. Polling stops while the tab is hidden.
const POLL_INTERVAL_MS = 3 * SECOND_MS;
const PANEL_PAGE_SIZE = 5;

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
