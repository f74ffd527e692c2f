import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  fitRegion,
  getBoundingRegion,
  toFramePoint,
} from '../../src/face/verifier/inference/geometry.js';

const UPRIGHT_REGION = { center: { x: 100, y: 200 }, size: 40, angle: 0 };
const ROTATED_REGION = { ...UPRIGHT_REGION, angle: 0.5 };
const TOP_LEFT = { x: 0, y: 0 };
const CORNERS = [TOP_LEFT, { x: 1, y: 0 }, { x: 1, y: 1 }];

function roundRegion({ center, size, angle }) {
  return [center.x, center.y, size, angle].map((value) => value.toFixed(6));
}

test('maps a region point to frame pixels', () => {
  assert.deepEqual(toFramePoint(UPRIGHT_REGION, TOP_LEFT), { x: 80, y: 180, z: 0 });
});

test('swaps left and right in a mirrored region', () => {
  const point = toFramePoint({ ...UPRIGHT_REGION, isMirrored: true }, TOP_LEFT);

  assert.deepEqual(point, { x: 120, y: 180, z: 0 });
});

test('fits the position, size and angle of a region to known points', () => {
  const framePoints = CORNERS.map((corner) => toFramePoint(ROTATED_REGION, corner));

  assert.deepEqual(roundRegion(fitRegion(CORNERS, framePoints)), roundRegion(ROTATED_REGION));
});

test('bounds points with the smallest square at the given angle', () => {
  const framePoints = CORNERS.map((corner) => toFramePoint(ROTATED_REGION, corner));

  const region = getBoundingRegion(framePoints, ROTATED_REGION.angle);

  assert.deepEqual(roundRegion(region), roundRegion(ROTATED_REGION));
});
