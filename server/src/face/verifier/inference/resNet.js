import * as tf from '@tensorflow/tfjs';
import { MAX_CHANNEL_VALUE } from './image.js';

const TRAINING_MEAN_RGB = [122.782, 117.001, 104.298];
const INPUT_LAYER_NAME = 'conv32_down';

/** The residual blocks in order, by their names in the weight file. `_down` halves the size. */
const BLOCK_NAMES = [
  ['conv32_1', 'conv32_2', 'conv32_3'],
  ['conv64_down', 'conv64_1', 'conv64_2', 'conv64_3'],
  ['conv128_down', 'conv128_1', 'conv128_2'],
  ['conv256_down', 'conv256_1', 'conv256_2'],
  ['conv256_down_out'],
].flat();

/**
 * A layer is stored as a convolution, a bias, a scale and a second bias. Folding the last three
 * into the first lets the layer and its activation run as one kernel instead of five.
 */
function createLayer(weights, name, { isDownsampling, activation }) {
  const scale = weights[`${name}/scale/weights`];
  const { filter, bias } = tf.tidy(() => ({
    filter: weights[`${name}/conv/filters`].mul(scale),
    bias: weights[`${name}/conv/bias`].mul(scale).add(weights[`${name}/scale/biases`]),
  }));
  const sampling = isDownsampling ? { strides: 2, pad: 'valid' } : { strides: 1, pad: 'same' };
  return (input) => tf.fused.conv2d({ x: input, filter, bias, activation, ...sampling });
}

/** Appends zeros along each axis on which `tensor` is shorter than `shape`. */
function padToShape(tensor, shape) {
  return tensor.pad(shape.map((length, axis) => [0, Math.max(0, length - tensor.shape[axis])]));
}

function createResidualBlock(weights, name) {
  const isDownsampling = name.includes('_down');
  const applyFirst = createLayer(weights, `${name}/conv1`, { isDownsampling, activation: 'relu' });
  const applySecond = createLayer(weights, `${name}/conv2`, { activation: 'linear' });

  return (input) => {
    const residual = applySecond(applyFirst(input));
    if (!isDownsampling) return residual.add(input).relu();
    const shortcut = tf.avgPool(input, 2, 2, 'valid');
    return padToShape(residual, shortcut.shape).add(padToShape(shortcut, residual.shape)).relu();
  };
}

/** Builds dlib's face recognition ResNet, which maps an aligned RGB crop to 128 numbers. */
export function createResNet(weights) {
  const applyInputLayer = createLayer(weights, INPUT_LAYER_NAME, {
    isDownsampling: true,
    activation: 'relu',
  });
  const blocks = BLOCK_NAMES.map((name) => createResidualBlock(weights, name));
  const projection = weights.fc.clone();

  return {
    execute(crop) {
      const input = crop.sub(TRAINING_MEAN_RGB).div(MAX_CHANNEL_VALUE);
      let features = tf.maxPool(applyInputLayer(input), 3, 2, 'valid');
      for (const applyBlock of blocks) features = applyBlock(features);
      return features.mean([1, 2]).matMul(projection);
    },
  };
}
