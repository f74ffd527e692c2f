import { recordCompanyEvent } from '../audit/auditService.js';
import { MAX_REPORTED_ERRORS, createInvalidRowsError } from '../csv/importErrors.js';
import { readTable } from '../csv/readTable.js';
import { insertBlocklistEntries, insertSupportedTacs, lockCatalog } from './catalogQueries.js';
import { BLOCKLIST_COLUMNS, MODEL_COLUMNS } from './importColumns.js';
import { selectConflictingTacs } from './importQueries.js';

const BATCH_SIZE = 5000;

/**
 * A listed TAC keeps its model. Where the file names another, the result lists it in `conflicts`.
 * That is no error, because TAC databases spell one model in many ways: "A58" and "A58 4G".
 */
export async function importModels(context, actor, bytes) {
  const entries = await readTable(bytes, MODEL_COLUMNS);
  assertOneModelPerTac(entries);
  const action = 'model.imported';
  const counts = await saveEntries(context, actor, { action, entries }, insertSupportedTacs);
  if (counts.duplicateCount === 0) return counts;

  const conflicts = [];
  for (const batch of splitIntoBatches(entries)) {
    conflicts.push(...(await selectConflictingTacs(context.database, actor.companyId, batch)));
  }
  if (conflicts.length === 0) return counts;
  return {
    ...counts,
    conflictCount: conflicts.length,
    conflicts: conflicts.slice(0, MAX_REPORTED_ERRORS),
  };
}

export async function importBlocklist(context, actor, bytes) {
  const entries = await readTable(bytes, BLOCKLIST_COLUMNS);
  const action = 'blocklist.imported';
  return saveEntries(context, actor, { action, entries }, insertBlocklistEntries);
}

/** An entry whose TAC or IMEI is already listed counts as a duplicate and changes nothing. */
function saveEntries({ database, clock }, actor, { action, entries }, insertEntries) {
  return database.runTransaction(async (transaction) => {
    await lockCatalog(transaction, actor.companyId);
    const now = clock.now();
    let importedCount = 0;
    for (const batch of splitIntoBatches(entries)) {
      importedCount += await insertEntries(transaction, actor.companyId, batch, now);
    }

    const counts = { importedCount, duplicateCount: entries.length - importedCount };
    await recordCompanyEvent(transaction, actor, { action, details: counts, at: now });
    return counts;
  });
}

function assertOneModelPerTac(entries) {
  const modelKeysByTac = new Map();
  const errors = [];
  for (const { line, tac, brand, model } of entries) {
    const modelKey = `${brand}\n${model}`.toLowerCase();
    if (!modelKeysByTac.has(tac)) modelKeysByTac.set(tac, modelKey);
    if (modelKeysByTac.get(tac) !== modelKey) {
      errors.push({ line, reason: 'conflicting_tac', column: 'tac', value: tac });
    }
  }
  if (errors.length > 0) throw createInvalidRowsError(errors);
}

function* splitIntoBatches(entries) {
  for (let offset = 0; offset < entries.length; offset += BATCH_SIZE) {
    yield entries.slice(offset, offset + BATCH_SIZE);
  }
}
