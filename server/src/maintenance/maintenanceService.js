import { HOUR_MS } from '@tenlo/domain/durations';
import { deleteRejectedPhotos } from '../photos/photoService.js';
import {
  deleteExpiredRows,
  selectRejectedDevicesWithPhotos,
  updateOverdueRows,
} from './maintenanceQueries.js';

/** Frees storage across all companies. No rule depends on it, and any instance may run it. */
export async function runMaintenance(context) {
  const { database, clock } = context;
  await deleteExpiredRows(database, clock.now());
  await updateOverdueRows(database, clock.now());
  for (const { id } of await selectRejectedDevicesWithPhotos(database)) {
    await deleteRejectedPhotos(context, id);
  }
}

export async function scheduleMaintenance(server, { context }) {
  const timer = setInterval(() => {
    runMaintenance(context).catch((error) => server.log.warn({ err: error }, 'Maintenance failed'));
  }, HOUR_MS);
  server.addHook('onClose', async () => clearInterval(timer));
}
