import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createWorkerPool } from '../../src/face/verifier/createWorkerPool.js';

const UNAVAILABLE = { reason: 'service_unavailable' };

function setUpPool(t) {
  const workerUrl = new URL('./fixtures/scriptedWorker.js', import.meta.url);
  const pool = createWorkerPool({ workerUrl, workerCount: 1, maxQueueLength: 2 });
  t.after(() => pool.close());
  return pool;
}

/** Returns the result or the error reason of each task. */
function runTasks(pool, tasks, options) {
  return Promise.all(tasks.map((task) => pool.run(task, options).catch((error) => error.reason)));
}

test('refuses the tasks that do not fit in the queue', async (t) => {
  const outcomes = await runTasks(setUpPool(t), [1, 2, 3, 4]);

  assert.deepEqual(outcomes, [1, 2, 3, 'service_unavailable']);
});

test('also bounds the queue when tasks have a signal', async (t) => {
  const { signal } = new AbortController();

  const outcomes = await runTasks(setUpPool(t), [1, 2, 3, 4], { signal });

  assert.deepEqual(outcomes, [1, 2, 3, 'service_unavailable']);
});

test('accepts tasks again after a full queue has drained', async (t) => {
  const pool = setUpPool(t);
  await runTasks(pool, [1, 2, 3, 4]);

  assert.deepEqual(await runTasks(pool, [5, 6, 7]), [5, 6, 7]);
});

test('runs queued tasks on the replacement of a crashed worker', async (t) => {
  const outcomes = await runTasks(setUpPool(t), ['exit', 1, 2]);

  assert.deepEqual(outcomes, ['service_unavailable', 1, 2]);
});

test('recovers from consecutive crashes', async (t) => {
  const pool = setUpPool(t);
  await runTasks(pool, ['exit', 'exit', 'exit']);

  assert.equal(await pool.run(1), 1);
});

test('refuses a task whose signal is already aborted', async (t) => {
  await assert.rejects(setUpPool(t).run(1, { signal: AbortSignal.abort() }), UNAVAILABLE);
});

test('replaces an unresponsive worker when its task is aborted', async (t) => {
  const pool = setUpPool(t);
  const controller = new AbortController();
  const hangingTask = pool.run('hang', { signal: controller.signal });

  controller.abort();

  await assert.rejects(hangingTask, UNAVAILABLE);
  assert.equal(await pool.run(1), 1);
});
