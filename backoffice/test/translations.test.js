import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AUDIT_ACTIONS } from '@tenlo/domain/auditActions';
import {
  DEVICE_CONDITIONS,
  EMPLOYEE_STATUSES,
  FACE_STATUSES,
  INVITATION_STATUSES,
} from '@tenlo/domain/backOffice';
import { COMMAND_TYPES } from '@tenlo/domain/commands';
import { IMPORT_ERROR_REASONS } from '@tenlo/domain/csvImport';
import { DEVICE_STATUSES, INELIGIBILITY_REASONS, PHOTO_KINDS } from '@tenlo/domain/devices';
import { ERROR_STATUSES } from '@tenlo/domain/errors';
import { PERMISSIONS, ROLE_NAMES } from '@tenlo/domain/permissions';
import { LOCALES } from '@tenlo/domain/text';
import {
  readKeyPatterns,
  readTranslationKeys,
  readTranslations,
} from './support/translationFiles.js';

const APP_ONLY_REASONS = [
  ...INELIGIBILITY_REASONS,
  'invalid_image',
  'code_invalid',
  'code_expired',
  'consent_required',
  'face_approval_required',
  'invitation_not_found',
  'draft_conflict',
  'out_of_range',
  'mock_location',
  'face_locked',
  'face_check_required',
  'store_session_required',
];
const CLIENT_REASONS = [
  'network_error',
  'timeout',
  'passkey_cancelled',
  'passkey_exists',
  'passkey_unsupported',
];
const ERROR_REASONS = [
  ...Object.keys(ERROR_STATUSES).filter((reason) => !APP_ONLY_REASONS.includes(reason)),
  ...CLIENT_REASONS,
];

const VALUES_BY_KEY_TEMPLATE = {
  'errors.*.title': ERROR_REASONS,
  'errors.*.message': ERROR_REASONS,
  'audit.actions.*': AUDIT_ACTIONS,
  'csv.rowErrors.*': IMPORT_ERROR_REASONS,
  'commands.types.*.name': COMMAND_TYPES,
  'device.photos.kinds.*': PHOTO_KINDS,
  'devices.conditions.*': DEVICE_CONDITIONS,
  'devices.statuses.*': DEVICE_STATUSES,
  'employee.face.explanations.*': FACE_STATUSES,
  'employees.faceStatuses.*': FACE_STATUSES,
  'employees.statuses.*': EMPLOYEE_STATUSES,
  'invitations.statuses.*': [...INVITATION_STATUSES, 'undelivered'],
  'roles.names.*': ROLE_NAMES,
  'roles.permissions.*.name': PERMISSIONS,
};

const keys = readTranslationKeys('en');

function getPlaceholders(text) {
  return [...new Set(text.match(/\{\{.+?\}\}/g))].sort();
}

test('Spanish and English have the same keys', () => {
  assert.deepEqual(readTranslationKeys('es'), keys);
});

test('a text has the same placeholders in both languages', () => {
  const spanishTexts = readTranslations('es');

  for (const [key, text] of Object.entries(readTranslations('en'))) {
    assert.deepEqual(getPlaceholders(spanishTexts[key]), getPlaceholders(text), key);
  }
});

for (const locale of LOCALES) {
  test(`every plural in "${locale}" has all the forms of that language`, () => {
    const texts = readTranslations(locale);
    const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();

    const missingKeys = Object.keys(texts)
      .filter((key) => key.endsWith('_one'))
      .flatMap((key) => pluralCategories.map((category) => key.replace(/one$/, category)))
      .filter((key) => !texts[key]);

    assert.deepEqual(missingKeys, []);
  });
}

test('every key in the source has a text', () => {
  const unmatchedPatterns = readKeyPatterns().filter(
    (pattern) => !keys.some((key) => pattern.test(key)),
  );

  assert.deepEqual(unmatchedPatterns, []);
});

test('every text is used by the source', () => {
  const patterns = readKeyPatterns();

  const unusedKeys = keys.filter((key) => !patterns.some((pattern) => pattern.test(key)));

  assert.deepEqual(unusedKeys, []);
});

for (const [template, values] of Object.entries(VALUES_BY_KEY_TEMPLATE)) {
  test(`${template} has a text for each value and for no other`, () => {
    const [prefix, suffix] = template.split('*');

    const actualKeys = keys.filter((key) => key.startsWith(prefix) && key.endsWith(suffix));

    assert.deepEqual(actualKeys, values.map((value) => prefix + value + suffix).sort());
  });
}
