// A back-office passkey has the user's id as its WebAuthn user handle. App passkeys have
// `authSubject`, so an authenticator keeps both.
import { DAY_MS, getExpiry } from '@tenlo/domain/durations';
import { ApiError } from '@tenlo/domain/errors';
import { recordAuditEvent } from '../audit/auditService.js';
import { lockEmployee } from '../employees/employeeService.js';
import { buildSecurityNoticeEmail } from '../mail/emails.js';
import { selectPasskeys } from '../passkeys/passkeyQueries.js';
import {
  createRegistrationOptions,
  savePasskey,
  verifyRegistration,
} from '../passkeys/webAuthnService.js';
import { generateToken, hashToken } from '../security/secrets.js';
import { lockUser } from '../users/userQueries.js';
import { openSession } from './sessionService.js';
import { deleteSetupLink, findSetupLinkOwner, upsertSetupLink } from './setupLinkQueries.js';

const SETUP_LINK_LIFETIME_MS = DAY_MS;

export function createSetupLink({ database, clock, config }, actor, userId) {
  return database.runTransaction((transaction) =>
    issueSetupLink(transaction, actor, { userId, publicUrl: config.publicUrl }, clock.now()),
  );
}

/** The token is in the URL's fragment, which reaches no proxy log and no Referer header. */
export async function issueSetupLink(transaction, actor, { userId, publicUrl }, now) {
  const { roleName, status } = await lockEmployee(transaction, actor.companyId, userId, now);
  if (roleName !== 'admin' || status !== 'active') {
    throw new ApiError(
      'invalid_transition',
      `Cannot create a setup link for roleName ${roleName} with status ${status}`,
    );
  }

  const token = generateToken();
  const expiresAt = getExpiry(now, SETUP_LINK_LIFETIME_MS);
  await upsertSetupLink(transaction, {
    userId,
    tokenHash: hashToken(token),
    createdBy: actor.userId,
    expiresAt,
  });
  const event = { action: 'administrator.setup_link_created', targetId: userId, at: now };
  await recordAuditEvent(transaction, actor, event);
  return { url: `${publicUrl}/admin/setup#${token}`, expiresAt };
}

export function getSetupLinkOwner({ database, clock }, token) {
  return loadOwner(database, token, clock.now());
}

export async function createSetupOptions(context, token) {
  const { id, email, name } = await getSetupLinkOwner(context, token);
  return createRegistrationOptions(context, 'back_office', {
    userHandle: id,
    // A passkey picker lists the app's passkey for the same site and address.
    email: `${email} (admin)`,
    name,
    existingPasskeys: await selectPasskeys(context.database, 'back_office', id),
  });
}

/** Registers the passkey, consumes the link and signs its owner in. */
export async function completeSetup(context, { token, ...registration }) {
  const owner = await getSetupLinkOwner(context, token);
  const { id: userId, companyId } = owner;
  const passkey = await verifyRegistration(context, 'back_office', {
    ...registration,
    userHandle: userId,
  });

  const session = await context.database.runTransaction(async (transaction) => {
    const now = context.clock.now();
    await lockUser(transaction, companyId, userId);
    // A concurrent request may have consumed or replaced the link.
    await loadOwner(transaction, token, now);
    await deleteSetupLink(transaction, userId);
    await savePasskey(transaction, { companyId, userId }, passkey, now);
    return openSession(transaction, owner, now);
  });
  context.mailer.send(buildSecurityNoticeEmail(owner, 'backOfficePasskeyAdded'));
  return session;
}

async function loadOwner(executor, token, now) {
  const owner = await findSetupLinkOwner(executor, hashToken(token), now);
  if (!owner) throw new ApiError('setup_link_invalid', 'token is unknown, used or expired');
  return owner;
}
