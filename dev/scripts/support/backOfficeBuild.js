import { watch } from 'chokidar';
import { REPOSITORY_DIRECTORY } from './paths.js';

// The server reads backoffice/dist on each request, so a build must not empty it first.
const BUILD_ARGUMENTS = ['build', '--logLevel', 'error', '--no-emptyOutDir'];
const BUILD_OPTIONS = { workspace: 'backoffice', stdio: ['ignore', 'inherit', 'inherit'] };
const SOURCE_PATHS = ['backoffice/index.html', 'backoffice/src', 'domain/src'];

/** A failed build is reported and leaves the other services running. */
export async function buildBackOffice(script) {
  const exitCode = await script.runExecutable('vite', BUILD_ARGUMENTS, BUILD_OPTIONS);
  if (exitCode === 0) console.log('Built the back office.');
  if (exitCode === 1) console.error('The back office did not build, so /admin is out of date.');
}

/**
 * Builds now and after each source change, one build at a time. `vite build --watch` would hold
 * Vite's build lock until it exits, so `npm test` could not build meanwhile.
 */
export function watchBackOffice(script) {
  let lastBuild = buildBackOffice(script);
  let isBuildQueued = false;

  const watcher = watch(SOURCE_PATHS, { cwd: REPOSITORY_DIRECTORY, ignoreInitial: true });
  script.addCleanup(() => watcher.close());
  watcher.on('all', () => {
    if (isBuildQueued) return;
    isBuildQueued = true;
    lastBuild = lastBuild.then(() => {
      isBuildQueued = false;
      return buildBackOffice(script);
    });
  });
  return lastBuild;
}
