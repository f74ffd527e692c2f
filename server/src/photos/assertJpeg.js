import { ApiError } from '@tenlo/domain/errors';
import { LIMITS } from '@tenlo/domain/limits';
import sharp from 'sharp';
import { assertJpegSignature, createInvalidImageError } from './jpegSignature.js';

/** Checks the size and the header of an uploaded image without decoding its pixels. */
export async function assertJpeg(bytes, { field, maxBytes }) {
  if (bytes.length > maxBytes) {
    const message = `${field}: must be at most ${maxBytes} bytes, received ${bytes.length}`;
    throw new ApiError('payload_too_large', message, { field });
  }
  // The signature check keeps uploads away from sharp's other decoders.
  assertJpegSignature(bytes, field);

  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => {
      throw createInvalidImageError(field);
    });
  if (width * height > LIMITS.imagePixels) {
    const message = `${field}: must have at most ${LIMITS.imagePixels} pixels, received ${width}×${height}`;
    throw new ApiError('payload_too_large', message, { field });
  }
}
