import { DAY_MS, MINUTE_MS } from '@tenlo/domain/durations';
import { deleteRejectedPhotos } from '../photos/photoService.js';
import {
  deleteExpiredRows,
  deleteUnusedInvitations,
  selectRejectedDevicesWithPhotos,
  updateOverdueRows,
} from './maintenanceQueries.js';

const MAINTENANCE_INTERVAL_MS = 15 * MINUTE_MS;
const INVITATION_RETENTION_MS = 90 * DAY_MS;

/** Frees storage across all companies. No rule depends on it, and any instance may run it. */
export async function runMaintenance(context) {
  const { database, clock } = context;
  const now = clock.now();
  await deleteExpiredRows(database, now);
  await deleteUnusedInvitations(database, new Date(now - INVITATION_RETENTION_MS));
  await updateOverdueRows(database, now);
  for (const { id } of await selectRejectedDevicesWithPhotos(database)) {
    await deleteRejectedPhotos(context, id);
  }
}

export async function scheduleMaintenance(server, { context }) {
  const timer = setInterval(() => {
    runMaintenance(context).catch((error) => server.log.warn({ err: error }, 'Maintenance failed'));
  }, MAINTENANCE_INTERVAL_MS);
  server.addHook('onClose', async () => clearInterval(timer));
}
