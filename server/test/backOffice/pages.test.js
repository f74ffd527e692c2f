import assert from 'node:assert/strict';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { createServer } from '../../src/createServer.js';
import { setUpServer } from '../support/setUpServer.js';

const INDEX_HTML = '<!doctype html><title>Tenlo</title>';

const { context } = await setUpServer();
const buildDirectory = await mkdtemp(path.join(os.tmpdir(), 'tenlo-back-office-'));
await mkdir(path.join(buildDirectory, 'assets'));
await writeFile(path.join(buildDirectory, 'index.html'), INDEX_HTML);
await writeFile(path.join(buildDirectory, 'assets/index-1a2b.js'), 'export {};');
after(() => rm(buildDirectory, { recursive: true }));

async function requestPage(url, backOfficeDirectory = buildDirectory) {
  const server = createServer({ ...context, config: { ...context.config, backOfficeDirectory } });
  try {
    return await server.inject(url);
  } finally {
    await server.close();
  }
}

for (const url of ['/admin', '/admin/', '/admin/setup', '/admin/devices/1?q=a.b']) {
  test(`serves the web app at ${url}, uncached`, async () => {
    const { statusCode, body, headers } = await requestPage(url);

    assert.deepEqual([statusCode, body, headers['cache-control']], [200, INDEX_HTML, 'no-store']);
  });
}

test('lets a browser cache an asset for a year', async () => {
  const { headers } = await requestPage('/admin/assets/index-1a2b.js');

  assert.equal(headers['cache-control'], 'public, max-age=31536000, immutable');
});

test('forbids scripts from other origins', async () => {
  const { headers } = await requestPage('/admin/devices');

  assert.match(headers['content-security-policy'], /script-src 'self';/);
});

for (const url of ['/admin/api/unknown', '/admin/assets/index-old.js']) {
  test(`answers not_found at ${url}`, async () => {
    const response = await requestPage(url);

    assert.deepEqual([response.statusCode, response.json().reason], [404, 'not_found']);
  });
}

test('names the build command when the web app is not built', async () => {
  const { statusCode, body } = await requestPage('/admin', path.join(buildDirectory, 'missing'));

  assert.equal(statusCode, 503);
  assert.match(body, /npm run build/);
});
