import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { buildImei } from '../../demo/demoCompanies.js';
import { signInAs } from '../../testing/accountFactories.js';
import { enrollDevice, startEnrollment } from '../../testing/deviceFactories.js';
import { assertError } from '../../testing/responses.js';
import { describeContract } from './describeContract.js';

const MOTO_G05_TAC = '35626033';

const getReferences = ({ devices }) => devices.map(({ customerRef }) => customerRef);

describeContract('inventory', (server) => {
  let employee;
  before(async () => {
    employee = await signInAs(server, 'associate');
    await enrollDevice(employee, { customerRef: 'Peña-77', imei: buildImei(482_913) });
    await enrollDevice(employee, { customerRef: '50%_A', imei: buildImei(1, MOTO_G05_TAC) });
    await startEnrollment(employee, { customerRef: 'C\\8-8', imei: buildImei(2) });
    const otherStoreEmployee = await signInAs(server, 'associate', { storeIndex: 1 });
    await enrollDevice(otherStoreEmployee, { imei: buildImei(3) });
  });

  async function readInventory(query) {
    const { body } = await employee.get(`/devices?${new URLSearchParams(query)}`);
    return body;
  }

  test("lists the store's devices, newest first", async () => {
    const inventory = await readInventory({ storeId: employee.store.id, status: '', q: '' });

    assert.deepEqual(getReferences(inventory), ['C\\8-8', '50%_A', 'Peña-77']);
  });

  test('filters by status', async () => {
    assert.deepEqual(getReferences(await readInventory({ status: 'enrolling' })), ['C\\8-8']);
  });

  test('counts the whole store whatever the filter', async () => {
    const { statusCounts } = await readInventory({ status: 'locked', q: 'moto' });

    assert.deepEqual(statusCounts, {
      active: 2,
      locked: 0,
      enrolling: 1,
      released: 0,
      rejected: 0,
    });
  });

  const SEARCHES = [
    ['part of an IMEI with separators', '94 48-29', ['Peña-77']],
    ['a brand and model', 'MOTOROLA moto g', ['50%_A']],
    ['a reference without its accent', 'pena', ['Peña-77']],
    ['a percent sign as text', '%', ['50%_A']],
    ['an underscore as text', '_', ['50%_A']],
    ['a backslash as text', '\\', ['C\\8-8']],
    ['digits and a hyphen in a reference', '8-8', ['C\\8-8']],
    ['text that no device has', 'iphone', []],
  ];

  for (const [description, q, expectedReferences] of SEARCHES) {
    test(`searches for ${description}`, async () => {
      assert.deepEqual(getReferences(await readInventory({ q })), expectedReferences);
    });
  }

  test('continues after the cursor and ends with a null cursor', async () => {
    const { nextCursor } = await readInventory({ limit: 2 });

    const lastPage = await readInventory({ limit: 2, cursor: nextCursor });

    assert.deepEqual([getReferences(lastPage), lastPage.nextCursor], [['Peña-77'], null]);
  });

  test('refuses a malformed cursor', async () => {
    assertError(await employee.get('/devices?cursor=abc'), 400, 'invalid_request');
  });
});
