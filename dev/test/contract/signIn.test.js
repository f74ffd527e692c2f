import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { formatCode } from '@tenlo/domain/codes';
import { DAY_MS, MINUTE_MS } from '@tenlo/domain/durations';
import {
  advanceClock,
  createAccount,
  generateEmail,
  inviteEmployee,
  readEmails,
  requestEmailCode,
  signIn,
} from '../../testing/accountFactories.js';
import { createHttpClient } from '../../testing/createHttpClient.js';
import { assertError } from '../../testing/responses.js';
import { describeContract } from './describeContract.js';

describeContract('invitations and email-code sign-in', (server) => {
  const postAnonymously = (path, body) => createHttpClient(server.url).post(path, body);
  const redeemInvitation = (code) => postAnonymously('/invitations/redeem', { code });
  const verifyCode = (body) =>
    postAnonymously('/auth/otp/verify', { installationId: randomUUID(), ...body });

  test('shows the company, email and role of an invitation', async () => {
    const { email, invitationCode } = await inviteEmployee(server, 'supervisor');

    const response = await redeemInvitation(invitationCode);

    assert.deepEqual(response.body, { companyName: 'Móvil Norte', email, roleName: 'supervisor' });
  });

  test('ignores case, spaces and hyphens in an invitation code', async () => {
    const { invitationCode } = await inviteEmployee(server, 'associate');

    const response = await redeemInvitation(` ${formatCode(invitationCode).toLowerCase()} `);

    assert.equal(response.status, 200);
  });

  test('refuses an unknown invitation code', async () => {
    assertError(await redeemInvitation('AAAAAAAA'), 404, 'invitation_not_found');
  });

  test('refuses an invitation after 7 days', async () => {
    const { invitationCode } = await inviteEmployee(server, 'associate');
    await advanceClock(server, 7 * DAY_MS);

    assertError(await redeemInvitation(invitationCode), 410, 'invitation_expired');
  });

  test('refuses an invitation that has created an account', async () => {
    const invitation = await inviteEmployee(server, 'associate');
    await signIn(server, { ...invitation, name: 'Mateo Ruiz' });

    assertError(await redeemInvitation(invitation.invitationCode), 410, 'invitation_used');
  });

  test("creates the account with the invitation's role, at the consent stage", async () => {
    const invitation = await inviteEmployee(server, 'supervisor');
    const code = await requestEmailCode(server, invitation);

    const { body } = await verifyCode({ ...invitation, code, name: ' Mateo Ruiz ' });

    assert.equal(body.user.name, 'Mateo Ruiz');
    assert.deepEqual(body.permissions, ['enroll', 'message', 'lock', 'unlock']);
    assert.equal(body.accessStage, 'consent');
  });

  test("refuses to create an account for another address than the invitation's", async () => {
    const { email } = await createAccount(server, 'associate');
    const { invitationCode } = await inviteEmployee(server, 'admin');
    const code = await requestEmailCode(server, { email });

    assertError(
      await verifyCode({ email, code, invitationCode, name: 'Mateo' }),
      400,
      'invalid_request',
    );
  });

  test('refuses a second account for an address', async () => {
    const email = generateEmail();
    const secondInvitation = await inviteEmployee(server, 'admin', { email, companyIndex: 1 });
    await createAccount(server, 'associate', { email });
    const code = await requestEmailCode(server, secondInvitation);

    assertError(
      await verifyCode({ ...secondInvitation, code, name: 'Mateo' }),
      409,
      'email_in_use',
    );
  });

  test('accepts a code request for an unknown address and sends nothing', async () => {
    const email = generateEmail();

    const response = await postAnonymously('/auth/otp/request', { email });

    assert.equal(response.status, 202);
    assert.deepEqual(await readEmails(server, email), []);
  });

  test('writes the code email in the requested language', async () => {
    const { email } = await createAccount(server, 'associate', { locale: 'es' });

    await postAnonymously('/auth/otp/request', { email, locale: 'en' });

    const [{ subject }] = await readEmails(server, email);
    assert.equal(subject, 'Your Tenlo sign-in code');
  });

  test('compares addresses trimmed and in lower case', async () => {
    const { email } = await createAccount(server, 'associate');
    const code = await requestEmailCode(server, { email });

    const response = await verifyCode({ email: ` ${email.toUpperCase()} `, code });

    assert.equal(response.body.user.email, email);
  });

  test('refuses an email code after 10 minutes', async () => {
    const { email } = await createAccount(server, 'associate');
    const code = await requestEmailCode(server, { email });
    await advanceClock(server, 10 * MINUTE_MS);

    assertError(await verifyCode({ email, code }), 401, 'code_expired');
  });

  test('refuses the second use of an email code', async () => {
    const { email } = await createAccount(server, 'associate');
    const code = await requestEmailCode(server, { email });
    await verifyCode({ email, code });

    assertError(await verifyCode({ email, code }), 401, 'code_invalid');
  });

  test('ends a token on sign-out', async () => {
    const employee = await createAccount(server, 'associate');

    await employee.delete('/auth/session');

    assertError(await employee.get('/me'), 401, 'unauthenticated');
  });

  test('ends a token after 30 days', async () => {
    const employee = await createAccount(server, 'associate');

    await advanceClock(server, 30 * DAY_MS);

    assertError(await employee.get('/me'), 401, 'unauthenticated');
  });
});
