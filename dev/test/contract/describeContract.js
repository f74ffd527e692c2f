import { after, before, describe } from 'node:test';
import { startMemoryServer } from '../../memory/startMemoryServer.js';
import { startTestServer } from '../../testing/startTestServer.js';

const IMPLEMENTATIONS = {
  'real server': () => startTestServer(),
  // No phone is connected to the real server either, so commands stay pending on both.
  'in-memory API': () => startMemoryServer({ deliveryDelayMs: Infinity }),
};

/** Defines the same tests once per implementation. `server.url` is set before they run. */
export function describeContract(title, defineTests) {
  for (const [implementationName, startServer] of Object.entries(IMPLEMENTATIONS)) {
    describe(`${title} (${implementationName})`, () => {
      const server = {};
      before(async () => Object.assign(server, await startServer()));
      after(() => server.close());
      defineTests(server);
    });
  }
}
