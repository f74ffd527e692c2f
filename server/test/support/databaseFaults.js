import { queryCluster } from '@tenlo/dev/server/databases.js';
import { waitUntil } from '@tenlo/dev/testing/waitUntil.js';

const getDatabaseName = (databaseUrl) => new URL(databaseUrl).pathname.slice(1);

/** Ends every connection to the database, the LISTEN ones included. */
export function terminateConnections(databaseUrl) {
  return queryCluster(
    databaseUrl,
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1',
    [getDatabaseName(databaseUrl)],
  );
}

export function terminateListenConnections(databaseUrl) {
  return queryCluster(
    databaseUrl,
    `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
     WHERE datname = $1 AND query LIKE 'LISTEN%'`,
    [getDatabaseName(databaseUrl)],
  );
}

/** Runs `operation` while the database has no connections and accepts none. */
export async function runWithDatabaseDown(databaseUrl, operation) {
  const allowConnections = (isAllowed) =>
    queryCluster(
      databaseUrl,
      `ALTER DATABASE ${getDatabaseName(databaseUrl)} ALLOW_CONNECTIONS ${isAllowed}`,
    );
  await allowConnections(false);
  try {
    await waitUntil(async () => (await terminateConnections(databaseUrl)).rowCount === 0);
    return await operation();
  } finally {
    await allowConnections(true);
  }
}
