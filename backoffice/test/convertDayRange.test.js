import assert from 'node:assert/strict';
import { test } from 'node:test';
import { convertDayRange } from '../src/features/audit/convertDayRange.js';

process.env.TZ = 'America/Chicago';

test('covers the whole last day in local time', () => {
  const range = convertDayRange({ from: '2027-01-07', to: '2027-01-08' });

  assert.deepEqual(range, { from: '2027-01-07T06:00:00.000Z', to: '2027-01-09T06:00:00.000Z' });
});

test('covers 23 hours on the day that daylight saving time starts', () => {
  const range = convertDayRange({ from: '2026-03-08', to: '2026-03-08' });

  assert.deepEqual(range, { from: '2026-03-08T06:00:00.000Z', to: '2026-03-09T05:00:00.000Z' });
});

test('leaves out a bound that is not a date', () => {
  assert.deepEqual(convertDayRange({ from: '', to: 'tomorrow' }), { from: null, to: null });
});
