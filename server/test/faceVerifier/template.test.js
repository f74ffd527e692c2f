import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decodeTemplate, encodeTemplate } from '../../src/face/verifier/template.js';

const EMBEDDING = Float32Array.of(0.25, -0.5, 1);

test('decodes a template whose bytes start at an unaligned offset', () => {
  const { modelVersion, data } = encodeTemplate(EMBEDDING);
  const unalignedData = Buffer.concat([Buffer.alloc(1), data]).subarray(1);

  assert.deepEqual(decodeTemplate({ modelVersion, data: unalignedData }), EMBEDDING);
});

test('refuses a template of another model version', () => {
  const template = { ...encodeTemplate(EMBEDDING), modelVersion: 'other-1' };

  assert.throws(() => decodeTemplate(template), {
    reason: 'service_unavailable',
    message: /other-1/,
  });
});
