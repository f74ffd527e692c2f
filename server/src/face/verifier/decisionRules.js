import { getSimilarity } from './embeddings.js';

const MIN_MATCH_SIMILARITY = 0.96;
const MIN_SAME_PERSON_SIMILARITY = 0.93;

const reject = (result, failureReason) => ({ result, score: 0, failureReason });

export function decideEnrollment(frames) {
  if (frames.some((frame) => !frame.face)) return reject('fail', 'no_face');
  const [look, blink, turn] = frames.map((frame) => frame.face);
  const score = Math.min(
    ...[blink, turn].map((face) => getSimilarity(look.embedding, face.embedding)),
  );
  if (score < MIN_SAME_PERSON_SIMILARITY) return reject('fail', 'face_changed');
  if (blink.eyeOpenness.some((openness, index) => openness / look.eyeOpenness[index] > 0.65)) {
    return reject('spoof', 'eyes_not_closed');
  }
  if (
    Math.abs(turn.yawDegrees - look.yawDegrees) < 18 ||
    turn.widthRatio / look.widthRatio < 0.92
  ) {
    return reject('spoof', 'head_not_turned');
  }
  return { result: 'pass', score };
}

export function decideVerification(frames, enrolledEmbedding) {
  const liveness = decideEnrollment(frames);
  if (liveness.result !== 'pass') return liveness;
  const score = getSimilarity(frames[0].face.embedding, enrolledEmbedding);
  return score >= MIN_MATCH_SIMILARITY
    ? { result: 'pass', score }
    : { result: 'fail', score, failureReason: 'no_match' };
}
