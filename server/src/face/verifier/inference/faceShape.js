import { getBoundingRegion, getDistance2d, getDistance3d, getLineAngle } from './geometry.js';

/** Indexes into MediaPipe's 468-point face mesh. Left and right are as seen in the image. */
export const LANDMARK = {
  forehead: 10,
  chin: 152,
  noseBase: 2,
  leftEyeOuterCorner: 33,
  leftEyeInnerCorner: 133,
  rightEyeInnerCorner: 362,
  rightEyeOuterCorner: 263,
};

const DEGREES_PER_RADIAN = 180 / Math.PI;

function getEyeLine(landmarks) {
  return [landmarks[LANDMARK.leftEyeOuterCorner], landmarks[LANDMARK.rightEyeOuterCorner]];
}

/** The square around the face, rotated so that the eyes are level. */
export function getFaceRegion(landmarks) {
  return getBoundingRegion(landmarks, getLineAngle(...getEyeLine(landmarks)));
}

/** The head's turn to the side: 0 when both eyes are equally far from the camera. */
export function getYawDegrees(landmarks) {
  const [left, right] = getEyeLine(landmarks);
  return Math.atan2(right.z - left.z, getDistance2d(left, right)) * DEGREES_PER_RADIAN;
}

/**
 * Eye span over face height, in three dimensions. A head keeps this ratio when it turns. A photo
 * that is turned or bent becomes narrower without gaining depth, so its ratio falls.
 */
export function getWidthRatio(landmarks) {
  const faceHeight = getDistance3d(landmarks[LANDMARK.forehead], landmarks[LANDMARK.chin]);
  return getDistance3d(...getEyeLine(landmarks)) / faceHeight;
}
