import pg from 'pg';
import { isLoopbackHost } from '../security/loopback.js';

const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 10_000;

/** TLS is on for a remote host. An `sslmode` in `databaseUrl` takes precedence. */
export function getConnectionOptions(databaseUrl) {
  // The client resolves the host as a connection would: from the URL, its query or PGHOST.
  const { host } = new pg.Client({ connectionString: databaseUrl });
  const isUnixSocket = host.startsWith('/');
  return {
    connectionString: databaseUrl,
    ssl: !isUnixSocket && !isLoopbackHost(host),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  };
}
