import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../../..');

/** The directory for the files that belong to one dev database: photos and simulated phones. */
export function getDataDirectory(databaseUrl) {
  const { port, pathname } = new URL(databaseUrl);
  return path.join(REPOSITORY_DIRECTORY, 'output/dev', `${pathname}-${port || 5432}`);
}
