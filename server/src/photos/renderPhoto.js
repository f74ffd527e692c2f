import { LIMITS } from '@tenlo/domain/limits';
import sharp from 'sharp';
import { assertJpeg } from './assertJpeg.js';
import { createInvalidImageError } from './jpegSignature.js';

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
  // Some phone cameras write JPEGs that decode whole but raise libjpeg warnings.
  return sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer();
}
