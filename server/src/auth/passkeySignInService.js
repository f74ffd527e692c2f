import { createEmailInUseError } from '@tenlo/domain/invitations';
import { loadPendingInvitation } from '../invitations/invitationService.js';
import {
  createAuthenticationOptions,
  createRegistrationOptions,
  savePasskey,
  verifyAuthentication,
  verifyRegistration,
} from '../passkeys/webAuthnService.js';
import { findUserByEmail } from '../users/userQueries.js';
import { createAccount, issueToken } from './signInService.js';

/** With `invitationCode` the options create a passkey; without it they ask for an existing one. */
export async function createSignInOptions(context, { invitationCode, name }, clientAddress) {
  if (!invitationCode) return createAuthenticationOptions(context, 'app');

  const { id, email } = await loadPendingInvitation(context, invitationCode, clientAddress);
  // Checked before the ceremony too, so the phone does not store a passkey that has no account.
  if (await findUserByEmail(context.database, email)) throw createEmailInUseError();
  return createRegistrationOptions(context, 'app', { userHandle: id, email, name });
}

export async function signInWithPasskey(context, input) {
  const user = await verifyAuthentication(context, 'app', input);
  return context.database.runTransaction((transaction) =>
    issueToken(transaction, user, input.installationId, context.clock.now()),
  );
}

export async function signUpWithPasskey(context, input, clientAddress) {
  const { invitationCode, name, installationId } = input;
  const invitation = await loadPendingInvitation(context, invitationCode, clientAddress);
  const passkey = await verifyRegistration(context, 'app', { ...input, userHandle: invitation.id });

  return context.database.runTransaction(async (transaction) => {
    const now = context.clock.now();
    const user = await createAccount(transaction, { invitation, name, installationId }, now);
    await savePasskey(transaction, { companyId: user.companyId, userId: user.id }, passkey, now);
    return issueToken(transaction, user, installationId, now);
  });
}
