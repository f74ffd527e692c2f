import { assertCodeUnexpired, createCodeInvalidError } from '@tenlo/domain/codes';
import { LIFETIMES_MS, getExpiry } from '@tenlo/domain/durations';
import { assertInvitedEmail } from '@tenlo/domain/invitations';
import { loadPendingInvitation } from '../invitations/invitationService.js';
import { buildSignInCodeEmail } from '../mail/emails.js';
import {
  RATE_LIMITS,
  consumeRateLimit,
  limitFailedAttempts,
} from '../rateLimits/rateLimitService.js';
import { generateEmailCode, hashWithKey } from '../security/secrets.js';
import { findUserByEmail } from '../users/userQueries.js';
import { deleteEmailCode, upsertEmailCode } from './emailCodeQueries.js';
import { createAccount, issueToken } from './signInService.js';

/**
 * Emails a code to a user or an invited address. The same statements run for an unknown address,
 * and delivery is not awaited, so neither the response nor its timing reveals an account.
 */
export async function requestEmailCode(context, { email, invitationCode, locale }, clientAddress) {
  const { database, clock, config, mailer } = context;
  const invitation =
    invitationCode && (await loadPendingInvitation(context, invitationCode, clientAddress));
  await consumeRateLimit(context, RATE_LIMITS.emailCodeRequests, email);

  const code = generateEmailCode();
  const expiresAt = getExpiry(clock.now(), LIFETIMES_MS.emailCode);
  await upsertEmailCode(database, hashEmailCode(config, email, code), expiresAt);

  const recipient =
    invitation?.email === email ? invitation : await findUserByEmail(database, email);
  if (recipient) {
    mailer.send(buildSignInCodeEmail({ email, locale: locale ?? recipient.locale }, code));
  }
}

export async function signInWithEmailCode(context, input, clientAddress) {
  const { email, code, installationId, invitationCode, name } = input;
  const invitation =
    invitationCode && (await loadPendingInvitation(context, invitationCode, clientAddress));
  if (invitation) assertInvitedEmail(invitation, email);

  async function attemptSignIn(transaction) {
    const now = context.clock.now();
    const emailCode = await deleteEmailCode(
      transaction,
      hashEmailCode(context.config, email, code),
    );
    if (!emailCode) return null;
    assertCodeUnexpired(emailCode.expiresAt, now);

    const user = invitation
      ? await createAccount(transaction, { invitation, name, installationId }, now)
      : await findUserByEmail(transaction, email);
    return user && issueToken(transaction, user, installationId, now);
  }

  const signIn = await limitFailedAttempts(
    context,
    RATE_LIMITS.invalidEmailCodes,
    email,
    attemptSignIn,
  );
  if (!signIn) throw createCodeInvalidError();
  return signIn;
}

function hashEmailCode(config, email, code) {
  return {
    emailHash: hashWithKey(config, email),
    codeHash: hashWithKey(config, `${email}:${code}`),
  };
}
