import * as tf from '@tensorflow/tfjs';
import { getFaceRegion } from './faceShape.js';
import { getDistance2d, scaleRegion } from './geometry.js';
import { MAX_CHANNEL_VALUE, cropRegion, toFrameLandmarks } from './image.js';

const INPUT_SIZE = 192;
/** The model was trained on level, centred crops of this many times the size of the face. */
const CROP_SCALE = 1.5;
const MIN_CONFIDENCE = 0.5;
const MAX_PASS_COUNT = 3;
/** How far the face may be from the expected position and size, as a fraction of its size. */
const MAX_REGION_ERROR = 0.08;

function predictMesh(model, image, faceRegion) {
  const region = scaleRegion(faceRegion, CROP_SCALE);
  const [coordinates, [confidence]] = tf.tidy(() => {
    const input = cropRegion(image, region, INPUT_SIZE).div(MAX_CHANNEL_VALUE);
    const outputs = model.execute(input, ['output_mesh', 'output_faceflag']);
    return outputs.map((output) => output.dataSync());
  });
  return { confidence, landmarks: toFrameLandmarks(coordinates, region, INPUT_SIZE) };
}

function getRegionError(expected, actual) {
  const positionError = getDistance2d(expected.center, actual.center);
  return Math.max(positionError, Math.abs(expected.size - actual.size)) / actual.size;
}

/**
 * Returns the 468 landmarks of the face near `initialRegion`, or null when there is none. They are
 * accurate only on a well-centred crop, so each pass crops around the result of the one before.
 */
export function findLandmarks(model, image, initialRegion) {
  let expectedRegion = initialRegion;
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex += 1) {
    const { confidence, landmarks } = predictMesh(model, image, expectedRegion);
    const actualRegion = getFaceRegion(landmarks);
    const isCentered = getRegionError(expectedRegion, actualRegion) <= MAX_REGION_ERROR;
    if (isCentered && confidence >= MIN_CONFIDENCE) return landmarks;
    expectedRegion = actualRegion;
  }
  return null;
}
