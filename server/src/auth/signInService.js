import { assertAccountActive } from '@tenlo/domain/access';
import { LIFETIMES_MS, getExpiry } from '@tenlo/domain/durations';
import { assertInvitationPending, createEmailInUseError } from '@tenlo/domain/invitations';
import { recordAuditEvent } from '../audit/auditService.js';
import { lockInvitation, updateInvitationStatus } from '../invitations/invitationQueries.js';
import { generateToken, hashToken } from '../security/secrets.js';
import { insertUser, insertUserStores, lockUser } from '../users/userQueries.js';
import { loadActor, lockActor } from './actorService.js';
import { buildAccess } from './buildAccess.js';
import { deleteToken, insertToken } from './tokenQueries.js';

/** Creates the invited user and consumes the invitation. */
export async function createAccount(transaction, { invitation, name, installationId }, now) {
  const { id: invitationId, companyId, email, roleId, locale, storeIds } = invitation;
  assertInvitationPending(await lockInvitation(transaction, companyId, invitationId), now);

  const user = await insertUser(transaction, {
    companyId,
    authSubject: invitationId,
    name,
    email,
    roleId,
    locale,
    trustedInstallationHash: hashToken(installationId),
    createdAt: now,
  });
  if (!user) throw createEmailInUseError();

  await insertUserStores(transaction, user, storeIds);
  await updateInvitationStatus(transaction, companyId, invitationId, 'accepted');
  const event = { action: 'user.created', targetId: user.id, details: { invitationId }, at: now };
  await recordAuditEvent(transaction, { companyId, userId: user.id }, event);
  return user;
}

/** Signs in a user whose credential has been verified. Returns `{ token, ...Access }`. */
export async function issueToken(transaction, user, installationId, now) {
  assertAccountActive(await lockUser(transaction, user.companyId, user.id));

  const token = generateToken();
  const tokenHash = hashToken(token);
  const installationHash = hashToken(installationId);
  const expiresAt = getExpiry(now, LIFETIMES_MS.appToken);
  await insertToken(transaction, { tokenHash, userId: user.id, installationHash, expiresAt }, now);
  return { token, ...buildAccess(await loadActor(transaction, tokenHash, now), now) };
}

export function signOut({ database, clock }, actor) {
  return database.runTransaction(async (transaction) => {
    await lockActor(transaction, actor, clock.now());
    await deleteToken(transaction, actor.tokenId);
  });
}
