import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { createLogger } from '@tenlo/server/src/createLogger.js';
import { createTemporaryDatabase } from '../server/databases.js';
import { startDevServer } from '../server/startDevServer.js';

/** The dev server on its own database and photo directory, with the demo companies and no users. */
export async function startTestServer(options) {
  const database = await createTemporaryDatabase();
  const photoDirectory = await mkdtemp(path.join(os.tmpdir(), 'tenlo-photos-'));
  const logger = createLogger('error', { write: printUnexpectedError });
  const server = await startDevServer({
    databaseUrl: database.url,
    photoDirectory,
    logger,
    ...options,
  });

  return {
    ...server,
    databaseUrl: database.url,
    photoDirectory,
    async close() {
      await server.close();
      await Promise.all([database.drop(), rm(photoDirectory, { recursive: true, force: true })]);
    },
  };
}

/** Tests cause 503 responses on purpose; any other logged error helps to explain a failure. */
function printUnexpectedError(line) {
  if (JSON.parse(line).err?.reason !== 'service_unavailable') process.stderr.write(line);
}
