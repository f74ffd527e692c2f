import * as tf from '@tensorflow/tfjs';
import { scaleRegion } from './geometry.js';
import { MAX_CHANNEL_VALUE, cropRegion } from './image.js';

const SAMPLE_SIZE = 32;
/** The middle of a face region holds no background. */
const CROP_SCALE = 0.6;
/** Highlights depend less on skin tone than the mean does. */
const HIGHLIGHT_QUANTILE = 0.95;
const WELL_LIT_BRIGHTNESS = 200;

/** The brightness of the highlights in the middle of `region`, from 0 to 255. */
export function measureBrightness(image, region) {
  const values = tf.tidy(() =>
    cropRegion(image, scaleRegion(region, CROP_SCALE), SAMPLE_SIZE).max(-1).dataSync(),
  );
  return values.sort()[Math.floor(values.length * HIGHLIGHT_QUANTILE)];
}

/** In a dim image, closed eyes measure as half open and embeddings drift, so it is brightened. */
export function correctExposure(image, brightness) {
  if (brightness >= WELL_LIT_BRIGHTNESS) return image;
  const gain = WELL_LIT_BRIGHTNESS / Math.max(brightness, 1);
  return { ...image, pixels: image.pixels.mul(gain).minimum(MAX_CHANNEL_VALUE) };
}
