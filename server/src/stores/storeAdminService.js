import { ApiError, createNotFoundError } from '@tenlo/domain/errors';
import { recordAuditEvent } from '../audit/auditService.js';
import { buildPage } from '../http/pagination.js';
import { selectStoreNames, selectStores, updateStore } from './storeAdminQueries.js';
import { insertStore } from './storeQueries.js';

export async function listStores({ database }, actor, filter) {
  const rows = await selectStores(database, actor.companyId, filter);
  const { items, nextCursor } = buildPage(rows, filter.limit, ({ name, id }) => [name, id]);
  return { stores: items, nextCursor };
}

export async function listStoreNames({ database }, actor) {
  return { stores: await selectStoreNames(database, actor.companyId) };
}

/** Returns `{ id, name }` of each store, or throws unless the company has all of `storeIds`. */
export async function loadStores(executor, companyId, storeIds) {
  const stores = await selectStoreNames(executor, companyId, storeIds);
  if (stores.length !== new Set(storeIds).size) throw createNotFoundError();
  return stores;
}

export function createStore(context, actor, fields) {
  return saveStore(context, actor, { action: 'store.created', fields }, (transaction) =>
    insertStore(transaction, actor.companyId, fields),
  );
}

export function replaceStore(context, actor, storeId, fields) {
  return saveStore(context, actor, { action: 'store.updated', fields }, (transaction) =>
    updateStore(transaction, actor.companyId, storeId, fields),
  );
}

function saveStore({ database, clock }, actor, { action, fields }, writeRow) {
  return database.runTransaction(async (transaction) => {
    const store = await writeRow(transaction).catch((error) => {
      if (error.constraint !== 'one_store_per_name') throw error;
      throw new ApiError('duplicate_entry', `Another store has the name ${fields.name}`, {
        field: 'name',
      });
    });
    if (!store) throw createNotFoundError();

    const event = { action, targetId: store.id, details: fields, at: clock.now() };
    await recordAuditEvent(transaction, actor, event);
    return store;
  });
}
