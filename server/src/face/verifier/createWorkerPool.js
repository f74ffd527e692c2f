import { ApiError } from '@tenlo/domain/errors';
import { Piscina } from 'piscina';

/**
 * Runs the default export of `workerUrl` on `workerCount` threads, all started at once. `run`
 * rejects with `service_unavailable` on a full queue, a failed worker or an aborted `signal`.
 */
export function createWorkerPool({ workerUrl, workerCount, maxQueueLength }) {
  const pool = new Piscina({
    filename: workerUrl.href,
    minThreads: workerCount,
    maxThreads: workerCount,
    maxQueue: maxQueueLength,
  });
  // Piscina replaces a worker that crashes between tasks. Without a listener, the process exits.
  pool.on('error', (error) => process.emitWarning(error));

  return {
    async run(task, { signal } = {}) {
      try {
        signal?.throwIfAborted();
        // Piscina does not get the signal: it would terminate the worker, whose start-up is slow.
        const result = await pool.run(task);
        signal?.throwIfAborted();
        return result;
      } catch (cause) {
        throw new ApiError('service_unavailable', 'No face worker completed the task', { cause });
      }
    },
    close: () => pool.destroy(),
  };
}
