import path from 'node:path';
import { runner } from 'node-pg-migrate';
import { getConnectionOptions } from './connectionOptions.js';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

/** Applies pending migrations in one transaction. Concurrent callers wait for each other. */
export async function migrateDatabase({ databaseUrl, logger }) {
  const migrations = await runner({
    databaseUrl: getConnectionOptions(databaseUrl),
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: (message) => logger.debug(message),
  }).catch((cause) => {
    const description = cause.message || cause.code;
    throw new Error(`Cannot migrate the database at DATABASE_URL: ${description}`, { cause });
  });
  for (const { name } of migrations) logger.info(`Applied migration ${name}`);
}
