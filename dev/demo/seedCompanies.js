import {
  insertBlocklistEntries,
  insertSupportedTacs,
} from '@tenlo/server/src/catalog/catalogQueries.js';
import { createCompany } from '@tenlo/server/src/companies/companyService.js';
import { selectRoles } from '@tenlo/server/src/roles/roleQueries.js';
import { insertStore } from '@tenlo/server/src/stores/storeQueries.js';
import { subtractBusinessDays } from './businessTime.js';
import { BLOCKLISTED_IMEI, DEMO_COMPANIES, DEMO_MODELS } from './demoCompanies.js';

const COMPANY_AGE_DAYS = 180;

/** Creates each demo company that the database lacks, with its stores, catalogue and blocklist. */
export function seedCompanies({ database, clock }) {
  const createdAt = subtractBusinessDays(clock.now(), COMPANY_AGE_DAYS);
  return database.runTransaction(async (transaction) => {
    for (const [companyIndex, company] of DEMO_COMPANIES.entries()) {
      if (await findDemoCompany(transaction, companyIndex)) continue;

      const { id } = await createCompany(transaction, company, createdAt);
      for (const store of company.stores) await insertStore(transaction, id, store);
      await insertSupportedTacs(transaction, id, DEMO_MODELS);
      await insertBlocklistEntries(transaction, id, [{ imei: BLOCKLISTED_IMEI }], createdAt);
    }
  });
}

/** Returns `{ id, locales, storeIds, roleIds }`, with `roleIds` keyed by role name, or null. */
export async function findDemoCompany(executor, companyIndex) {
  const company = await executor.queryRow(
    `SELECT id, locales, ARRAY(SELECT id FROM stores WHERE company_id = companies.id) AS store_ids
     FROM companies WHERE name = $1 ORDER BY created_at`,
    [DEMO_COMPANIES[companyIndex].name],
  );
  if (!company) return null;
  const roles = await selectRoles(executor, company.id);
  return { ...company, roleIds: Object.fromEntries(roles.map(({ name, id }) => [name, id])) };
}
