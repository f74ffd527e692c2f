import { ApiError } from '@tenlo/domain/errors';

async function throwUnavailable() {
  throw new ApiError('service_unavailable', 'FACE_WORKER_COUNT is 0 on this instance');
}

/** The `faceVerifier` of an instance that serves only financed phones, and so loads no models. */
export const disabledFaceVerifier = {
  enroll: throwUnavailable,
  verify: throwUnavailable,
  async close() {},
};
