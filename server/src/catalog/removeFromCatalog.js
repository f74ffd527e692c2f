import { createNotFoundError } from '@tenlo/domain/errors';
import { recordCompanyEvent } from '../audit/auditService.js';

/** `deleteRows(transaction)` returns the audit event's details, or null when it deleted nothing. */
export function removeFromCatalog({ database, clock }, actor, action, deleteRows) {
  return database.runTransaction(async (transaction) => {
    const details = await deleteRows(transaction);
    if (!details) throw createNotFoundError();
    await recordCompanyEvent(transaction, actor, { action, details, at: clock.now() });
  });
}
