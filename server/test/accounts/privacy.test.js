import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { test } from 'node:test';
import { SCRIPTED_TEMPLATE } from '@tenlo/dev/standIns/createFakeFaceVerifier.js';
import {
  createAccount,
  createEnrolledAccount,
  giveConsent,
  inviteEmployee,
  readEmailCode,
  readEmails,
  signInAs,
} from '@tenlo/dev/testing/accountFactories.js';
import { SAMPLE_FRAMES } from '@tenlo/dev/testing/sampleJpeg.js';
import { createLogger } from '../../src/createLogger.js';
import { POLICY_VERSION } from '../../src/pages/privacyPolicy.js';
import { readAuditActions } from '../support/readAuditActions.js';
import { setUpServer } from '../support/setUpServer.js';

const logLines = [];
const server = await setUpServer({
  logger: createLogger('debug', { write: (line) => logLines.push(line) }),
});
const { database } = server.context;

async function createEmployeeWithTemplate() {
  const employee = await createEnrolledAccount(server, 'associate');
  const { user } = (await employee.get('/me')).body;
  return { employee, templateId: user.faceTemplateRef };
}

function findTemplate(templateId) {
  return database.queryRow('SELECT * FROM face_templates WHERE id = $1', [templateId]);
}

async function readLatestSubject({ email }) {
  const [{ subject }] = await readEmails(server, email);
  return subject;
}

test('stores a face template encrypted, with its model version', async () => {
  const { templateId } = await createEmployeeWithTemplate();

  const { modelVersion, ciphertext } = await findTemplate(templateId);

  assert.equal(modelVersion, SCRIPTED_TEMPLATE.modelVersion);
  assert.equal(ciphertext.includes(SCRIPTED_TEMPLATE.data), false);
});

test('erases the face template on revocation', async () => {
  const { employee, templateId } = await createEmployeeWithTemplate();

  await employee.delete('/me/face');

  assert.equal(await findTemplate(templateId), null);
});

test('erases the face template on a deletion request', async () => {
  const { employee, templateId } = await createEmployeeWithTemplate();

  await employee.post('/me/deletion');

  assert.equal(await findTemplate(templateId), null);
});

test('emails the user when a face is enrolled', async () => {
  const employee = await createEnrolledAccount(server, 'associate', { locale: 'es' });

  assert.equal(await readLatestSubject(employee), 'Registraste tu rostro en Tenlo');
});

test('emails the user when face consent is revoked', async () => {
  const employee = await createEnrolledAccount(server, 'associate', { locale: 'en' });
  await server.context.mailer.flush();

  await employee.delete('/me/face');

  assert.equal(await readLatestSubject(employee), 'Your face was removed from Tenlo');
});

test('writes an audit event for every consent change', async () => {
  const employee = await createAccount(server, 'associate');

  await employee.post('/consents', { dataConsent: true, faceConsent: false });
  await giveConsent(employee);
  await employee.delete('/me/face');

  assert.deepEqual(await readAuditActions(server, employee.user.id), [
    'user.created',
    'consent.declined',
    'consent.granted',
    'consent.revoked',
  ]);
});

test('records the policy version and language of a consent', async () => {
  const employee = await createAccount(server, 'associate', { locale: 'es' });

  await employee.post('/consents', { dataConsent: true, faceConsent: true, locale: 'en' });

  const record = await database.queryRow(
    'SELECT policy_version, locale FROM consent_records WHERE user_id = $1',
    [employee.user.id],
  );
  assert.deepEqual(record, { policyVersion: POLICY_VERSION, locale: 'en' });
});

test('stores a token and an installation id only as hashes', async () => {
  const { token, installationId, user } = await createAccount(server, 'associate');

  const row = await database.queryRow('SELECT * FROM app_tokens WHERE user_id = $1', [user.id]);

  assert.deepEqual(
    [row.tokenHash, row.installationHash],
    [token, installationId].map((value) => hash('sha256', value, 'buffer')),
  );
});

test('logs requests without any token, code, frame, address or coordinate', async () => {
  const employee = await signInAs(server, 'associate');
  const emailCode = await readEmailCode(server, employee.email);
  const { invitationCode } = await inviteEmployee(server, 'associate');
  await employee.get(`/invite/${invitationCode}`);
  await employee.get(`/invite/${invitationCode}/unknown`);

  const log = logLines.join('').replace(/"(time|pid)":\d+/g, '');

  const { token, email, store } = employee;
  const secrets = [token, email, emailCode, invitationCode, SAMPLE_FRAMES[0], store.lat, store.lng];
  assert.match(log, /"route":"\/sessions"/);
  assert.deepEqual(
    secrets.filter((secret) => log.includes(secret)),
    [],
  );
});
