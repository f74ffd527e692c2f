import { ApiError } from '@tenlo/domain/errors';
import { LIMITS } from '@tenlo/domain/limits';
import sharp from 'sharp';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

/** For sharp. Some phone cameras write JPEGs that decode whole but raise libjpeg warnings. */
export const DECODE_OPTIONS = { autoOrient: true, failOn: 'error' };

/** Checks the size and the header of an uploaded image without decoding its pixels. */
export async function assertJpeg(bytes, { field, maxBytes }) {
  if (bytes.length > maxBytes) {
    const message = `${field}: must be at most ${maxBytes} bytes, received ${bytes.length}`;
    throw new ApiError('payload_too_large', message, { field });
  }
  // The signature check keeps uploads away from sharp's other decoders.
  if (!JPEG_SIGNATURE.equals(bytes.subarray(0, JPEG_SIGNATURE.length))) {
    throw createInvalidImageError(field);
  }

  const { width, height } = await sharp(bytes, { ...DECODE_OPTIONS, limitInputPixels: false })
    .metadata()
    .catch(() => {
      throw createInvalidImageError(field);
    });
  if (width * height > LIMITS.imagePixels) {
    const message = `${field}: must have at most ${LIMITS.imagePixels} pixels, received ${width}×${height}`;
    throw new ApiError('payload_too_large', message, { field });
  }
}

export function createInvalidImageError(field) {
  return new ApiError('invalid_image', `${field}: must be a complete JPEG image`, { field });
}
