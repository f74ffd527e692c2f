import { startSmtpServer } from '@tenlo/dev/server/startSmtpServer.js';
import { createHttpClient } from '@tenlo/dev/testing/createHttpClient.js';
import { spawnProductionServer } from '@tenlo/dev/testing/spawnProductionServer.js';
import { startTestServer } from '@tenlo/dev/testing/startTestServer.js';

/**
 * Runs `instanceCount` production processes on one database and photo directory. `devServer`
 * shares both, so the accounts that a test creates there are valid on every instance.
 */
export async function startCluster(instanceCount, otherVariables) {
  const devServer = await startTestServer();
  const smtpServer = await startSmtpServer();
  const variables = {
    DATABASE_URL: devServer.databaseUrl,
    PHOTO_DIRECTORY: devServer.photoDirectory,
    SMTP_URL: smtpServer.url,
    ...otherVariables,
  };
  const instances = await Promise.all(
    Array.from({ length: instanceCount }, () => spawnProductionServer(variables)),
  );

  return {
    devServer,
    smtpServer,
    instances,

    /** `employee` with its requests sent to the instance at `index`. */
    routeToInstance: (employee, index = 0) => ({
      ...employee,
      ...createHttpClient(instances[index].url, employee),
    }),

    async killAndRestart(index) {
      await instances[index].stop('SIGKILL');
      instances[index] = await spawnProductionServer(instances[index].environment);
    },

    async close() {
      await Promise.all(instances.map((instance) => instance.stop()));
      await Promise.all([devServer.close(), smtpServer.close()]);
    },
  };
}
