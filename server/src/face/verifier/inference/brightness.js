import * as tf from '@tensorflow/tfjs';
import { scaleRegion } from './geometry.js';
import { cropRegion } from './image.js';

const SAMPLE_SIZE = 32;
/** The middle of a face region holds no background. */
const CROP_SCALE = 0.6;
/** Highlights depend less on skin tone than the mean does. */
const HIGHLIGHT_QUANTILE = 0.95;

/** The brightness of the highlights in the middle of `region`, from 0 to 255. */
export function measureBrightness(image, region) {
  const values = tf.tidy(() =>
    cropRegion(image, scaleRegion(region, CROP_SCALE), SAMPLE_SIZE).max(-1).dataSync(),
  );
  return values.sort()[Math.floor(values.length * HIGHLIGHT_QUANTILE)];
}
