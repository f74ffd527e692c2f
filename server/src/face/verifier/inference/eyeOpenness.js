import * as tf from '@tensorflow/tfjs';
import { LANDMARK } from './faceShape.js';
import { getCentroid, getDistance2d, getLineAngle, getMean } from './geometry.js';
import { MAX_CHANNEL_VALUE, cropRegion, toFrameLandmarks } from './image.js';

const INPUT_SIZE = 64;
/** The iris model was trained on crops of this many times the width of the eye. */
const CROP_SCALE = 2.3;

/** The model knows only the eye on the left of the image, so it gets the other one mirrored. */
const EYES = [
  { corners: [LANDMARK.leftEyeOuterCorner, LANDMARK.leftEyeInnerCorner], isMirrored: false },
  { corners: [LANDMARK.rightEyeInnerCorner, LANDMARK.rightEyeOuterCorner], isMirrored: true },
];

/** Indexes into the model's eye contour: its two ends, and opposite points of the two eyelids. */
const CORNER_PAIR = [0, 8];
const EYELID_PAIRS = [
  [3, 11],
  [4, 12],
  [5, 13],
];

function getEyeRegion(landmarks, { corners, isMirrored }) {
  const [left, right] = corners.map((index) => landmarks[index]);
  const size = getDistance2d(left, right) * CROP_SCALE;
  return { center: getCentroid([left, right]), size, angle: getLineAngle(left, right), isMirrored };
}

function predictEyeContours(model, image, regions) {
  const outputs = tf.tidy(() => {
    const crops = tf.concat(regions.map((region) => cropRegion(image, region, INPUT_SIZE)));
    return tf.unstack(model.execute(crops.div(MAX_CHANNEL_VALUE))).map((row) => row.dataSync());
  });
  return regions.map((region, index) => toFrameLandmarks(outputs[index], region, INPUT_SIZE));
}

function getEyeAspectRatio(contour) {
  const getGap = ([from, to]) => getDistance2d(contour[from], contour[to]);
  return getMean(EYELID_PAIRS.map(getGap)) / getGap(CORNER_PAIR);
}

/** Returns height over width of each eye: about 0.3 when open, and 0.1 when closed. */
export function measureEyeOpenness(model, image, landmarks) {
  const regions = EYES.map((eye) => getEyeRegion(landmarks, eye));
  return predictEyeContours(model, image, regions).map(getEyeAspectRatio);
}
