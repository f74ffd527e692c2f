import * as tf from '@tensorflow/tfjs';
import sharp from 'sharp';

import { toFramePoint } from './geometry.js';

const MAX_EDGE_PIXELS = 640;
const CHANNEL_COUNT = 3;
const COORDINATES_PER_LANDMARK = 3;
export const MAX_CHANNEL_VALUE = 255;

/** Decodes a JPEG to an upright RGB image. The caller disposes of `pixels`. */
export async function decodeImage(jpeg) {
  const { data, info } = await sharp(jpeg, { autoOrient: true })
    .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  return { width, height, pixels: tf.tensor4d(data, [1, height, width, CHANNEL_COUNT], 'float32') };
}

/** Samples `region` into a square tensor of `cropSize` pixels. Outside the image it is black. */
export function cropRegion(image, region, cropSize) {
  // A pixel's centre lies half a pixel past its index, in the crop and in the image.
  const toImageIndex = (column, row) => {
    const point = toFramePoint(region, { x: (column + 0.5) / cropSize, y: (row + 0.5) / cropSize });
    return { x: point.x - 0.5, y: point.y - 0.5 };
  };
  const origin = toImageIndex(0, 0);
  const nextColumn = toImageIndex(1, 0);
  const nextRow = toImageIndex(0, 1);
  const matrix = [
    [nextColumn.x - origin.x, nextRow.x - origin.x, origin.x],
    [nextColumn.y - origin.y, nextRow.y - origin.y, origin.y],
    [0, 0],
  ].flat();
  return tf.image.transform(image.pixels, [matrix], 'bilinear', 'constant', 0, [
    cropSize,
    cropSize,
  ]);
}

/** Converts a model's flat x, y, z output, in pixels of a crop of `region`, to frame points. */
export function toFrameLandmarks(coordinates, region, cropSize) {
  return Array.from({ length: coordinates.length / COORDINATES_PER_LANDMARK }, (_, index) => {
    const [x, y, z] = coordinates.subarray(index * COORDINATES_PER_LANDMARK);
    return toFramePoint(region, { x: x / cropSize, y: y / cropSize, z: z / cropSize });
  });
}
