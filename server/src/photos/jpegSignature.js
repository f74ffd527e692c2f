import { ApiError } from '@tenlo/domain/errors';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

export function assertJpegSignature(bytes, field) {
  if (!JPEG_SIGNATURE.equals(bytes.subarray(0, JPEG_SIGNATURE.length))) {
    throw createInvalidImageError(field);
  }
}

export function createInvalidImageError(field) {
  return new ApiError('invalid_image', `${field}: must be a complete JPEG image`, { field });
}
