import * as tf from '@tensorflow/tfjs';
import { CHALLENGE_STEPS } from '@tenlo/domain/face';

import { measureEyeOpenness } from './eyeOpenness.js';
import { detectFaces } from './faceDetector.js';
import { computeEmbedding } from './faceEmbedding.js';
import { findLandmarks } from './faceMesh.js';
import { getFaceRegion, getWidthRatio, getYawDegrees } from './faceShape.js';
import { decodeImage } from './image.js';

function locateFace(models, image, previousRegion) {
  const trackedLandmarks = previousRegion && findLandmarks(models.mesh, image, previousRegion);
  if (trackedLandmarks) return trackedLandmarks;
  const [region] = detectFaces(models.detector, image);
  return region && findLandmarks(models.mesh, image, region);
}

function measureFace(models, image, step, previousRegion) {
  const landmarks = locateFace(models, image, previousRegion);
  if (!landmarks) return null;
  return {
    region: getFaceRegion(landmarks),
    yawDegrees: getYawDegrees(landmarks),
    widthRatio: getWidthRatio(landmarks),
    eyeOpenness: step === 'turn' ? null : measureEyeOpenness(models.iris, image, landmarks),
    embedding: computeEmbedding(models.recognition, image, landmarks),
  };
}

export async function measureFrames(models, jpegs) {
  const frames = [];
  for (const [index, step] of CHALLENGE_STEPS.entries()) {
    const image = await decodeImage(jpegs[index]).catch(() => null);
    if (!image) return { undecodableIndex: index };
    frames.push({ face: measureFace(models, image, step, frames.at(-1)?.face?.region) });
    tf.dispose(image.pixels);
  }
  return { measurements: frames };
}
