import { ApiError } from '@tenlo/domain/errors';
import { recordCompanyEvent } from '../audit/auditService.js';
import { buildPage } from '../http/pagination.js';
import { deleteBlocklistEntry, selectBlocklistEntries } from './blocklistQueries.js';
import { insertBlocklistEntries } from './catalogQueries.js';
import { removeFromCatalog } from './removeFromCatalog.js';

export async function listBlocklist({ database }, actor, filter) {
  const rows = await selectBlocklistEntries(database, actor.companyId, filter);
  const { items, nextCursor } = buildPage(rows, filter.limit, (row) => [row.createdAt, row.imei]);
  return { entries: items, nextCursor };
}

export function addBlocklistEntry({ database, clock }, actor, entry) {
  const { imei } = entry;
  return database.runTransaction(async (transaction) => {
    const now = clock.now();
    const insertedCount = await insertBlocklistEntries(transaction, actor.companyId, [entry], now);
    if (insertedCount === 0) {
      throw new ApiError('duplicate_entry', `imei ${imei} is already listed`, { field: 'imei' });
    }
    const event = { action: 'blocklist.added', details: { imei }, at: now };
    await recordCompanyEvent(transaction, actor, event);
    return { ...entry, createdAt: now };
  });
}

export function removeBlocklistEntry(context, actor, imei) {
  return removeFromCatalog(context, actor, 'blocklist.removed', (transaction) =>
    deleteBlocklistEntry(transaction, actor.companyId, imei),
  );
}
