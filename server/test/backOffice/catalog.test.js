import assert from 'node:assert/strict';
import { test } from 'node:test';
import { UNKNOWN_MODEL_IMEI } from '@tenlo/dev/demo/demoCompanies.js';
import { signInToNewCompany } from '@tenlo/dev/testing/backOfficeFactories.js';
import { requireSuccess } from '@tenlo/dev/testing/createHttpClient.js';
import { generateImei, readEligibility } from '@tenlo/dev/testing/deviceFactories.js';
import { assertError, sendConcurrently } from '@tenlo/dev/testing/responses.js';
import { getTac } from '@tenlo/domain/imei';
import {
  importCsv,
  readField,
  readLastAuditEvent,
  readList,
} from '../support/backOfficeRequests.js';
import { createCompanyWithEmployee } from '../support/companyFactories.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();

const UNKNOWN_TAC = getTac(UNKNOWN_MODEL_IMEI);
const MODELS_CSV = `tac,brand,model
35000001,Samsung,Galaxy A15
35000002,SAMSUNG,GALAXY A15
35000003,Motorola,Moto G24
35000004,Lanix,Edición 100%`;

async function createCompanyWithModels() {
  const administrator = await signInToNewCompany(server);
  await requireSuccess(importCsv(administrator, 'models', MODELS_CSV));
  return administrator;
}

const readTacs = (administrator, filter) => readField(administrator, '/models', 'tacs', filter);

test('groups TACs by model, ignoring case', async () => {
  const administrator = await createCompanyWithModels();

  assert.deepEqual(await readTacs(administrator), [
    ['35000004'],
    ['35000003'],
    ['35000001', '35000002'],
  ]);
});

for (const q of ['lanix edicion', '%', '0004', '35 000004 123456 7']) {
  test(`finds a model by "${q}"`, async () => {
    const administrator = await createCompanyWithModels();

    assert.deepEqual(await readTacs(administrator, { q }), [['35000004']]);
  });
}

test("counts all of a model's TACs when one matches the search", async () => {
  const administrator = await createCompanyWithModels();

  assert.deepEqual(await readField(administrator, '/models', 'tacCount', { q: '35000002' }), [2]);
});

test('adds TACs to an existing model', async () => {
  const administrator = await createCompanyWithModels();
  const modelName = { brand: 'Samsung', model: 'Galaxy A15' };

  const { body } = await administrator.post('/models', {
    ...modelName,
    tacs: ['35000002', '35000009'],
  });

  assert.deepEqual(body, { importedCount: 1, duplicateCount: 1 });
  assert.deepEqual(await readList(administrator, '/models/tacs', modelName), [
    '35000001',
    '35000002',
    '35000009',
  ]);
});

test('names the model that already has a TAC', async () => {
  const administrator = await createCompanyWithModels();

  const response = await administrator.post('/models', {
    brand: 'Oppo',
    model: 'A38',
    tacs: ['35000009', '35000003'],
  });

  assertError(response, 409, 'duplicate_entry');
  assert.deepEqual([response.body.tac, response.body.model], ['35000003', 'Moto G24']);
});

test('removes a model with all of its TACs', async () => {
  const administrator = await createCompanyWithModels();

  await administrator.delete('/models?brand=Samsung&model=Galaxy%20A15');

  assert.deepEqual(await readTacs(administrator), [['35000004'], ['35000003']]);
});

test('audits a removed model with its TAC count', async () => {
  const administrator = await createCompanyWithModels();

  await administrator.delete('/models?brand=Samsung&model=Galaxy%20A15');

  assert.deepEqual((await readLastAuditEvent(administrator)).details, {
    brand: 'Samsung',
    model: 'Galaxy A15',
    tacCount: 2,
  });
});

test('removes one TAC of one company', async () => {
  const [administrator, otherAdministrator] = await sendConcurrently(2, createCompanyWithModels);

  await administrator.delete('/models/tacs/35000001');

  assert.deepEqual(await readTacs(administrator, { q: 'samsung' }), [['35000002']]);
  assert.deepEqual(await readTacs(otherAdministrator, { q: 'samsung' }), [
    ['35000001', '35000002'],
  ]);
});

test('lists a refused TAC with its attempts and store', async () => {
  const { administrator, employee } = await createCompanyWithEmployee(server);

  await sendConcurrently(2, () => readEligibility(employee, UNKNOWN_MODEL_IMEI));

  const [{ tac, attemptCount, lastStoreName }] = await readList(administrator, '/refused-tacs');
  assert.deepEqual([tac, attemptCount, lastStoreName], [UNKNOWN_TAC, 2, 'Centro']);
});

test('lists the most recently refused TAC first', async () => {
  const { administrator, employee } = await createCompanyWithEmployee(server);
  const tacs = ['35000001', '35000002', '35000003'];
  for (const tac of tacs) await readEligibility(employee, generateImei(tac));

  assert.deepEqual(await readField(administrator, '/refused-tacs', 'tac'), tacs.toReversed());
});

test('resolves a refused TAC when it is added to a model', async () => {
  const { administrator, employee } = await createCompanyWithEmployee(server);
  await readEligibility(employee, UNKNOWN_MODEL_IMEI);

  await administrator.post('/models', { brand: 'Nokia', model: 'G22', tacs: [UNKNOWN_TAC] });

  assert.deepEqual(await readList(administrator, '/refused-tacs'), []);
  assert.equal((await readEligibility(employee, UNKNOWN_MODEL_IMEI)).model, 'G22');
});

test('dismisses a refused TAC', async () => {
  const { administrator, employee } = await createCompanyWithEmployee(server);
  await readEligibility(employee, UNKNOWN_MODEL_IMEI);

  await administrator.delete(`/refused-tacs/${UNKNOWN_TAC}`);

  assert.deepEqual(await readList(administrator, '/refused-tacs'), []);
});
