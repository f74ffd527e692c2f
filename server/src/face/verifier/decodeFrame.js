import sharp from 'sharp';
import { DECODE_OPTIONS, createInvalidImageError } from '../../photos/jpegInput.js';

/** No model reads a crop larger than 256 pixels, so more pixels would only cost time. */
const MAX_EDGE_PIXELS = 640;

// No image is decoded twice, so the cache would only keep faces in memory.
sharp.cache(false);

/** Decodes a JPEG to upright RGB bytes: `{ data, width, height }`. */
export async function decodeFrame(jpeg, field) {
  const { data, info } = await sharp(jpeg, DECODE_OPTIONS)
    .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => {
      throw createInvalidImageError(field);
    });
  return { data, width: info.width, height: info.height };
}
