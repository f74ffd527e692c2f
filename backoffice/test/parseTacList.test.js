import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseTacList } from '../src/features/models/parseTacList.js';

for (const separator of ['\n', '\r\n\r\n', ', ', ';', ' ', '\t']) {
  test(`reads TACs separated by ${JSON.stringify(separator)}`, () => {
    assert.deepEqual(parseTacList(`35915694${separator}01234567`), {
      tacs: ['35915694', '01234567'],
    });
  });
}

test('reads a TAC that is grouped as on a label', () => {
  assert.deepEqual(parseTacList('35 915694'), { tacs: ['35915694'] });
});

test('keeps one of a repeated TAC', () => {
  assert.deepEqual(parseTacList('35915694\n35915694'), { tacs: ['35915694'] });
});

test('names the first entry that is not a TAC', () => {
  assert.deepEqual(parseTacList('35915694\n490154203237518\n123'), {
    invalidEntry: '490154203237518',
  });
});

test('refuses text that has only separators', () => {
  assert.deepEqual(parseTacList(', ;'), { invalidEntry: ', ;' });
});
