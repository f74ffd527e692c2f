import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { findFreePort } from './findFreePort.js';
import { DEV_ENCRYPTION_KEY } from '../server/startDevServer.js';
import { waitUntil } from './waitUntil.js';

const ENTRY_POINT = createRequire(import.meta.url).resolve('@tenlo/server/src/main.js');

/**
 * Runs the production entry point in a child process on loopback. `variables` needs DATABASE_URL,
 * PHOTO_DIRECTORY and SMTP_URL. Without TLS_CERT_FILE it serves HTTP, as it does behind a proxy.
 * It shares the dev server's key, so both can use one database.
 */
export async function spawnProductionServer(variables) {
  const port = variables.PORT ?? (await findFreePort());
  const usesTls = Boolean(variables.TLS_CERT_FILE);
  const environment = {
    ...process.env,
    HOST: '127.0.0.1',
    PORT: port,
    PUBLIC_URL: `https://localhost:${port}`,
    MAIL_FROM: 'tenlo@example.com',
    ENCRYPTION_KEY: DEV_ENCRYPTION_KEY.toString('base64'),
    TRUSTED_PROXIES: usesTls ? '' : '127.0.0.1',
    FACE_WORKER_COUNT: 1,
    ...variables,
  };

  const child = spawn(process.execPath, [ENTRY_POINT], { env: environment });
  const exit = once(child, 'close');
  let output = '';
  let hasExited = false;
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  child.on('close', () => (hasExited = true));

  await waitUntil(() => hasExited || output.includes('Server listening'));
  if (hasExited) throw new Error(`The server exited with code ${child.exitCode}:\n${output}`);

  return {
    url: usesTls ? environment.PUBLIC_URL : `http://127.0.0.1:${port}`,
    environment,
    pid: child.pid,
    getOutput: () => output,

    /** Resolves to the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}
