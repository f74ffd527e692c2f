import { ApiError } from '@tenlo/domain/errors';
import { recordCompanyEvent } from '../audit/auditService.js';
import { buildPage } from '../http/pagination.js';
import { insertSupportedTacs, lockCatalog } from './catalogQueries.js';
import {
  deleteModel,
  deleteSupportedTac,
  findTacOfOtherModel,
  selectModelTacs,
  selectModels,
} from './modelQueries.js';
import { deleteRefusedTac, selectRefusedTacs } from './refusedTacQueries.js';
import { removeFromCatalog } from './removeFromCatalog.js';

export async function listModels({ database }, actor, filter) {
  const rows = await selectModels(database, actor.companyId, filter);
  const { items, nextCursor } = buildPage(rows, filter.limit, (row) => [row.brand, row.model]);
  return { models: items, nextCursor };
}

export async function listModelTacs({ database }, actor, filter) {
  const rows = await selectModelTacs(database, actor.companyId, filter);
  const { items, nextCursor } = buildPage(rows, filter.limit, ({ tac }) => [tac]);
  return { tacs: items.map(({ tac }) => tac), nextCursor };
}

export async function listRefusedTacs({ database }, actor, page) {
  const rows = await selectRefusedTacs(database, actor.companyId, page);
  const { items, nextCursor } = buildPage(rows, page.limit, (row) => [row.lastRefusedAt, row.tac]);
  return { refusedTacs: items, nextCursor };
}

/** Creates a model, or adds `tacs` to an existing one. */
export function addModelTacs({ database, clock }, actor, { brand, model, tacs }) {
  const { companyId } = actor;
  return database.runTransaction(async (transaction) => {
    await lockCatalog(transaction, companyId);
    const conflict = await findTacOfOtherModel(transaction, companyId, { brand, model, tacs });
    if (conflict) {
      const message = `tac ${conflict.tac} belongs to ${conflict.brand} ${conflict.model}`;
      throw new ApiError('duplicate_entry', message, { field: 'tacs', ...conflict });
    }

    const entries = tacs.map((tac) => ({ tac, brand, model }));
    const importedCount = await insertSupportedTacs(transaction, companyId, entries);
    if (importedCount > 0) {
      await recordCompanyEvent(transaction, actor, {
        action: 'model.added',
        details: { brand, model, tacCount: importedCount },
        at: clock.now(),
      });
    }
    return { importedCount, duplicateCount: tacs.length - importedCount };
  });
}

export function removeModel(context, actor, { brand, model }) {
  return removeFromCatalog(context, actor, 'model.removed', async (transaction) => {
    const tacCount = await deleteModel(transaction, actor.companyId, { brand, model });
    return tacCount > 0 ? { brand, model, tacCount } : null;
  });
}

export function removeTac(context, actor, tac) {
  return removeFromCatalog(context, actor, 'model.tac_removed', (transaction) =>
    deleteSupportedTac(transaction, actor.companyId, tac),
  );
}

export function dismissRefusedTac(context, actor, tac) {
  return removeFromCatalog(context, actor, 'model.tac_dismissed', (transaction) =>
    deleteRefusedTac(transaction, actor.companyId, tac),
  );
}
