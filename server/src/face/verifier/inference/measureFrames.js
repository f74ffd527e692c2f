import { CHALLENGE_STEPS } from '@tenlo/domain/face';
import * as tf from '@tensorflow/tfjs';
import { averageEmbeddings, buildIdentityEmbedding } from '../embeddings.js';
import { correctExposure, measureBrightness } from './brightness.js';
import { measureEyeOpenness } from './eyeOpenness.js';
import { detectFaces } from './faceDetector.js';
import { computeMobileNetEmbedding, computeResNetEmbedding } from './faceEmbedding.js';
import { findLandmarks } from './faceMesh.js';
import { getFaceRegion, getWidthRatio, getYawDegrees } from './faceShape.js';
import { createImage, getImageRegion } from './image.js';

/** Follows the face of the previous frame, and runs the detector only when that fails. */
function locateFace(models, image, previousRegion) {
  const trackedLandmarks = previousRegion && findLandmarks(models.mesh, image, previousRegion);
  if (trackedLandmarks) return { landmarks: trackedLandmarks, secondFaceRatio: 0 };

  const [largest, second] = detectFaces(models.detector, image);
  return {
    landmarks: largest && findLandmarks(models.mesh, image, largest),
    secondFaceRatio: second ? second.size / largest.size : 0,
  };
}

/** A template is computed once and compared often, so it gets a second, mirrored ResNet pass. */
function computeIdentityEmbedding(models, image, landmarks, { embedding, isEnrollment }) {
  const mobileNetEmbedding = computeMobileNetEmbedding(models.mobileNet, image, landmarks);
  if (!isEnrollment) return buildIdentityEmbedding(embedding, mobileNetEmbedding);

  const mirrored = computeResNetEmbedding(models.resNet, image, landmarks, { isMirrored: true });
  return buildIdentityEmbedding(averageEmbeddings(embedding, mirrored), mobileNetEmbedding);
}

function measureFrame(models, frame, { step, previousRegion, isEnrollment }) {
  const rawImage = createImage(frame);
  const { landmarks, secondFaceRatio } = locateFace(models, rawImage, previousRegion);
  if (!landmarks) {
    return { hasFace: false, brightness: measureBrightness(rawImage, getImageRegion(rawImage)) };
  }

  const region = getFaceRegion(landmarks);
  const brightness = measureBrightness(rawImage, region);
  const image = correctExposure(rawImage, brightness);
  const embedding = computeResNetEmbedding(models.resNet, image, landmarks);
  return {
    hasFace: true,
    brightness,
    region,
    secondFaceRatio,
    yawDegrees: getYawDegrees(landmarks),
    widthRatio: getWidthRatio(landmarks),
    embedding,
    eyeOpenness: step === 'turn' ? null : measureEyeOpenness(models.iris, image, landmarks),
    identityEmbedding:
      step === 'look'
        ? computeIdentityEmbedding(models, image, landmarks, { embedding, isEnrollment })
        : null,
  };
}

/** Measures decoded frames in challenge order. Returns `{ look, blink, turn }`. */
export function measureFrames(models, frames, { isEnrollment }) {
  const measurements = {};
  let previousRegion;
  for (const [index, frame] of frames.entries()) {
    const step = CHALLENGE_STEPS[index];
    const options = { step, previousRegion, isEnrollment };
    measurements[step] = tf.tidy(() => measureFrame(models, frame, options));
    previousRegion = measurements[step].region;
  }
  return measurements;
}
