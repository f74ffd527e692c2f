import { assertCodeUnexpired, createCodeInvalidError } from '@tenlo/domain/codes';
import { LIFETIMES_MS, getExpiry } from '@tenlo/domain/durations';
import {
  assertInvitationPending,
  assertInvitedEmail,
  createEmailInUseError,
} from '@tenlo/domain/invitations';
import {
  emailCodeRequestSchema,
  emailCodeSignInSchema,
} from '@tenlo/server/src/auth/authSchemas.js';
import { parseInput } from '@tenlo/server/src/http/validation.js';
import { invitationCodeSchema } from '@tenlo/server/src/invitations/invitationSchemas.js';
import { buildSignInCodeEmail } from '@tenlo/server/src/mail/emails.js';
import { generateEmailCode } from '@tenlo/server/src/security/secrets.js';
import { addSignIn, addUser, authorizeRequest, serializeAccess } from './accounts.js';

export function registerAuthRoutes(routes, state) {
  function getPendingInvitation(code) {
    const invitation = state.invitationsByCode.get(code);
    assertInvitationPending(invitation, state.clock.now());
    return invitation;
  }

  function acceptInvitation(invitation, { name, installationId }) {
    const { email, roleName, locale, storeIds } = invitation;
    if (state.usersByEmail.has(email)) throw createEmailInUseError();
    invitation.status = 'accepted';
    addUser(state, {
      name,
      email,
      roleName,
      locale,
      storeIds,
      trustedInstallationId: installationId,
    });
  }

  routes.post('/invitations/redeem', (request, response) => {
    const { code } = parseInput(invitationCodeSchema, request.body);
    const { email, roleName } = getPendingInvitation(code);
    response.json({ companyName: state.company.name, email, roleName });
  });

  routes.post('/auth/otp/request', (request, response) => {
    const { email, invitationCode, locale } = parseInput(emailCodeRequestSchema, request.body);
    const invitation = invitationCode && getPendingInvitation(invitationCode);
    const recipient = invitation?.email === email ? invitation : state.usersByEmail.get(email);
    if (recipient) {
      const code = generateEmailCode();
      const expiresAt = getExpiry(state.clock.now(), LIFETIMES_MS.emailCode);
      state.emailCodesByEmail.set(email, { code, expiresAt });
      state.emails.unshift(
        buildSignInCodeEmail({ email, locale: locale ?? recipient.locale }, code),
      );
    }
    response.status(202).json({});
  });

  routes.post('/auth/otp/verify', (request, response) => {
    const input = parseInput(emailCodeSignInSchema, request.body);
    const invitation = input.invitationCode && getPendingInvitation(input.invitationCode);
    if (invitation) assertInvitedEmail(invitation, input.email);

    const emailCode = state.emailCodesByEmail.get(input.email);
    if (emailCode?.code !== input.code) throw createCodeInvalidError();
    assertCodeUnexpired(emailCode.expiresAt, state.clock.now());

    if (invitation) acceptInvitation(invitation, input);
    const signIn = addSignIn(state, state.usersByEmail.get(input.email), input.installationId);
    state.emailCodesByEmail.delete(input.email);
    response.json({ token: signIn.token, ...serializeAccess(state, signIn) });
  });

  routes.delete('/auth/session', (request, response) => {
    const { signIn } = authorizeRequest(state, request);
    state.signInsByToken.delete(signIn.token);
    response.status(204).end();
  });
}
