import * as tf from '@tensorflow/tfjs';

import { LANDMARK } from './faceShape.js';
import { fitRegion, scaleRegion } from './geometry.js';
import { cropRegion } from './image.js';

const INPUT_SIZE = 150;
/** dlib pads the aligned face by a quarter on each side. Any other value costs accuracy. */
const CROP_SCALE = 1.5;

/** Where the network expects five landmarks, as region points of the unpadded face (from dlib). */
const ALIGNMENT_POINTS = [
  { landmark: LANDMARK.rightEyeOuterCorner, x: 0.8596, y: 0.2135 },
  { landmark: LANDMARK.rightEyeInnerCorner, x: 0.6461, y: 0.229 },
  { landmark: LANDMARK.leftEyeOuterCorner, x: 0.1206, y: 0.2137 },
  { landmark: LANDMARK.leftEyeInnerCorner, x: 0.3341, y: 0.2291 },
  { landmark: LANDMARK.noseBase, x: 0.4901, y: 0.6278 },
];

/** Returns 128 numbers that are close together for two images of one person. */
export function computeEmbedding(network, image, landmarks, { isMirrored = false } = {}) {
  const framePoints = ALIGNMENT_POINTS.map(({ landmark }) => landmarks[landmark]);
  const region = scaleRegion(fitRegion(ALIGNMENT_POINTS, framePoints), CROP_SCALE);
  return tf.tidy(() =>
    network.execute(cropRegion(image, { ...region, isMirrored }, INPUT_SIZE)).dataSync(),
  );
}
