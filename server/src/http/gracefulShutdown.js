import { SECOND_MS } from '@tenlo/domain/durations';

const SHUTDOWN_TIMEOUT_MS = 20 * SECOND_MS;

/**
 * Closes every connection once shutdown has started and the last request has finished, or at the
 * timeout. Node would otherwise wait for connections that were busy when it started, or that never
 * sent a request.
 */
export function closeConnectionsOnShutdown(server) {
  const httpServer = server.server;
  let activeRequestCount = 0;
  let isShuttingDown = false;

  function closeConnectionsIfDrained() {
    if (isShuttingDown && activeRequestCount === 0) httpServer.closeAllConnections();
  }

  httpServer.on('request', (request, response) => {
    activeRequestCount += 1;
    response.on('close', () => {
      activeRequestCount -= 1;
      closeConnectionsIfDrained();
    });
  });

  server.addHook('preClose', async () => {
    isShuttingDown = true;
    setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
    closeConnectionsIfDrained();
  });
}
