// The server reads backoffice/dist on each request, so a build must not empty it first.
const BUILD_ARGUMENTS = ['build', '--logLevel', 'error', '--no-emptyOutDir'];
const BUILD_OPTIONS = { workspace: 'backoffice', stdio: ['ignore', 'inherit', 'inherit'] };

/** A failed build is reported and leaves the other services running. */
export async function buildBackOffice(script, { watch = false } = {}) {
  const args = watch ? [...BUILD_ARGUMENTS, '--watch'] : BUILD_ARGUMENTS;
  const exitCode = await script.runExecutable('vite', args, BUILD_OPTIONS);
  if (exitCode === 1) console.error('The back office did not build, so /admin is out of date.');
}
