import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeDestinationPoint } from 'geolib';
import { validatePresence } from '../src/presence.js';

const STORE = { lat: 19.4326, lng: -99.1332, radiusM: 150 };

function createFix(distanceM, accuracyM) {
  const { latitude, longitude } = computeDestinationPoint(STORE, distanceM, 0, 6378137);
  return { lat: latitude, lng: longitude, accuracyM, mocked: false };
}

test('accepts a fix at the store itself', () => {
  assert.equal(validatePresence(STORE, { ...STORE, accuracyM: 5, mocked: false }), 0);
});

test('accepts a fix at exactly the radius plus the accuracy', () => {
  assert.equal(validatePresence(STORE, createFix(170, 20)), 170);
});

test('reports both distances for a fix out of range', () => {
  assert.throws(() => validatePresence(STORE, createFix(400, 20)), {
    reason: 'out_of_range',
    details: { distanceM: 400, allowedDistanceM: 170 },
  });
});

test('caps the accuracy allowance at 100 m', () => {
  assert.throws(() => validatePresence(STORE, createFix(251, 5000)), { reason: 'out_of_range' });
});

test('gives a null accuracy no allowance', () => {
  assert.throws(() => validatePresence(STORE, createFix(151, null)), { reason: 'out_of_range' });
});

test('rejects a mocked fix inside the radius', () => {
  const fix = { ...createFix(10, 5), mocked: true };

  assert.throws(() => validatePresence(STORE, fix), { reason: 'mock_location' });
});
