export const SCRIPTED_TEMPLATE = {
  modelVersion: 'scripted',
  data: Buffer.from('scripted template'),
};

const OUTCOMES = {
  pass: { result: 'pass', score: 0.99 },
  fail: { result: 'fail', score: 0.4, failureReason: 'no_match' },
  spoof: { result: 'spoof', score: 0 },
};

/** A `faceVerifier` that ignores its frames and returns the result set by `setScript`. */
export function createFakeFaceVerifier() {
  let outcome = OUTCOMES.pass;
  return {
    setScript(script) {
      outcome = { ...OUTCOMES[script.result], ...script };
    },
    enroll: async () =>
      outcome.result === 'pass' ? { ...outcome, template: SCRIPTED_TEMPLATE } : outcome,
    verify: async () => outcome,
  };
}
