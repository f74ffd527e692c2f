// Runs startTestServer for a parent process that cannot load the server's modules, such as Jest.
// It sends `{ url }`, answers each `{ sql, values }` with `{ rows }`, and stops on disconnect.
import { startTestServer } from './startTestServer.js';

const server = await startTestServer();

process.on('message', async ({ sql, values }) => {
  try {
    process.send({ rows: await server.context.database.queryRows(sql, values) });
  } catch (error) {
    process.send({ errorMessage: error.message });
  }
});
process.on('disconnect', () => server.close());
process.send({ url: server.url });
