import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@tenlo/domain/durations';
import {
  advanceClock,
  createEnrolledAccount,
  findStore,
  signInAs,
  validateStore,
  verifyFace,
} from '../../testing/accountFactories.js';
import { assertError } from '../../testing/responses.js';
import { describeContract } from './describeContract.js';

const METRES_PER_DEGREE_OF_LATITUDE = 111_319;

function sendFix(employee, store, { distanceM = 0, mocked = false } = {}) {
  const lat = store.lat + distanceM / METRES_PER_DEGREE_OF_LATITUDE;
  return employee.post('/sessions', {
    storeId: store.id,
    lat,
    lng: store.lng,
    accuracyM: 20,
    mocked,
  });
}

describeContract('stores and presence', (server) => {
  test('lists only the assigned stores', async () => {
    const { store } = await signInAs(server, 'associate');
    const employee = await createEnrolledAccount(server, 'associate', { storeIds: [store.id] });

    const { body } = await employee.get('/stores');

    assert.deepEqual(
      body.stores.map(({ name }) => name),
      ['Plaza Centro'],
    );
  });

  test('lists the most recently validated store first', async () => {
    const employee = await signInAs(server, 'associate', { storeIndex: 2 });

    const { body } = await employee.get('/stores');

    assert.deepEqual(
      body.stores.map(({ name }) => name),
      ['Mercado Juárez', 'Galerías Norte', 'Plaza Centro'],
    );
  });

  test('opens a 12-hour session for a fix within the radius plus its accuracy', async () => {
    const employee = await signInAs(server, 'associate');

    const { status, body } = await sendFix(employee, employee.store, { distanceM: 165 });

    assert.deepEqual([status, body.distanceM], [201, 165]);
    assert.equal(new Date(body.expiresAt) - new Date(body.validatedAt), 12 * HOUR_MS);
  });

  test('refuses a fix 400 m away and reports both distances', async () => {
    const employee = await signInAs(server, 'associate');

    const response = await sendFix(employee, employee.store, { distanceM: 400 });

    assertError(response, 422, 'out_of_range');
    assert.deepEqual([response.body.distanceM, response.body.allowedDistanceM], [400, 170]);
  });

  test('refuses a mocked fix', async () => {
    const employee = await signInAs(server, 'associate');

    assertError(await sendFix(employee, employee.store, { mocked: true }), 422, 'mock_location');
  });

  test('refuses a session at an unassigned store', async () => {
    const { store } = await signInAs(server, 'associate');
    const employee = await createEnrolledAccount(server, 'associate', { storeIds: [] });

    assertError(await sendFix(employee, store), 404, 'not_found');
  });

  test('replaces the previous session with a new one', async () => {
    const employee = await signInAs(server, 'associate');

    await validateStore(employee, await findStore(employee, 'Galerías Norte'));

    assertError(
      await employee.get(`/devices?storeId=${employee.store.id}`),
      428,
      'store_session_required',
    );
  });

  test('requires a new session after 12 hours', async () => {
    const employee = await signInAs(server, 'associate');
    await advanceClock(server, 12 * HOUR_MS);
    await verifyFace(employee);

    assertError(await employee.get('/devices'), 428, 'store_session_required');
  });
});
