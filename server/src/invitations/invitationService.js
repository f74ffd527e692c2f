import { LIFETIMES_MS, getExpiry } from '@tenlo/domain/durations';
import { assertInvitationPending } from '@tenlo/domain/invitations';
import { recordAuditEvent } from '../audit/auditService.js';
import { buildInvitationEmail } from '../mail/emails.js';
import { RATE_LIMITS, limitFailedAttempts } from '../rateLimits/rateLimitService.js';
import { generateCode, hashWithKey } from '../security/secrets.js';
import {
  findInvitationByCode,
  insertInvitation,
  markInvitationDelivered,
} from './invitationQueries.js';

/**
 * Saves an invitation and emails it. `checkPreconditions(transaction, now)` can refuse it by
 * throwing. Returns `{ id, code }`; no API response may hold `code`.
 */
export async function createInvitation(context, actor, input, checkPreconditions) {
  const { database, clock, config } = context;
  const { email, roleId, storeIds, locale } = input;
  const code = generateCode();
  const codeHash = hashWithKey(config, code);

  const invitation = await database.runTransaction(async (transaction) => {
    const now = clock.now();
    await checkPreconditions?.(transaction, now);
    await insertInvitation(transaction, {
      companyId: actor.companyId,
      codeHash,
      email,
      roleId,
      storeIds,
      locale,
      createdAt: now,
      expiresAt: getExpiry(now, LIFETIMES_MS.invitation),
    });
    const inserted = await findInvitationByCode(transaction, codeHash);
    const event = { action: 'invitation.created', targetId: inserted.id, at: now };
    await recordAuditEvent(transaction, actor, event);
    return inserted;
  });

  await deliverInvitation(context, invitation, code);
  return { id: invitation.id, code };
}

/** Returns the pending invitation that has `code`, without consuming it. */
export async function loadPendingInvitation(context, code, clientAddress) {
  const invitation = await limitFailedAttempts(
    context,
    RATE_LIMITS.invalidCodes,
    clientAddress,
    (transaction) => findInvitationByCode(transaction, hashWithKey(context.config, code)),
  );
  assertInvitationPending(invitation, context.clock.now());
  return invitation;
}

/** When SMTP fails, the invitation stays saved with a null `deliveredAt`. */
export async function deliverInvitation({ database, clock, config, mailer }, invitation, code) {
  const url = `${config.publicUrl}/invite/${code}?locale=${invitation.locale}`;
  const isDelivered = await mailer.send(buildInvitationEmail(invitation, { code, url }));
  if (isDelivered) {
    const codeHash = hashWithKey(config, code);
    await markInvitationDelivered(database, invitation.companyId, codeHash, clock.now());
  }
}
