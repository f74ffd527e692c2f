import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { BACK_OFFICE_REASONS, ERROR_STATUSES } from '@tenlo/domain/errors';
import { FACE_FAILURE_REASONS } from '@tenlo/domain/face';
import { ROLE_NAMES } from '@tenlo/domain/permissions';
import { en } from '../../localization/en';
import { es } from '../../localization/es';

const SOURCE_DIRECTORIES = [
  'components',
  'hooks',
  'localization',
  'navigation',
  'redux',
  'screens',
  'services',
  'utils',
];
const PLURAL_SUFFIX = /_(one|many|other)$/;
// A quoted key, or a template literal with placeholders, that starts with a translation file's name.
const KEY_LITERAL = new RegExp(`(['\`])((?:${Object.keys(en).join('|')})\\..+?)\\1`, 'g');

function readSources(directoryName) {
  const directory = path.join(__dirname, '../..', directoryName);
  return readdirSync(directory, { recursive: true })
    .filter((name) => /\.jsx?$/.test(name))
    .map((name) => readFileSync(path.join(directory, name), 'utf8'));
}

function listEntries(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' || Array.isArray(value)
      ? [[prefix + name, String(value)]]
      : listEntries(value, `${prefix}${name}.`),
  );
}

/** Maps each key to its placeholders. Only Spanish has the plural form `many`. */
function mapPlaceholders(tree) {
  const entries = listEntries(tree).filter(([key]) => !key.endsWith('_many'));
  return Object.fromEntries(
    entries.map(([key, text]) => [key, text.match(/{{\w+/g)?.sort() ?? []]),
  );
}

const source = SOURCE_DIRECTORIES.flatMap(readSources).join('\n');
const definedKeys = listEntries(en).map(([key]) => key.replace(PLURAL_SUFFIX, ''));
const usedKeyPatterns = [...source.matchAll(KEY_LITERAL)].map(
  ([, , literal]) => new RegExp(`^${literal.replace(/\${.+?}/g, '\\w+').replaceAll('.', '\\.')}$`),
);

test('Spanish and English have the same keys and placeholders', () => {
  expect(mapPlaceholders(es)).toEqual(mapPlaceholders(en));
});

test('every key in the source has a text', () => {
  const missingKeys = usedKeyPatterns.filter(
    (pattern) => !definedKeys.some((key) => pattern.test(key)),
  );

  expect(missingKeys).toEqual([]);
});

test('every text is used by the source', () => {
  const unusedKeys = definedKeys.filter(
    (key) => !usedKeyPatterns.some((pattern) => pattern.test(key)),
  );

  expect(unusedKeys).toEqual([]);
});

test('every reason that the API returns to the app has a text', () => {
  const reasons = Object.keys(ERROR_STATUSES).filter(
    (reason) => !BACK_OFFICE_REASONS.includes(reason),
  );

  expect(reasons.filter((reason) => !en.errors[reason])).toEqual([]);
});

test('every reason that the app raises has a text or permission steps', () => {
  const reasons = [...source.matchAll(/new ApiError\(\s*'(\w+)'/g)].map(([, reason]) => reason);

  expect(reasons.filter((reason) => !en.errors[reason] && !en.permissions[reason])).toEqual([]);
});

test('every face failure reason has advice', () => {
  expect(Object.keys(en.face.advice).sort()).toEqual([...FACE_FAILURE_REASONS].sort());
});

test('every role has a name', () => {
  expect(Object.keys(en.account.roles)).toEqual(ROLE_NAMES);
});
