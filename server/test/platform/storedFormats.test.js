// The literals are what version 1.0.0 stores. Every later version must keep reading them.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decodeTemplate } from '../../src/face/verifier/template.js';
import { getPhotoFilePath } from '../../src/photos/createPhotoStorage.js';
import { KEY_BYTES, decryptBytes, deriveKeys } from '../../src/security/encryption.js';
import { hashWithKey } from '../../src/security/secrets.js';

const keys = deriveKeys(Buffer.alloc(KEY_BYTES, 1));

test('opens a stored face template', () => {
  const ciphertext = Buffer.from(
    'cXL63WqFxQZU7/RpAHpRZvejzNeUtZVcmD0uveRBkxE6jaEuk3CeJQ==',
    'base64',
  );

  const data = decryptBytes(keys.templateKey, ciphertext, 'user-1');

  assert.deepEqual(
    decodeTemplate({ modelVersion: 'resnet-mobilenet-1', data }),
    Float32Array.of(0.25, -0.5, 1),
  );
});

test('computes the stored hash of an invitation code', () => {
  assert.equal(
    hashWithKey(keys, 'K7QM4XTD').toString('base64'),
    'JYs/1KXV6YRcZdvjT2TXnZLC1j8FwJp4tM1bKZr526g=',
  );
});

test('computes the path of a stored photo', () => {
  const key = { deviceId: 'ab12', kind: 'front', size: 'full' };

  assert.equal(getPhotoFilePath('/photos', key), '/photos/ab/ab12/front.full.jpg');
});
