import { insertBlocklistEntries } from '@tenlo/server/src/catalog/catalogQueries.js';
import { subtractBusinessDays } from './businessTime.js';
import { DEMO_MODELS, buildImei } from './demoCompanies.js';
import { insertRows } from './insertRows.js';

const REFUSED_TACS = [
  { tac: '35328711', attemptCount: 7, storeIndex: 0, ageDays: 0.3 },
  { tac: '86412506', attemptCount: 3, storeIndex: 1, ageDays: 2.6 },
  { tac: '35774219', attemptCount: 1, storeIndex: 0, ageDays: 9.1 },
];

const BLOCKLIST_NOTES = {
  es: ['Reportado como robado', 'Faltante en el envío del proveedor', 'Equipo de exhibición'],
  en: ['Reported stolen', 'Missing from a supplier shipment', 'Display unit'],
};
const BLOCKLIST_SERIAL_NUMBER = 871_340;
const BLOCKLIST_AGE_DAYS = 18.5;

/** Adds the TACs that stores were refused, and blocklist entries with notes. */
export async function seedCatalog(transaction, company, now) {
  const refusedTacRows = REFUSED_TACS.map(({ tac, attemptCount, storeIndex, ageDays }) => ({
    company_id: company.id,
    tac,
    attempt_count: attemptCount,
    last_store_id: company.storeIds[storeIndex],
    last_refused_at: subtractBusinessDays(now, ageDays),
  }));
  await insertRows(transaction, 'refused_tacs', refusedTacRows);

  const entries = BLOCKLIST_NOTES[company.locales[0]].map((note, index) => ({
    imei: buildImei(BLOCKLIST_SERIAL_NUMBER + index, DEMO_MODELS[index].tac),
    note,
  }));
  const createdAt = subtractBusinessDays(now, BLOCKLIST_AGE_DAYS);
  await insertBlocklistEntries(transaction, company.id, entries, createdAt);
}
