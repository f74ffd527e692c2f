import { ApiError } from '@tenlo/domain/errors';
import { Piscina } from 'piscina';

/**
 * Runs the default export of `workerUrl` on `workerCount` threads, all started at once. `run`
 * rejects with `service_unavailable` on a full queue, a failed worker or an aborted `signal`.
 * A worker that crashes, or whose task is aborted, is replaced.
 */
export function createWorkerPool({ workerUrl, workerCount, maxQueueLength }) {
  const pool = new Piscina({
    filename: workerUrl.href,
    minThreads: workerCount,
    maxThreads: workerCount,
    stricterFIFO: true,
  });
  // A worker that crashes between tasks emits this event, which would otherwise end the process.
  pool.on('error', (error) => process.emitWarning(error));
  // Piscina's own maxQueue does not count tasks that have a signal.
  let pendingTaskCount = 0;

  return {
    async run(task, { signal } = {}) {
      if (pendingTaskCount >= workerCount + maxQueueLength) {
        throw new ApiError(
          'service_unavailable',
          `The face queue is full at ${maxQueueLength} tasks`,
        );
      }
      pendingTaskCount += 1;
      try {
        return await pool.run(task, { signal });
      } catch (cause) {
        throw new ApiError('service_unavailable', 'No face worker completed the task', { cause });
      } finally {
        pendingTaskCount -= 1;
      }
    },
    close: () => pool.destroy(),
  };
}
