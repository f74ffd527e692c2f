import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyCheckInResponse, createPhoneState } from '../../simulator/phoneState.js';

function buildResponse(status, commands = []) {
  return { status, commands, lockScreen: null };
}

test("enforces the server's status when no status command is pending", () => {
  const state = createPhoneState({ status: 'locked' });

  assert.equal(applyCheckInResponse(state, buildResponse('active')).status, 'active');
});

test("applies a pending lock although the server's status is still active", () => {
  const response = buildResponse('active', [{ id: 'a', type: 'lock' }]);

  assert.equal(applyCheckInResponse(createPhoneState(), response).status, 'locked');
});

test('stays managed while a release is only pending', () => {
  const state = createPhoneState({ status: 'locked', deviceToken: 'token' });
  const response = buildResponse('locked', [{ id: 'a', type: 'release' }]);

  assert.deepEqual(applyCheckInResponse(state, response), state);
});

test('shows a message once when the server sends it again', () => {
  const response = buildResponse('active', [{ id: 'a', type: 'message', text: 'Hola' }]);
  const state = applyCheckInResponse(createPhoneState(), response);

  assert.deepEqual(applyCheckInResponse(state, response).messages, [{ id: 'a', text: 'Hola' }]);
});
