import { MINUTE_MS, SECOND_MS } from '@tenlo/domain/durations';
import pg from 'pg';
import { getConnectionOptions } from './connectionOptions.js';
import { createListener } from './createListener.js';
import { createExecutor, createUnavailableError, sendQuery } from './executor.js';

const DEFAULT_POOL_SIZE = 10;
// A new connection has to prepare its statements and fill its caches again.
const IDLE_TIMEOUT_MS = 10 * MINUTE_MS;
// Below the clients' 15 s timeout, so a request that waits for a lock still gets its 503.
const DEFAULT_STATEMENT_TIMEOUT_MS = 10 * SECOND_MS;
// How much longer the driver waits, for a database that does not answer at all.
const RESPONSE_MARGIN_MS = 2 * SECOND_MS;
// Frees the locks of an instance that lost its network in the middle of a transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = MINUTE_MS;

// Counts and sequence numbers are bigint in SQL and stay far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function createDatabase({
  databaseUrl,
  logger,
  poolSize = DEFAULT_POOL_SIZE,
  statementTimeoutMs = DEFAULT_STATEMENT_TIMEOUT_MS,
}) {
  const connectionOptions = getConnectionOptions(databaseUrl);
  const pool = new pg.Pool({
    ...connectionOptions,
    max: poolSize,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    statement_timeout: statementTimeoutMs,
    query_timeout: statementTimeoutMs + RESPONSE_MARGIN_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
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
      const result = await operation(client);
      client.release();
      return result;
    } catch (error) {
      const shouldCloseConnection = isUnavailableError(error);
      client.release(shouldCloseConnection);
      throw error;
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
          // A connection that may be broken is closed instead, which also rolls back.
          if (!isUnavailableError(error)) await transaction.execute('ROLLBACK');
          throw error;
        }
      });
    },

    listen: (channel, handlers) =>
      createListener({ connectionOptions, logger, channel, ...handlers }),

    close: () => pool.end(),
  };
}

function isUnavailableError(error) {
  return error.reason === 'service_unavailable';
}
