import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { createHttpClient } from '@tenlo/dev/testing/createHttpClient.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();

test('docs/openapi.json describes the registered routes', async () => {
  const savedDocument = JSON.parse(
    await readFile(new URL('../../../docs/openapi.json', import.meta.url)),
  );

  const { body } = await createHttpClient(server.url).get('/openapi.json');

  assert.deepEqual(savedDocument, body, 'docs/openapi.json is out of date: run "npm run openapi"');
});
