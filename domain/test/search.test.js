import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchesSearchQuery } from '../src/search.js';

const DEVICE = {
  imei: '490154203237518',
  brand: 'Samsung',
  model: 'Galaxy A15',
  customerRef: 'Peña-204',
};

for (const query of ['', '015420 3237', '49-0154', 'SAMSUNG  galaxy', 'pena-2', 'PEÑA']) {
  test(`matches the query ${JSON.stringify(query)}`, () => {
    assert.equal(matchesSearchQuery(DEVICE, query), true);
  });
}

for (const query of ['%', 'a_5', 'a15 pena', '2 04']) {
  test(`does not match the query ${JSON.stringify(query)}`, () => {
    assert.equal(matchesSearchQuery(DEVICE, query), false);
  });
}
