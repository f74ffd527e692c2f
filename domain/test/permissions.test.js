import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getAvailableCommandTypes } from '../src/commands.js';
import { DEFAULT_ROLE_PERMISSIONS, resolvePermissions } from '../src/permissions.js';

const { associate, admin } = DEFAULT_ROLE_PERMISSIONS;

test('an override grants a permission that the role lacks', () => {
  assert.deepEqual(resolvePermissions(associate, { lock: true }), ['enroll', 'message', 'lock']);
});

test('an override denies a permission that the role has', () => {
  assert.deepEqual(resolvePermissions(associate, { enroll: false }), ['message']);
});

test('an associate can only message an active device', () => {
  assert.deepEqual(getAvailableCommandTypes('active', associate), ['message']);
});

test('a locked device offers unlock in place of lock', () => {
  assert.deepEqual(getAvailableCommandTypes('locked', admin), ['unlock', 'message', 'release']);
});

test('a released device takes no command', () => {
  assert.deepEqual(getAvailableCommandTypes('released', admin), []);
});
