import { createNotFoundError } from '@tenlo/domain/errors';
import { recordAuditEvent } from '../audit/auditService.js';
import { lockActor } from '../auth/actorService.js';
import { deleteUserTokens } from '../auth/tokenQueries.js';
import { endBackOfficeAccess } from '../employees/employeeAccessService.js';
import { changeEmployee } from '../employees/employeeService.js';
import { buildPage } from '../http/pagination.js';
import { buildSecurityNoticeEmail } from '../mail/emails.js';
import { writeConsent } from '../users/consentService.js';
import { updateUserStatus } from '../users/userQueries.js';
import {
  erasePersonalData,
  insertDeletionRequest,
  lockDeletionRequest,
  markDeletionRequestDone,
  selectDeletionRequests,
} from './deletionRequestQueries.js';

export async function requestOwnDeletion({ database, clock, mailer }, actor) {
  const request = await database.runTransaction(async (transaction) => {
    const now = clock.now();
    return fileDeletionRequest(transaction, actor, await lockActor(transaction, actor, now), now);
  });
  mailer.send(buildSecurityNoticeEmail(actor, 'deletionRequested'));
  return request;
}

/** For an employee who cannot sign in to ask, such as a disabled one. Returns the employee. */
export function requestEmployeeDeletion(context, actor, userId) {
  return changeEmployee(context, actor, userId, (transaction, employee, now) =>
    fileDeletionRequest(transaction, actor, employee, now),
  );
}

export async function listDeletionRequests({ database }, actor, filter) {
  const rows = await selectDeletionRequests(database, actor.companyId, filter);
  const { items, nextCursor } = buildPage(rows, filter.limit, (row) => [row.requestedAt, row.id]);
  return { deletionRequests: items, nextCursor };
}

export function completeDeletionRequest({ database, clock }, actor, requestId) {
  return database.runTransaction(async (transaction) => {
    const request = await lockDeletionRequest(transaction, actor.companyId, requestId);
    if (!request) throw createNotFoundError();
    if (request.state === 'done') return request;

    const now = clock.now();
    await erasePersonalData(transaction, request);
    await markDeletionRequestDone(transaction, request, now);
    const event = { action: 'deletion.completed', targetId: request.userId, at: now };
    await recordAuditEvent(transaction, actor, event);
    return lockDeletionRequest(transaction, actor.companyId, requestId);
  });
}

/** Disables the account and erases its face template now. Completing the request erases the rest. */
export async function fileDeletionRequest(transaction, actor, user, now) {
  if (user.dataConsentAt) {
    const consent = { dataConsent: false, faceConsent: false };
    await writeConsent(transaction, actor, { user, consent }, now);
  }
  await updateUserStatus(transaction, user, 'deletion_requested');
  await deleteUserTokens(transaction, user.userId);
  await endBackOfficeAccess(transaction, user.userId);
  const event = { action: 'deletion.requested', targetId: user.userId, at: now };
  await recordAuditEvent(transaction, actor, event);
  return insertDeletionRequest(transaction, user, now);
}
