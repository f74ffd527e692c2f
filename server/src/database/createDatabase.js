import { MINUTE_MS } from '@tenlo/domain/durations';
import pg from 'pg';
import { getConnectionOptions } from './connectionOptions.js';
import { createListener } from './createListener.js';
import { createExecutor, createUnavailableError, sendQuery } from './executor.js';

const DEFAULT_POOL_SIZE = 10;
// A new connection has to prepare its statements and fill its caches again.
const IDLE_TIMEOUT_MS = 10 * MINUTE_MS;

// Counts and sequence numbers are bigint in SQL and stay far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function createDatabase({ databaseUrl, logger, poolSize = DEFAULT_POOL_SIZE }) {
  const connectionOptions = getConnectionOptions(databaseUrl);
  const pool = new pg.Pool({
    ...connectionOptions,
    max: poolSize,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    // JIT compilation takes longer than any query here runs without it.
    options: '-c jit=off',
  });

  // An 'error' event with no listener would end the process. The pool discards the connection.
  const logConnectionError = (error) => logger.warn(`Database connection lost: ${error.message}`);
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  async function runWithClient(operation) {
    const client = await pool.connect().catch((error) => {
      throw createUnavailableError(error);
    });
    try {
      return await operation(client);
    } finally {
      client.release();
    }
  }

  return {
    ...createExecutor((statement, values) =>
      runWithClient((client) => sendQuery(client, statement, values)),
    ),

    /** Calls `operation` with an executor. Commits when it resolves, rolls back when it rejects. */
    runTransaction(operation) {
      return runWithClient(async (client) => {
        const transaction = createExecutor((statement, values) =>
          sendQuery(client, statement, values),
        );
        await transaction.execute('BEGIN');
        try {
          const result = await operation(transaction);
          await transaction.execute('COMMIT');
          return result;
        } catch (error) {
          await client.query('ROLLBACK').catch(logConnectionError);
          throw error;
        }
      });
    },

    listen: (channel, handlers) =>
      createListener({ connectionOptions, logger, channel, ...handlers }),

    close: () => pool.end(),
  };
}
