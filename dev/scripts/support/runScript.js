import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { REPOSITORY_DIRECTORY } from './paths.js';

/**
 * Runs `startServices` and keeps its services alive until a signal, an error or `script.stop`.
 * Cleanups then run in reverse order. An error is printed as its message alone.
 */
export async function runScript(startServices) {
  const cleanups = [];
  let isStopping = false;

  const script = {
    addCleanup: (cleanup) => cleanups.unshift(cleanup),

    async stop(exitCode) {
      if (isStopping) return;
      isStopping = true;
      while (cleanups.length > 0) await cleanups.shift()();
      process.exit(exitCode);
    },

    /** Runs a package's executable in `workspace`. Resolves to its exit code, null after a signal. */
    async runExecutable(packageName, args, { workspace, ...options }) {
      const cwd = path.join(REPOSITORY_DIRECTORY, workspace);
      const command = [resolveExecutable(packageName, cwd), ...args];
      const child = spawn(process.execPath, command, { cwd, stdio: 'inherit', ...options });
      const exit = once(child, 'exit');
      const killChild = () => child.kill() && exit;
      script.addCleanup(killChild);
      // An uncaught exception skips the cleanups.
      process.on('exit', killChild);
      const [exitCode] = await exit;
      process.off('exit', killChild);
      return exitCode;
    },
  };

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => script.stop(0));
  try {
    await startServices(script);
  } catch (error) {
    console.error(error.message);
    await script.stop(1);
  }
}

// Started through npx or a shell, the executable would not receive the signal that stops it.
function resolveExecutable(packageName, directory) {
  const require = createRequire(path.join(directory, 'package.json'));
  const manifestPath = require.resolve(`${packageName}/package.json`);
  return path.join(path.dirname(manifestPath), require(manifestPath).bin[packageName]);
}
