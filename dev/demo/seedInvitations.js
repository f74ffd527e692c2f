import { LIFETIMES_MS, getExpiry } from '@tenlo/domain/durations';
import { recordAuditEvent } from '@tenlo/server/src/audit/auditService.js';
import {
  findInvitationByCode,
  insertInvitation,
  markInvitationDelivered,
  updateInvitationStatus,
} from '@tenlo/server/src/invitations/invitationQueries.js';
import { hashToken } from '@tenlo/server/src/security/secrets.js';
import { subtractBusinessDays } from './businessTime.js';
import { buildDemoEmail } from './demoEmployees.js';

const UNACCEPTED_INVITATIONS = [
  { mailbox: 'sofia.castillo', roleName: 'associate', ageDays: 0.4 },
  { mailbox: 'gabriel.luna', roleName: 'supervisor', ageDays: 2.2 },
  { mailbox: 'paula.rios', roleName: 'associate', ageDays: 1.3, isDelivered: false },
  { mailbox: 'victor.soto', roleName: 'associate', ageDays: 4.5, isRevoked: true },
  { mailbox: 'irene.campos', roleName: 'associate', ageDays: 12.7 },
];

/** Adds pending, undelivered, revoked and expired invitations, sent by `administrator`. */
export async function seedUnacceptedInvitations(transaction, company, administrator, now) {
  for (const { mailbox, ageDays, isRevoked, ...fields } of UNACCEPTED_INVITATIONS) {
    const at = subtractBusinessDays(now, ageDays);
    const invitee = { ...fields, email: buildDemoEmail(company.index, mailbox), storeIndexes: [0] };
    const { id } = await seedInvitation(transaction, company, { administrator, invitee, at });
    if (isRevoked) {
      await updateInvitationStatus(transaction, company.id, id, 'revoked');
      const event = { action: 'invitation.revoked', targetId: id, at };
      await recordAuditEvent(transaction, administrator, event);
    }
  }
}

/** No code redeems a seeded invitation until the back office resends it. */
export async function seedInvitation(transaction, company, { administrator, invitee, at }) {
  const { email, roleName, storeIndexes, isDelivered = true } = invitee;
  const codeHash = hashToken(email);
  await insertInvitation(transaction, {
    companyId: company.id,
    codeHash,
    email,
    roleId: company.roleIds[roleName],
    storeIds: storeIndexes.map((storeIndex) => company.storeIds[storeIndex]),
    locale: company.locales[0],
    createdAt: at,
    expiresAt: getExpiry(at, LIFETIMES_MS.invitation),
  });
  const invitation = await findInvitationByCode(transaction, codeHash);
  if (isDelivered) await markInvitationDelivered(transaction, company.id, codeHash, at);
  const event = { action: 'invitation.created', targetId: invitation.id, at };
  await recordAuditEvent(transaction, administrator, event);
  return invitation;
}
