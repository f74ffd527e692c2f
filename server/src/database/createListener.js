import pg from 'pg';

const RECONNECT_DELAY_MS = 500;

/**
 * Keeps one connection listening on `channel`, and reconnects when it is lost. Notifications sent
 * in between are gone, so `onConnect` runs after each connection to let the caller catch up. When
 * it rejects, the listener reconnects and runs it again.
 */
export async function createListener({
  connectionOptions,
  logger,
  channel,
  onNotification,
  onConnect,
}) {
  let client;
  let reconnectTimer;
  let isClosed = false;

  function logError(error) {
    logger.warn(`LISTEN ${channel} failed: ${error.message}`);
  }

  async function openConnection() {
    const connection = new pg.Client(connectionOptions);
    client = connection;
    connection.on('error', logError);
    connection.on('notification', ({ payload }) => onNotification(payload));
    connection.once('end', () => {
      if (!isClosed) reconnectTimer = setTimeout(openConnection, RECONNECT_DELAY_MS);
    });
    try {
      await connection.connect();
      await connection.query(`LISTEN ${pg.escapeIdentifier(channel)}`);
      await onConnect();
    } catch (error) {
      logError(error);
      await connection.end();
    }
  }

  await openConnection();

  return {
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      await client.end();
    },
  };
}
