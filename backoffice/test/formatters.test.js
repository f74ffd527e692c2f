import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFormatters } from '../src/localization/createFormatters.js';

process.env.TZ = 'America/Mexico_City';

const NOW = new Date('2027-01-08T18:00:00Z');

const RELATIVE_TIMES = {
  '2027-01-08T18:00:30Z': 'now',
  '2027-01-08T17:48:00Z': '12 minutes ago',
  '2027-01-08T02:00:00Z': '16 hours ago',
  '2026-12-30T18:00:00Z': '9 days ago',
  '2026-11-01T18:00:00Z': 'Nov 1, 2026',
};

for (const [timestamp, expected] of Object.entries(RELATIVE_TIMES)) {
  test(`describes ${timestamp} as "${expected}"`, () => {
    assert.equal(createFormatters('en-US').formatRelativeTime(timestamp, NOW), expected);
  });
}

test('writes an age in Spanish', () => {
  assert.equal(
    createFormatters('es-MX').formatRelativeTime('2027-01-08T17:48:00Z', NOW),
    'hace 12 minutos',
  );
});

test('keeps a calendar day in a time zone behind UTC', () => {
  assert.equal(createFormatters('en-US').formatCalendarDay('2027-01-01'), 'Jan 1');
});
