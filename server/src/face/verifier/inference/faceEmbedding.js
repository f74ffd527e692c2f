import * as tf from '@tensorflow/tfjs';
import { LANDMARK, getFaceRegion } from './faceShape.js';
import { fitRegion, scaleRegion } from './geometry.js';
import { cropRegion } from './image.js';

/** Smaller than the 224 pixels of its training: as accurate in the combination, in half the time. */
const MOBILE_NET_INPUT_SIZE = 160;
const RES_NET_INPUT_SIZE = 150;
/** dlib pads the aligned face by a quarter on each side. Any other value costs accuracy. */
const RES_NET_CROP_SCALE = 1.5;

/** Where ResNet expects five landmarks, as region points of the unpadded face (from dlib). */
const ALIGNMENT_POINTS = [
  { landmark: LANDMARK.rightEyeOuterCorner, x: 0.8596, y: 0.2135 },
  { landmark: LANDMARK.rightEyeInnerCorner, x: 0.6461, y: 0.229 },
  { landmark: LANDMARK.leftEyeOuterCorner, x: 0.1206, y: 0.2137 },
  { landmark: LANDMARK.leftEyeInnerCorner, x: 0.3341, y: 0.2291 },
  { landmark: LANDMARK.noseBase, x: 0.4901, y: 0.6278 },
];

export function computeResNetEmbedding(network, image, landmarks, { isMirrored = false } = {}) {
  const framePoints = ALIGNMENT_POINTS.map(({ landmark }) => landmarks[landmark]);
  const region = scaleRegion(fitRegion(ALIGNMENT_POINTS, framePoints), RES_NET_CROP_SCALE);
  return tf.tidy(() =>
    network.execute(cropRegion(image, { ...region, isMirrored }, RES_NET_INPUT_SIZE)).dataSync(),
  );
}

export function computeMobileNetEmbedding(network, image, landmarks) {
  const region = getFaceRegion(landmarks);
  return tf.tidy(() =>
    network.execute(cropRegion(image, region, MOBILE_NET_INPUT_SIZE)).dataSync(),
  );
}
