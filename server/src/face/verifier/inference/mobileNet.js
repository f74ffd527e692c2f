import * as tf from '@tensorflow/tfjs';

const TRAINING_MEAN_RGB = [123.68, 116.779, 103.939];
const INPUT_LAYER_NAME = 'conv1';
const FILTER_INPUT_CHANNEL_AXIS = 2;

/** The stride of each block, in order. A stride of 2 halves the size. */
const BLOCK_STRIDES = [1, 2, 1, 2, 1, 2, 1, 1, 1, 1, 1, 2, 1];

function getLayerOptions(weights, name) {
  return { bias: weights[`${name}_bn/batchnorm_1/sub`].clone(), pad: 'same', activation: 'relu6' };
}

function createInputLayer(weights) {
  // The network was trained on BGR. Reversing the filter's channels makes it take RGB.
  const bgrFilter = weights[`${INPUT_LAYER_NAME}/convolution/merged_input`];
  const filter = bgrFilter.reverse(FILTER_INPUT_CHANNEL_AXIS);
  const options = getLayerOptions(weights, INPUT_LAYER_NAME);
  return (input) => tf.fused.conv2d({ x: input, filter, strides: 2, ...options });
}

function createDepthwiseLayer(weights, name, strides) {
  const scale = weights[`${name}_bn/batchnorm_1/mul`];
  const filter = tf.tidy(() => weights[`${name}/depthwise_kernel`].mul(scale.expandDims(1)));
  const options = getLayerOptions(weights, name);
  return (input) => tf.fused.depthwiseConv2d({ x: input, filter, strides, ...options });
}

function createPointwiseLayer(weights, name) {
  const filter = weights[`${name}/convolution/merged_input`].clone();
  const options = getLayerOptions(weights, name);
  return (input) => tf.fused.conv2d({ x: input, filter, strides: 1, ...options });
}

/**
 * Builds the MobileNet of the `faceres` weights, which maps an RGB crop to 1,024 numbers. Unlike
 * the published graph, it takes crops of any size and has no age or gender output.
 */
export function createMobileNet(weights) {
  const layers = [
    createInputLayer(weights),
    ...BLOCK_STRIDES.flatMap((strides, index) => [
      createDepthwiseLayer(weights, `conv_dw_${index + 1}`, strides),
      createPointwiseLayer(weights, `conv_pw_${index + 1}`),
    ]),
  ];

  return {
    execute(crop) {
      let features = crop.sub(TRAINING_MEAN_RGB);
      for (const applyLayer of layers) features = applyLayer(features);
      return features.mean([1, 2]);
    },
  };
}
