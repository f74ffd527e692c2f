import { LIMITS } from '@tenlo/domain/limits';
import sharp from 'sharp';
import { DECODE_OPTIONS, assertJpeg, createInvalidImageError } from './jpegInput.js';

const THUMBNAIL_LONG_EDGE_PIXELS = 320;

/** Decodes an upload and encodes it in both sizes, upright and without metadata. */
export async function renderPhoto(bytes) {
  await assertJpeg(bytes, { field: 'body', maxBytes: LIMITS.photoBytes });
  const [full, thumbnail] = await Promise.all([
    resizeImage(bytes, LIMITS.photoLongEdgePixels),
    resizeImage(bytes, THUMBNAIL_LONG_EDGE_PIXELS),
  ]).catch(() => {
    throw createInvalidImageError('body');
  });
  return { full, thumbnail };
}

function resizeImage(bytes, longEdge) {
  return sharp(bytes, DECODE_OPTIONS)
    .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer();
}
