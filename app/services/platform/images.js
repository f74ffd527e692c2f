import { LIMITS } from '@tenlo/domain/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const PHOTO_QUALITIES = [0.8, 0.65, 0.5, 0.35];
const FRAME_QUALITY = 0.8;
// The size at which the server analyses a frame. More pixels would only slow the upload.
const FRAME_LONG_EDGE_PIXELS = 640;

/** Both functions take a camera picture, `{ uri, width, height }`, and delete its file. */
export function createImageService(fileStorage) {
  async function processPicture(picture, longEdgePixels, saveImage) {
    const context = ImageManipulator.manipulate(picture.uri);
    let image;
    try {
      image = await context.resize(getTargetSize(picture, longEdgePixels)).renderAsync();
      return await saveImage(image);
    } finally {
      image?.release();
      context.release();
      fileStorage.deleteTemporaryFile(picture.uri);
    }
  }

  async function saveWithinTargetBytes(image, [quality, ...lowerQualities] = PHOTO_QUALITIES) {
    const { uri } = await saveJpeg(image, { compress: quality });
    const bytes = await fileStorage.getTemporaryFileSize(uri);
    if (bytes <= LIMITS.photoTargetBytes || lowerQualities.length === 0) return uri;
    fileStorage.deleteTemporaryFile(uri);
    return saveWithinTargetBytes(image, lowerQualities);
  }

  async function readBase64(image) {
    const { uri, base64 } = await saveJpeg(image, { compress: FRAME_QUALITY, base64: true });
    fileStorage.deleteTemporaryFile(uri);
    return base64;
  }

  return {
    /** Resolves with the URI of a temporary JPEG of 1600 px and about 500 KB at most. */
    compressPhoto: (picture) =>
      processPicture(picture, LIMITS.photoLongEdgePixels, saveWithinTargetBytes),
    /** Resolves with a base64 JPEG, and leaves no file of the face on the phone. */
    encodeFrame: (picture) => processPicture(picture, FRAME_LONG_EDGE_PIXELS, readBase64),
  };
}

function getTargetSize({ width, height }, longEdgePixels) {
  return width >= height
    ? { width: Math.min(width, longEdgePixels) }
    : { height: Math.min(height, longEdgePixels) };
}

function saveJpeg(image, options) {
  return image.saveAsync({ format: SaveFormat.JPEG, ...options });
}
