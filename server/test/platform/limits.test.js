import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { signInAs } from '@tenlo/dev/testing/accountFactories.js';
import { buildDraft, startEnrollment, uploadPhoto } from '@tenlo/dev/testing/deviceFactories.js';
import { assertError } from '@tenlo/dev/testing/responses.js';
import { SAMPLE_JPEG } from '@tenlo/dev/testing/sampleJpeg.js';
import sharp from 'sharp';
import { setUpServer } from '../support/setUpServer.js';

const MEGABYTE = 1024 * 1024;

const server = await setUpServer();
const employee = await signInAs(server, 'associate');
const device = await startEnrollment(employee);

/** Sends only the headers, so a response proves that the server did not wait for the body. */
async function sendRequestHeaders(method, path, contentLength) {
  const request = http.request(server.url + path, {
    method,
    headers: {
      authorization: `Bearer ${employee.token}`,
      'content-type': 'application/json',
      'content-length': contentLength,
    },
  });
  request.flushHeaders();
  const [response] = await once(request, 'response');
  const body = await json(response);
  request.destroy();
  return { status: response.statusCode, body };
}

function assertInvalidField(response, field) {
  assertError(response, 400, 'invalid_request');
  assert.equal(response.body.field, field);
}

for (const [description, method, path, limit] of [
  ['a JSON body over 64 KB', 'POST', '/devices', 64 * 1024],
  ['a face body over 6 MB', 'POST', '/face/verify', 6 * MEGABYTE],
  ['a photo over 5 MB', 'PUT', `/devices/${device.id}/photos/front`, 5 * MEGABYTE],
]) {
  test(`refuses ${description} before reading it`, async () => {
    assertError(await sendRequestHeaders(method, path, limit + 1), 413, 'payload_too_large');
  });
}

test('refuses a frame over 1.5 MB', async () => {
  const frames = [Buffer.concat([SAMPLE_JPEG], 1.5 * MEGABYTE + 1), SAMPLE_JPEG, SAMPLE_JPEG];

  const response = await employee.post('/face/verify', {
    frames: frames.map((frame) => frame.toString('base64')),
  });

  assertError(response, 413, 'payload_too_large');
});

test('refuses a photo over 25 megapixels', async () => {
  const create = { width: 5001, height: 5000, channels: 3, background: 'black' };
  const bytes = await sharp({ create }).jpeg().toBuffer();

  assertError(await uploadPhoto(employee, device, 'front', bytes), 413, 'payload_too_large');
});

test('refuses a name over 120 characters', async () => {
  assertInvalidField(
    await employee.post('/auth/passkey/options', { name: 'a'.repeat(121) }),
    'name',
  );
});

test('refuses a customer reference over 64 characters and reports its length', async () => {
  const { body } = await employee.post(
    '/devices',
    buildDraft(employee, { customerRef: 'a'.repeat(65) }),
  );

  assert.equal(body.message, 'customerRef: must have 1 to 64 characters, received 65');
});

test('refuses a search over 100 characters', async () => {
  assertInvalidField(await employee.get(`/devices?q=${'a'.repeat(101)}`), 'q');
});

test('refuses a page over 200 rows', async () => {
  assertInvalidField(await employee.get('/devices?limit=201'), 'limit');
});

test('refuses a long poll over 50 seconds', async () => {
  assertInvalidField(
    await employee.post('/agent/check-in', { timeoutSeconds: 51 }),
    'timeoutSeconds',
  );
});
