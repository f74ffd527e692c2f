import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createInstance } from 'i18next';
import { describeActor, describeDetails } from '../src/features/audit/describeAuditEvent.js';
import { readTranslations } from './support/translationFiles.js';

const t = await createInstance().init({
  lng: 'en',
  resources: { en: { translation: readTranslations('en') } },
});

function buildEvent(fields) {
  return {
    userId: 'ana',
    userName: 'Ana Ruiz',
    targetId: 'mateo',
    targetName: 'Mateo Ruiz',
    details: {},
    ...fields,
  };
}

test('a role change names the employee and both roles', () => {
  const event = buildEvent({
    action: 'user.role_changed',
    details: { from: 'associate', to: 'admin' },
  });

  assert.equal(describeDetails(event, t), 'Mateo Ruiz · From Sales associate to Administrator');
});

test("a change to a role's permissions lists them", () => {
  const event = buildEvent({
    action: 'role.updated',
    targetName: 'associate',
    details: { added: ['lock', 'unlock'], removed: [] },
  });

  assert.equal(describeDetails(event, t), 'Sales associate · Added: Lock phones and Unlock phones');
});

test('permission overrides say what is allowed and what is denied', () => {
  const event = buildEvent({
    action: 'user.permissions_changed',
    details: { overrides: { lock: true, enroll: false } },
  });

  assert.equal(
    describeDetails(event, t),
    'Mateo Ruiz · Lock phones: allowed · Enroll phones: denied',
  );
});

test("an event about the actor's own account does not repeat their name", () => {
  const event = buildEvent({ action: 'face.enrolled', targetId: 'ana', targetName: 'Ana Ruiz' });

  assert.equal(describeDetails(event, t), '');
});

test('an erased actor is a deleted account', () => {
  assert.equal(describeActor(buildEvent({ userName: null }), t), 'Deleted account');
});

test('an event that no person caused belongs to the system', () => {
  assert.equal(describeActor(buildEvent({ userId: null, userName: null }), t), 'System');
});
