import * as tf from '@tensorflow/tfjs';
import { toFramePoint } from './geometry.js';

const CHANNEL_COUNT = 3;
const COORDINATES_PER_LANDMARK = 3;
export const MAX_CHANNEL_VALUE = 255;

/** Copies a decoded frame into a tensor. */
export function createImage({ data, width, height }) {
  return { width, height, pixels: tf.tensor4d(data, [1, height, width, CHANNEL_COUNT], 'float32') };
}

/** The square that contains the whole image. */
export function getImageRegion({ width, height }) {
  return { center: { x: width / 2, y: height / 2 }, size: Math.max(width, height), angle: 0 };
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
