const IDLE_CHECK_INTERVAL_MS = 50;

/**
 * Node closes only the connections that are idle when shutdown starts. A keep-alive connection
 * whose request finishes later would hold the process until the keep-alive timeout.
 */
export function closeConnectionsOnShutdown(server) {
  let timer;
  server.addHook('preClose', async () => {
    timer = setInterval(() => server.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  });
  server.addHook('onClose', async () => clearInterval(timer));
}
