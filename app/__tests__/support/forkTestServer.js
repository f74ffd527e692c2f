import { fork } from 'node:child_process';
import { once } from 'node:events';

/** The real server on its own database, in a child process. Run one query at a time. */
export async function forkTestServer() {
  const child = fork(require.resolve('@tenlo/dev/testing/testServerProcess.js'), { execArgv: [] });
  const exit = once(child, 'exit');

  async function readMessage() {
    const [message] = await Promise.race([once(child, 'message'), exit.then(() => [])]);
    if (!message) throw new Error(`The test server exited with code ${child.exitCode}`);
    if (message.errorMessage) throw new Error(message.errorMessage);
    return message;
  }

  const { url } = await readMessage();
  return {
    url,
    async queryRows(sql, values) {
      child.send({ sql, values });
      return (await readMessage()).rows;
    },
    async close() {
      child.disconnect();
      await exit;
    },
  };
}
