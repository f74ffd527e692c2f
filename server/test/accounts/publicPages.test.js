import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inviteEmployee, readEmails } from '@tenlo/dev/testing/accountFactories.js';
import { createHttpClient } from '@tenlo/dev/testing/createHttpClient.js';
import { buildInvitationEmail } from '../../src/mail/emails.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();

async function readPage(path, headers) {
  const { body } = await createHttpClient(server.url).get(path, headers);
  return body.toString();
}

test('serves the privacy policy in the requested language', async () => {
  assert.match(
    await readPage('/privacy?locale=en', { 'accept-language': 'es' }),
    /<h1>Privacy policy</,
  );
});

test("serves the privacy policy in the browser's language by default", async () => {
  assert.match(
    await readPage('/privacy', { 'accept-language': 'es-MX,es;q=0.9' }),
    /<h1>Política de privacidad</,
  );
});

test("writes the invitation email in the invitation's language", async () => {
  const { email } = await inviteEmployee(server, 'supervisor', { locale: 'es' });

  const [{ subject }] = await readEmails(server, email);

  assert.equal(subject, 'Móvil Norte te invitó a Tenlo');
});

test('links the invitation email to a page that opens the app', async () => {
  const { email, invitationCode } = await inviteEmployee(server, 'associate');
  const [{ text }] = await readEmails(server, email);

  const page = await readPage(/http\S+/.exec(text)[0]);

  assert.ok(page.includes(`href="tenlo://invite/${invitationCode}"`));
});

test('shows markup in an invitation link as text', async () => {
  assert.match(
    await readPage(`/invite/${encodeURIComponent('<B>AA<I>')}`),
    /&lt;B&gt;A-A&lt;I&gt;/,
  );
});

test('shows markup in a company name as text in the invitation email', () => {
  const invitation = { companyName: '<b>A&B</b>', roleName: 'admin', locale: 'en' };

  const { html } = buildInvitationEmail(invitation, { code: 'K7QM4XTD', url: server.url });

  assert.match(html, /Join &lt;b&gt;A&amp;B&lt;\/b&gt; on Tenlo/);
});
