import { ApiError } from '@tenlo/domain/errors';

/** Change it with the weights, the alignment or the encoding: old templates then mean nothing. */
const MODEL_VERSION = 'resnet-mobilenet-1';

export function encodeTemplate(embedding) {
  return { modelVersion: MODEL_VERSION, data: Buffer.from(Float32Array.from(embedding).buffer) };
}

export function decodeTemplate({ modelVersion, data }) {
  if (modelVersion !== MODEL_VERSION) {
    const message = `Template modelVersion is "${modelVersion}", expected "${MODEL_VERSION}"`;
    throw new ApiError('service_unavailable', message);
  }
  // The bytes are copied because a Buffer can start at an offset that Float32Array does not allow.
  return new Float32Array(Uint8Array.from(data).buffer);
}
