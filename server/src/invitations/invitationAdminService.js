import { LIFETIMES_MS, getExpiry } from '@tenlo/domain/durations';
import { ApiError, createNotFoundError } from '@tenlo/domain/errors';
import {
  assertInvitationPending,
  createEmailInUseError,
  getInvitationStatus,
} from '@tenlo/domain/invitations';
import { recordAuditEvent } from '../audit/auditService.js';
import { acquireAdvisoryLock } from '../database/advisoryLocks.js';
import { buildPage } from '../http/pagination.js';
import { loadRole } from '../roles/roleService.js';
import { generateCode, hashWithKey } from '../security/secrets.js';
import { loadStores } from '../stores/storeAdminService.js';
import { findUserByEmail } from '../users/userQueries.js';
import {
  findInvitation,
  findOtherPendingInvitation,
  selectInvitations,
} from './invitationAdminQueries.js';
import {
  findInvitationByCode,
  lockInvitation,
  replaceInvitationCode,
  updateInvitationStatus,
} from './invitationQueries.js';
import { createInvitation, deliverInvitation } from './invitationService.js';

export async function listInvitations({ database, clock }, actor, filter) {
  const rows = await selectInvitations(database, actor.companyId, filter, clock.now());
  const { items, nextCursor } = buildPage(rows, filter.limit, (row) => [row.createdAt, row.id]);
  return { invitations: items, nextCursor };
}

export async function inviteEmployee(context, actor, input) {
  const { companyId } = actor;
  assertCompanyLocale(actor.companyLocales, input.locale);
  const { id } = await createInvitation(context, actor, input, async (transaction, now) => {
    await assertValidAssignment(transaction, companyId, input);
    await assertEmailAvailable(transaction, companyId, { email: input.email }, now);
  });
  return findInvitation(context.database, companyId, id, context.clock.now());
}

/** Only a code's hash is stored, so the email gets a new code and the previous one stops working. */
export async function resendInvitation(context, actor, invitationId) {
  const { database, clock, config } = context;
  const { companyId } = actor;
  const code = generateCode();
  const codeHash = hashWithKey(config, code);

  const renewed = await database.runTransaction(async (transaction) => {
    const now = clock.now();
    const invitation = await lockExistingInvitation(transaction, companyId, invitationId);
    assertPendingOrExpired(invitation, now);
    await assertEmailAvailable(transaction, companyId, invitation, now);

    const expiresAt = getExpiry(now, LIFETIMES_MS.invitation);
    await replaceInvitationCode(transaction, companyId, invitationId, { codeHash, expiresAt });
    const event = { action: 'invitation.resent', targetId: invitationId, at: now };
    await recordAuditEvent(transaction, actor, event);
    return findInvitationByCode(transaction, codeHash);
  });

  await deliverInvitation(context, renewed, code);
  return findInvitation(database, companyId, invitationId, clock.now());
}

/** Revoking twice changes nothing, so that a client can repeat a request whose response was lost. */
export function revokeInvitation({ database, clock }, actor, invitationId) {
  const { companyId } = actor;
  return database.runTransaction(async (transaction) => {
    const now = clock.now();
    const invitation = await lockExistingInvitation(transaction, companyId, invitationId);
    if (invitation.status !== 'revoked') {
      assertPendingOrExpired(invitation, now);
      await updateInvitationStatus(transaction, companyId, invitationId, 'revoked');
      const event = { action: 'invitation.revoked', targetId: invitationId, at: now };
      await recordAuditEvent(transaction, actor, event);
    }
    return findInvitation(transaction, companyId, invitationId, now);
  });
}

async function lockExistingInvitation(transaction, companyId, invitationId) {
  const invitation = await lockInvitation(transaction, companyId, invitationId);
  if (!invitation) throw createNotFoundError();
  return invitation;
}

function assertPendingOrExpired(invitation, now) {
  if (getInvitationStatus(invitation, now) !== 'expired') assertInvitationPending(invitation, now);
}

function assertCompanyLocale(companyLocales, locale) {
  if (!companyLocales.includes(locale)) {
    const message = `locale: must be one of ${companyLocales.join(', ')}, received ${locale}`;
    throw new ApiError('invalid_request', message, { field: 'locale' });
  }
}

/** Only an administrator can do any work without a store. */
async function assertValidAssignment(executor, companyId, { roleId, storeIds }) {
  const role = await loadRole(executor, companyId, roleId);
  const stores = await loadStores(executor, companyId, storeIds);
  if (stores.length === 0 && role.name !== 'admin') {
    throw new ApiError('invalid_request', `storeIds: must not be empty for the ${role.name} role`, {
      field: 'storeIds',
    });
  }
}

async function assertEmailAvailable(transaction, companyId, invitation, now) {
  await acquireAdvisoryLock(transaction, `invitation:${companyId}:${invitation.email}`);
  if (await findUserByEmail(transaction, invitation.email)) throw createEmailInUseError();

  const pending = await findOtherPendingInvitation(transaction, companyId, invitation, now);
  if (pending) {
    throw new ApiError('duplicate_entry', `Invitation ${pending.id} is pending for this email`, {
      field: 'email',
    });
  }
}
