import { DEMO_COMPANIES } from './demoCompanies.js';
import { renderDemoPhotos, writeDemoPhotos } from './demoPhotos.js';
import { generateDevices } from './generateDevices.js';
import { seedCatalog } from './seedCatalog.js';
import { findDemoCompany } from './seedCompanies.js';
import { seedDevices } from './seedDevices.js';
import { seedEmployees } from './seedEmployees.js';

/**
 * Fills the demo companies in one transaction, unless that has been done. Returns whether it did.
 * The photos are written on every call, because the database can outlive `photoDirectory`.
 */
export async function seedDemoData({ context, photoDirectory }) {
  const { database, clock, config } = context;
  const now = clock.now();
  const fleets = DEMO_COMPANIES.map((_, companyIndex) => generateDevices(companyIndex, now));
  const photos = await renderDemoPhotos();
  writeDemoPhotos(photoDirectory, fleets.flat(), photos);
  if (await hasDevice(database, fleets[0][0].id)) return false;

  await database.runTransaction(async (transaction) => {
    for (const [companyIndex, devices] of fleets.entries()) {
      const company = await loadCompany(transaction, companyIndex);
      const userIdsByEmail = await seedEmployees(transaction, company, { config, now });
      await seedDevices(transaction, { ...company, userIdsByEmail }, devices, photos);
      await seedCatalog(transaction, company, now);
    }
  });
  return true;
}

async function hasDevice(executor, deviceId) {
  return (await executor.queryRow('SELECT id FROM devices WHERE id = $1', [deviceId])) !== null;
}

/** The company with its `index`, and with `storeIds` in the order of DEMO_COMPANIES. */
async function loadCompany(executor, index) {
  const company = await findDemoCompany(executor, index);
  const stores = await executor.queryRows(
    'SELECT id FROM stores WHERE company_id = $1 ORDER BY array_position($2, name)',
    [company.id, DEMO_COMPANIES[index].stores.map(({ name }) => name)],
  );
  return { ...company, index, storeIds: stores.map(({ id }) => id) };
}
