import DataLoader from 'dataloader';
import { updateCheckIns } from './agentQueries.js';

const MAX_BATCH_SIZE = 100;

/**
 * Commits the check-ins that arrive in one turn of the event loop with one statement, so that a
 * burst of them leaves the connection pool to other requests.
 */
export function createCheckInBatcher({ database, clock }) {
  const loader = new DataLoader(
    (tokenHashes) => updateCheckIns(database, tokenHashes, clock.now()),
    {
      cache: false,
      batchScheduleFn: setImmediate,
      maxBatchSize: MAX_BATCH_SIZE,
    },
  );
  return { updateCheckIn: (tokenHash) => loader.load(tokenHash) };
}
