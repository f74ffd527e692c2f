import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getAxisTicks } from '../src/features/overview/getAxisTicks.js';

const TICKS_BY_MAX_COUNT = [
  [1, [2, 1, 0]],
  [7, [8, 4, 0]],
  [200, [200, 100, 0]],
  [12_345, [14_000, 7000, 0]],
];

for (const [maxCount, expected] of TICKS_BY_MAX_COUNT) {
  test(`an axis for ${maxCount} has the ticks ${expected.join(', ')}`, () => {
    assert.deepEqual(getAxisTicks(maxCount), expected);
  });
}
