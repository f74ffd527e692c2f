import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

const SCRIPT_PATH = path.join(import.meta.dirname, '../../scripts/devServer.js');
const API_LINE = /^ +API +(\S+)$/;

/**
 * Runs `npm run dev:server` until it prints its `url` or exits. `exit` and `stop` resolve to
 * `{ exitCode, errorOutput }`.
 */
export async function spawnDevServer(variables) {
  const env = { ...process.env, PORT: 0, ...variables };
  const child = spawn(process.execPath, [SCRIPT_PATH, '--skip-build'], { env });
  const exit = Promise.all([once(child, 'exit'), text(child.stderr)]).then(
    ([[exitCode], errorOutput]) => ({ exitCode, errorOutput }),
  );

  return {
    url: await readApiUrl(child.stdout),
    exit,
    stop() {
      child.kill('SIGTERM');
      return exit;
    },
  };
}

async function readApiUrl(input) {
  for await (const line of createInterface({ input })) {
    if (API_LINE.test(line)) return API_LINE.exec(line)[1];
  }
  return null;
}
