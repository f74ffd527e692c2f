import { rm } from 'node:fs/promises';
import path from 'node:path';
import { createLogger } from '@tenlo/server/src/createLogger.js';
import { createDatabase } from '@tenlo/server/src/database/createDatabase.js';
import { migrateDatabase } from '@tenlo/server/src/database/migrateDatabase.js';
import { deriveKeys } from '@tenlo/server/src/security/encryption.js';
import { systemClock } from '@tenlo/server/src/systemClock.js';
import { createConsolePlugin } from '../../console/consoleRoutes.js';
import { generatePhoneStates } from '../../demo/generatePhoneStates.js';
import { seedCompanies } from '../../demo/seedCompanies.js';
import { seedDemoData } from '../../demo/seedDemoData.js';
import { createDatabaseIfMissing, getDevDatabaseUrl } from '../../server/databases.js';
import { readJsonFile, writeJsonFile } from '../../server/jsonFiles.js';
import { DEV_ENCRYPTION_KEY, startDevServer } from '../../server/startDevServer.js';
import { createSimulator } from '../../simulator/createSimulator.js';
import { createAdjustableClock } from '../../standIns/createAdjustableClock.js';
import { getDataDirectory } from './paths.js';

// Long enough for a developer to see a command as pending.
const APPLY_DELAY_MS = 1500;

/** The dev server on the database at DATABASE_URL, with demo data, the console and the simulator. */
export async function startDemoServer({ host, port, previewUrl }) {
  const databaseUrl = getDevDatabaseUrl();
  const dataDirectory = getDataDirectory(databaseUrl);
  const photoDirectory = path.join(dataDirectory, 'photos');
  const stateFile = path.join(dataDirectory, 'phones.json');
  const clockFile = path.join(dataDirectory, 'clockOffset.json');

  const isNewlySeeded = await prepareDatabase(databaseUrl, photoDirectory);
  if (isNewlySeeded) {
    // These files would belong to a dropped database with the same name.
    await rm(stateFile, { force: true });
    await rm(clockFile, { force: true });
  }

  const initialStates = generatePhoneStates(systemClock.now());
  const simulator = createSimulator({ stateFile, initialStates, applyDelayMs: APPLY_DELAY_MS });
  const plugins = [createConsolePlugin({ simulator, previewUrl })];
  const server = await startDevServer({
    databaseUrl,
    photoDirectory,
    host,
    port,
    previewUrl,
    clock: createPersistentClock(clockFile),
    plugins,
  });
  simulator.start(server.url);

  return {
    url: server.url,
    close() {
      simulator.stop();
      return server.close();
    },
  };
}

/** Rows hold the advanced time, so a reset on restart would extend every lockout by the offset. */
function createPersistentClock(clockFile) {
  return createAdjustableClock({
    initialOffsetMs: readJsonFile(clockFile) ?? 0,
    onChange: (offsetMs) => writeJsonFile(clockFile, offsetMs),
  });
}

/** Runs before the server listens, so that no request sees a database without its demo data. */
async function prepareDatabase(databaseUrl, photoDirectory) {
  const logger = createLogger('error');
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase({ databaseUrl, logger });

  const database = createDatabase({ databaseUrl, logger });
  const context = { database, clock: systemClock, config: deriveKeys(DEV_ENCRYPTION_KEY) };
  try {
    await seedCompanies(context);
    return await seedDemoData({ context, photoDirectory });
  } finally {
    await database.close();
  }
}
