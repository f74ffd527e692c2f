import { availableParallelism } from 'node:os';
import { createWorkerPool } from './createWorkerPool.js';
import { decodeFrame } from './decodeFrame.js';

const WORKER_URL = new URL('./faceWorker.js', import.meta.url);
const MAX_DEFAULT_WORKER_COUNT = 4;
/** About five seconds of work, so that the last task in the queue ends before its timeout. */
const QUEUED_TASKS_PER_WORKER = 16;

/** Leaves one core to the event loop. */
function getDefaultWorkerCount() {
  return Math.max(1, Math.min(availableParallelism() - 1, MAX_DEFAULT_WORKER_COUNT));
}

/** Turns JPEG frames into the measurements of `measureFrames`, without blocking the event loop. */
export function createFrameAnalyzer({
  workerCount = getDefaultWorkerCount(),
  maxQueueLength = workerCount * QUEUED_TASKS_PER_WORKER,
} = {}) {
  const pool = createWorkerPool({ workerUrl: WORKER_URL, workerCount, maxQueueLength });

  return {
    async measure(jpegs, { isEnrollment = false, signal } = {}) {
      const frames = [];
      for (const [index, jpeg] of jpegs.entries()) {
        frames.push(await decodeFrame(jpeg, `frames.${index}`));
      }
      return pool.run({ frames, isEnrollment }, { signal });
    },
    close: pool.close,
  };
}
