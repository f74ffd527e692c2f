import { recordCompanyEvent } from '../audit/auditService.js';
import { readTable } from '../csv/readTable.js';
import { insertBlocklistEntries, insertSupportedTacs, lockCatalog } from './catalogQueries.js';
import { BLOCKLIST_COLUMNS, MODEL_COLUMNS } from './importColumns.js';

const INSERT_BATCH_SIZE = 5000;

export async function importModels(context, actor, bytes) {
  const rows = await readTable(bytes, MODEL_COLUMNS, createTacConflictFinder());
  return saveRows(context, actor, { action: 'model.imported', rows }, insertSupportedTacs);
}

export async function importBlocklist(context, actor, bytes) {
  const rows = await readTable(bytes, BLOCKLIST_COLUMNS);
  return saveRows(context, actor, { action: 'blocklist.imported', rows }, insertBlocklistEntries);
}

/** A row whose TAC or IMEI is already listed counts as a duplicate and changes nothing. */
function saveRows({ database, clock }, actor, { action, rows }, insertRows) {
  return database.runTransaction(async (transaction) => {
    await lockCatalog(transaction, actor.companyId);
    const now = clock.now();
    let importedCount = 0;
    for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
      const batch = rows.slice(offset, offset + INSERT_BATCH_SIZE);
      importedCount += await insertRows(transaction, actor.companyId, batch, now);
    }

    const counts = { importedCount, duplicateCount: rows.length - importedCount };
    await recordCompanyEvent(transaction, actor, { action, details: counts, at: now });
    return counts;
  });
}

function createTacConflictFinder() {
  const modelKeysByTac = new Map();
  return ({ tac, brand, model }) => {
    const modelKey = `${brand}\n${model}`.toLowerCase();
    if (!modelKeysByTac.has(tac)) modelKeysByTac.set(tac, modelKey);
    if (modelKeysByTac.get(tac) === modelKey) return null;
    return { reason: 'conflicting_tac', column: 'tac', value: tac };
  };
}
