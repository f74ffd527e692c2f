import { createNotFoundError } from '@tenlo/domain/errors';
import { recordAuditEvent } from '../audit/auditService.js';
import { endBackOfficeAccess } from '../employees/employeeAccessService.js';
import { buildPage } from '../http/pagination.js';
import {
  erasePersonalData,
  lockDeletionRequest,
  markDeletionRequestDone,
  selectDeletionRequests,
} from './deletionRequestQueries.js';

export async function listDeletionRequests({ database }, actor, filter) {
  const rows = await selectDeletionRequests(database, actor.companyId, filter);
  const { items, nextCursor } = buildPage(rows, filter.limit, (row) => [row.requestedAt, row.id]);
  return { deletionRequests: items, nextCursor };
}

/** The face template and the app tokens were already erased when the request was filed. */
export function completeDeletionRequest({ database, clock }, actor, requestId) {
  return database.runTransaction(async (transaction) => {
    const request = await lockDeletionRequest(transaction, actor.companyId, requestId);
    if (!request) throw createNotFoundError();
    if (request.state === 'done') return request;

    const now = clock.now();
    await endBackOfficeAccess(transaction, request.userId);
    await erasePersonalData(transaction, request);
    await markDeletionRequestDone(transaction, request, now);
    const event = { action: 'deletion.completed', targetId: request.userId, at: now };
    await recordAuditEvent(transaction, actor, event);
    return lockDeletionRequest(transaction, actor.companyId, requestId);
  });
}
