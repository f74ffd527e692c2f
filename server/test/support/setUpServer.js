import { after } from 'node:test';
import { startTestServer } from '@tenlo/dev/testing/startTestServer.js';

/** Starts the server that the tests of one file share, and closes it after the last of them. */
export async function setUpServer(options) {
  const server = await startTestServer(options);
  after(() => server.close());
  return server;
}
