import { writeFile } from 'node:fs/promises';
import { createHttpClient, requireSuccess } from '../testing/createHttpClient.js';
import { startTestServer } from '../testing/startTestServer.js';

const server = await startTestServer();
try {
  const document = await requireSuccess(createHttpClient(server.url).get('/openapi.json'));
  await writeFile(
    new URL('../../docs/openapi.json', import.meta.url),
    `${JSON.stringify(document, null, 2)}\n`,
  );
} finally {
  await server.close();
}
