import { createFrameAnalyzer } from './createFrameAnalyzer.js';
import { decideLiveness, decideVerification } from './decisionRules.js';
import { decodeTemplate, encodeTemplate } from './template.js';

/**
 * The production `faceVerifier`. `options` are `workerCount` and `maxQueueLength`. `frames` holds
 * one JPEG per challenge step, each already accepted by `assertJpeg`. Without an outcome, `enroll`
 * and `verify` throw `invalid_image` or `service_unavailable`.
 */
export function createFaceVerifier(options) {
  const analyzer = createFrameAnalyzer(options);

  return {
    async enroll(frames, { signal } = {}) {
      const measurements = await analyzer.measure(frames, { isEnrollment: true, signal });
      const outcome = decideLiveness(measurements);
      if (outcome.result !== 'pass') return outcome;
      return { ...outcome, template: encodeTemplate(measurements.look.identityEmbedding) };
    },

    async verify(frames, template, { signal } = {}) {
      const enrolledEmbedding = decodeTemplate(template);
      const measurements = await analyzer.measure(frames, { signal });
      return decideVerification(measurements, enrolledEmbedding);
    },

    close: analyzer.close,
  };
}
