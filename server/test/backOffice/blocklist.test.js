import assert from 'node:assert/strict';
import { test } from 'node:test';
import { UNKNOWN_MODEL_IMEI } from '@tenlo/dev/demo/demoCompanies.js';
import { signInToNewCompany } from '@tenlo/dev/testing/backOfficeFactories.js';
import { requireSuccess } from '@tenlo/dev/testing/createHttpClient.js';
import { generateImei, readEligibility } from '@tenlo/dev/testing/deviceFactories.js';
import { assertError } from '@tenlo/dev/testing/responses.js';
import { importCsv, readField, readLastAuditEvent } from '../support/backOfficeRequests.js';
import { createCompanyWithEmployee } from '../support/companyFactories.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();

test('refuses to enroll an IMEI that is added to the blocklist', async () => {
  const { administrator, employee } = await createCompanyWithEmployee(server);
  const imei = generateImei();

  await administrator.post('/blocklist', { imei, note: 'Robado' });

  assert.equal((await readEligibility(employee, imei)).reason, 'blocklisted');
});

test('audits an added blocklist entry', async () => {
  const administrator = await signInToNewCompany(server);
  const imei = generateImei();

  await administrator.post('/blocklist', { imei, note: 'Robado' });

  assert.equal((await readLastAuditEvent(administrator)).action, 'blocklist.added');
});

test('accepts an IMEI again once it is removed from the blocklist', async () => {
  const { administrator, employee } = await createCompanyWithEmployee(server);
  const { imei } = await requireSuccess(administrator.post('/blocklist', { imei: generateImei() }));

  await administrator.delete(`/blocklist/${imei}`);

  assert.equal((await readEligibility(employee, imei)).eligible, true);
});

test('audits a removed blocklist entry', async () => {
  const administrator = await signInToNewCompany(server);
  const { imei } = await requireSuccess(administrator.post('/blocklist', { imei: generateImei() }));

  await administrator.delete(`/blocklist/${imei}`);

  assert.equal((await readLastAuditEvent(administrator)).action, 'blocklist.removed');
});

test('refuses an IMEI that is already on the blocklist', async () => {
  const administrator = await signInToNewCompany(server);
  const { imei } = await requireSuccess(administrator.post('/blocklist', { imei: generateImei() }));

  assertError(await administrator.post('/blocklist', { imei }), 409, 'duplicate_entry');
});

for (const q of ['49 015420', 'QUERETARO']) {
  test(`finds a blocklist entry by "${q}"`, async () => {
    const administrator = await signInToNewCompany(server);
    await importCsv(
      administrator,
      'blocklist',
      `imei,note\n${UNKNOWN_MODEL_IMEI},Robado en Querétaro\n${generateImei()},`,
    );

    assert.deepEqual(await readField(administrator, '/blocklist', 'imei', { q }), [
      UNKNOWN_MODEL_IMEI,
    ]);
  });
}
