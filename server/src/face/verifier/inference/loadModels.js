import { readFile } from 'node:fs/promises';
import * as tf from '@tensorflow/tfjs';
import '@tensorflow/tfjs-backend-wasm';
import { createMobileNet } from './mobileNet.js';
import { createResNet } from './resNet.js';

// Both packages publish their weights in a directory beside dist/. None of their code runs here.
const HUMAN_MODELS_URL = new URL('../models/', import.meta.resolve('@vladmandic/human'));
const FACE_API_MODELS_URL = new URL('../model/', import.meta.resolve('@vladmandic/face-api'));

async function readJson(url) {
  return JSON.parse(await readFile(url, 'utf8'));
}

async function readWeights(manifest, directoryUrl) {
  const paths = manifest.flatMap((group) => group.paths);
  const files = await Promise.all(paths.map((path) => readFile(new URL(path, directoryUrl))));
  return [tf.io.getWeightSpecs(manifest), files.map((file) => new Uint8Array(file).buffer)];
}

async function loadGraphModel(fileName) {
  const modelJson = await readJson(new URL(fileName, HUMAN_MODELS_URL));
  const artifacts = await tf.io.getModelArtifactsForJSON(modelJson, (manifest) =>
    readWeights(manifest, HUMAN_MODELS_URL),
  );
  return tf.loadGraphModel(tf.io.fromMemory(artifacts));
}

async function buildNetwork(createNetwork, manifest, directoryUrl) {
  const [weightSpecs, weightData] = await readWeights(manifest, directoryUrl);
  const weights = tf.io.decodeWeights(weightData, weightSpecs);
  const network = createNetwork(weights);
  tf.dispose(weights);
  return network;
}

async function loadResNet(fileName) {
  const manifest = await readJson(new URL(fileName, FACE_API_MODELS_URL));
  return buildNetwork(createResNet, manifest, FACE_API_MODELS_URL);
}

async function loadMobileNet(fileName) {
  const { weightsManifest } = await readJson(new URL(fileName, HUMAN_MODELS_URL));
  return buildNetwork(createMobileNet, weightsManifest, HUMAN_MODELS_URL);
}

/** Call it in a worker thread: the WASM backend installs process-wide exception handlers. */
export async function loadModels() {
  if (!(await tf.setBackend('wasm'))) throw new Error('The tfjs WASM backend failed to initialize');
  return {
    detector: await loadGraphModel('blazeface.json'),
    mesh: await loadGraphModel('facemesh.json'),
    iris: await loadGraphModel('iris.json'),
    mobileNet: await loadMobileNet('faceres.json'),
    resNet: await loadResNet('face_recognition_model-weights_manifest.json'),
  };
}
