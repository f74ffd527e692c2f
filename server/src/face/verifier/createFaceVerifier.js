import { ApiError } from '@tenlo/domain/errors';

import { createWorkerPool } from './createWorkerPool.js';
import { decideEnrollment, decideVerification } from './decisionRules.js';
import { assertValidFrames } from './frameValidation.js';
import { decodeTemplate, encodeTemplate } from './template.js';

export function createFaceVerifier({ workerCount = 1, maxQueueLength = 16 } = {}) {
  const workerUrl = new URL('./faceWorker.js', import.meta.url);
  const pool = createWorkerPool({ workerUrl, workerCount, maxQueueLength });

  async function measureFrames(frames, signal) {
    await assertValidFrames(frames);
    const { measurements, undecodableIndex } = await pool.run(frames, { signal });
    if (!measurements)
      throw new ApiError('invalid_image', `frames[${undecodableIndex}] cannot be decoded`);
    return measurements;
  }

  return {
    async enroll(frames, { signal } = {}) {
      const measurements = await measureFrames(frames, signal);
      const verdict = decideEnrollment(measurements);
      if (verdict.result !== 'pass') return verdict;
      return { ...verdict, template: encodeTemplate(measurements[0].face.embedding) };
    },
    async verify(frames, template, { signal } = {}) {
      const enrolledEmbedding = decodeTemplate(template);
      return decideVerification(await measureFrames(frames, signal), enrolledEmbedding);
    },
    close: pool.close,
  };
}
