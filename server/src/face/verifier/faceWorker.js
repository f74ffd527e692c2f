import { loadModels } from './inference/loadModels.js';
import { measureFrames } from './inference/measureFrames.js';

const models = await loadModels();

export default function runTask({ frames, isEnrollment }) {
  return measureFrames(models, frames, { isEnrollment });
}
