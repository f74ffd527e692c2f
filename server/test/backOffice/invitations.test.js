import assert from 'node:assert/strict';
import { test } from 'node:test';
import { advanceClock, generateEmail, signIn } from '@tenlo/dev/testing/accountFactories.js';
import { openBackOffice } from '@tenlo/dev/testing/backOfficeFactories.js';
import { createHttpClient, requireSuccess } from '@tenlo/dev/testing/createHttpClient.js';
import { assertError, countStatuses, sendConcurrently } from '@tenlo/dev/testing/responses.js';
import { LIFETIMES_MS } from '@tenlo/domain/durations';
import { readBody, readField } from '../support/backOfficeRequests.js';
import { createCompany, readInvitationCode, sendInvitation } from '../support/companyFactories.js';
import { readAuditActions } from '../support/readAuditActions.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();

async function createInvitation() {
  const administrator = await createCompany(server);
  const invitation = await requireSuccess(sendInvitation(administrator));
  const invitationCode = await readInvitationCode(server, invitation.email);
  return { administrator, invitation: { ...invitation, invitationCode } };
}

function sendInvitationWithSmtpDown(t, administrator) {
  t.mock.method(server.context.mailer, 'send', async () => false, { times: 1 });
  return requireSuccess(sendInvitation(administrator));
}

const redeemCode = (code) => createHttpClient(server.url).post('/invitations/redeem', { code });
const resendInvitation = (administrator, { id }) => administrator.post(`/invitations/${id}/resend`);
const revokeInvitation = (administrator, { id }) => administrator.post(`/invitations/${id}/revoke`);

test('emails a code that creates an account with the role and stores', async () => {
  const { administrator, invitation } = await createInvitation();

  const { user } = await signIn(server, { ...invitation, name: 'Lucía Ortega' });

  assert.deepEqual([user.roleName, user.storeIds], ['supervisor', [administrator.store.id]]);
});

test('lists an invitation as accepted once it has created an account', async () => {
  const { administrator, invitation } = await createInvitation();

  await signIn(server, { ...invitation, name: 'Lucía Ortega' });

  assert.deepEqual(await readField(administrator, '/invitations', 'status'), ['accepted']);
});

test('keeps the code out of the response', async () => {
  const invitation = await requireSuccess(sendInvitation(await createCompany(server)));

  assert.doesNotMatch(
    JSON.stringify(invitation),
    new RegExp(await readInvitationCode(server, invitation.email)),
  );
});

test('lists invitations newest first', async () => {
  const administrator = await createCompany(server);
  const emails = [generateEmail(), generateEmail(), generateEmail()];
  for (const email of emails) await sendInvitation(administrator, { email });

  assert.deepEqual(await readField(administrator, '/invitations', 'email'), emails.toReversed());
});

test('refuses an address that has an account', async () => {
  const administrator = await createCompany(server);

  const response = await sendInvitation(administrator, {
    email: administrator.email.toUpperCase(),
  });

  assertError(response, 409, 'email_in_use');
});

test('creates one of several concurrent invitations to an address', async () => {
  const administrator = await createCompany(server);
  const email = generateEmail();

  const responses = await sendConcurrently(4, () => sendInvitation(administrator, { email }));

  assert.deepEqual(countStatuses(responses), { 201: 1, 409: 3 });
});

test('requires a store for an associate', async () => {
  const { status, body } = await sendInvitation(await createCompany(server), {
    roleName: 'associate',
    storeIds: [],
  });

  assert.deepEqual([status, body.field], [400, 'storeIds']);
});

test('invites an administrator without a store', async () => {
  const response = await sendInvitation(await createCompany(server), {
    roleName: 'admin',
    storeIds: [],
  });

  assert.equal(response.status, 201);
});

test("refuses another company's store", async () => {
  const { store } = await createCompany(server);

  const response = await sendInvitation(await createCompany(server), { storeIds: [store.id] });

  assertError(response, 404, 'not_found');
});

test('shows an invitation whose email failed as undelivered', async (t) => {
  const { administrator } = await createInvitation();

  const { id, deliveredAt } = await sendInvitationWithSmtpDown(t, administrator);

  assert.equal(deliveredAt, null);
  assert.deepEqual(
    await readField(administrator, '/invitations', 'id', { status: 'undelivered' }),
    [id],
  );
});

test('counts an undelivered invitation in the overview', async (t) => {
  const { administrator } = await createInvitation();

  await sendInvitationWithSmtpDown(t, administrator);

  assert.equal((await readBody(administrator, '/overview')).undeliveredInvitationCount, 1);
});

test('delivers an undelivered invitation when it is resent', async (t) => {
  const administrator = await createCompany(server);
  const invitation = await sendInvitationWithSmtpDown(t, administrator);

  const { deliveredAt } = await requireSuccess(resendInvitation(administrator, invitation));

  assert.notEqual(deliveredAt, null);
});

test('replaces the code when it resends', async () => {
  const { administrator, invitation } = await createInvitation();

  await resendInvitation(administrator, invitation);

  assertError(await redeemCode(invitation.invitationCode), 404, 'invitation_not_found');
  assert.equal((await redeemCode(await readInvitationCode(server, invitation.email))).status, 200);
});

test('lists an invitation as expired after 7 days', async () => {
  const { administrator } = await createInvitation();

  await advanceClock(server, LIFETIMES_MS.invitation);

  assert.deepEqual(
    await readField(await openBackOffice(server, administrator.email), '/invitations', 'status'),
    ['expired'],
  );
});

test('renews an expired invitation when it is resent', async () => {
  const { administrator, invitation } = await createInvitation();
  await advanceClock(server, LIFETIMES_MS.invitation);

  const { body } = await resendInvitation(
    await openBackOffice(server, administrator.email),
    invitation,
  );

  assert.equal(body.status, 'pending');
});

test('invalidates the code of a revoked invitation', async () => {
  const { administrator, invitation } = await createInvitation();

  await revokeInvitation(administrator, invitation);

  assertError(await redeemCode(invitation.invitationCode), 410, 'invitation_revoked');
});

test('audits a repeated revocation once', async () => {
  const { administrator, invitation } = await createInvitation();

  await sendConcurrently(2, () => requireSuccess(revokeInvitation(administrator, invitation)));

  assert.deepEqual(await readAuditActions(server, invitation.id), [
    'invitation.created',
    'invitation.revoked',
  ]);
});

test('does not resend a revoked invitation', async () => {
  const { administrator, invitation } = await createInvitation();
  await revokeInvitation(administrator, invitation);

  assertError(await resendInvitation(administrator, invitation), 410, 'invitation_revoked');
});

test('does not revoke an accepted invitation', async () => {
  const { administrator, invitation } = await createInvitation();
  await signIn(server, { ...invitation, name: 'Lucía Ortega' });

  assertError(await revokeInvitation(administrator, invitation), 410, 'invitation_used');
});
