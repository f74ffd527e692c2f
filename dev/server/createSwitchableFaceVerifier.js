import { createFaceVerifier } from '@tenlo/server/src/face/verifier/createFaceVerifier.js';
import { SCRIPTED_TEMPLATE, createFakeFaceVerifier } from '../standIns/createFakeFaceVerifier.js';

/** The scripted verifier, or the real one after `setScript({ result: 'real' })`. */
export function createSwitchableFaceVerifier() {
  const fakeVerifier = createFakeFaceVerifier();
  let realVerifier;
  let script = { result: 'pass' };

  const getVerifier = () => (script.result === 'real' ? realVerifier : fakeVerifier);

  return {
    getScript: () => script,

    setScript(newScript) {
      script = newScript;
      if (script.result === 'real') realVerifier ??= createFaceVerifier({ workerCount: 1 });
      else fakeVerifier.setScript(script);
    },

    enroll: (frames, options) => getVerifier().enroll(frames, options),

    verify(frames, template, options) {
      // A scripted template describes no face, so only liveness can be checked against it.
      const isScripted = template.modelVersion === SCRIPTED_TEMPLATE.modelVersion;
      const verifier = getVerifier();
      return isScripted
        ? verifier.enroll(frames, options)
        : verifier.verify(frames, template, options);
    },

    close: async () => realVerifier?.close(),
  };
}
