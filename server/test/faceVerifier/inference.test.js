import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import * as tf from '@tensorflow/tfjs';
import faceApi from '@vladmandic/face-api/dist/face-api.node-wasm.js';
import { decodeFrame } from '../../src/face/verifier/decodeFrame.js';
import { getSimilarity } from '../../src/face/verifier/embeddings.js';
import {
  createImage,
  cropRegion,
  getImageRegion,
} from '../../src/face/verifier/inference/image.js';
import { loadModels } from '../../src/face/verifier/inference/loadModels.js';
import { measureFrames } from '../../src/face/verifier/inference/measureFrames.js';
import { CHALLENGE_FRAMES } from './fixtures/sampleFrames.js';

const models = await loadModels();
const frames = await Promise.all(CHALLENGE_FRAMES.map((jpeg) => decodeFrame(jpeg, 'frame')));

async function computeReferenceEmbedding(crop) {
  const network = new faceApi.FaceRecognitionNet();
  const modelUrl = new URL('../model', import.meta.resolve('@vladmandic/face-api'));
  await network.loadFromDisk(fileURLToPath(modelUrl));
  return network.computeFaceDescriptor(crop);
}

test('releases every tensor that a measurement creates', () => {
  const { numTensors } = tf.memory();

  measureFrames(models, frames, { isEnrollment: true });

  assert.equal(tf.memory().numTensors, numTensors);
});

test("computes the same ResNet embedding as face-api's implementation", async () => {
  const image = createImage(frames[0]);
  const crop = cropRegion(image, getImageRegion(image), 150);

  const embedding = models.resNet.execute(crop).dataSync();

  const similarity = getSimilarity(embedding, await computeReferenceEmbedding(crop));
  assert.equal(similarity.toFixed(6), '1.000000');
});
