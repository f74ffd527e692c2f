import { getSimilarity } from './embeddings.js';

/** Out of 255. See `measureBrightness`. */
const MIN_BRIGHTNESS = 35;
/** In a frame whose long edge is at most 640 pixels. */
const MIN_FACE_PIXELS = 96;
/** A second face counts when it is at least this fraction of the size of the largest. */
const MAX_SECOND_FACE_RATIO = 0.6;
const MAX_FACING_YAW_DEGREES = 20;
const MAX_BLINK_YAW_CHANGE_DEGREES = 12;
const MIN_TURN_DEGREES = 18;
/** The openness of a closed eye, as a fraction of its openness in the `look` frame. */
const MAX_CLOSED_EYE_RATIO = 0.7;
/** Limits on `widthRatio`, as fractions of its value in the `look` frame. */
const MAX_BLINK_WIDTH_CHANGE = 1.15;
const MIN_TURN_WIDTH_CHANGE = 0.92;
/** Similarities to the `look` frame. A turned face resembles it less than a facing one. */
const MIN_BLINK_SIMILARITY = 0.95;
const MIN_TURN_SIMILARITY = 0.93;
/** The similarity of the `look` frame's identity embedding to the template. */
export const MIN_MATCH_SIMILARITY = 0.92;

function getYawChange(from, to) {
  return Math.abs(to.yawDegrees - from.yawDegrees);
}

function isFacingCamera({ look, blink }) {
  return (
    Math.abs(look.yawDegrees) <= MAX_FACING_YAW_DEGREES &&
    getYawChange(look, blink) <= MAX_BLINK_YAW_CHANGE_DEGREES
  );
}

/** Tilting a photo backward also narrows the eyes, but it shortens the whole face with them. */
function hasClosedEyes({ look, blink }) {
  const areBothClosed = blink.eyeOpenness.every(
    (openness, eyeIndex) => openness / look.eyeOpenness[eyeIndex] <= MAX_CLOSED_EYE_RATIO,
  );
  return areBothClosed && blink.widthRatio / look.widthRatio <= MAX_BLINK_WIDTH_CHANGE;
}

/** Turning a photo produces little yaw, even from one side to the other, and narrows the face. */
function hasTurnedHead({ look, turn }) {
  return (
    getYawChange(look, turn) >= MIN_TURN_DEGREES &&
    Math.abs(turn.yawDegrees) >= MIN_TURN_DEGREES &&
    turn.widthRatio / look.widthRatio >= MIN_TURN_WIDTH_CHANGE
  );
}

function isSamePerson({ look, blink, turn }) {
  return (
    getSimilarity(look.embedding, blink.embedding) >= MIN_BLINK_SIMILARITY &&
    getSimilarity(look.embedding, turn.embedding) >= MIN_TURN_SIMILARITY
  );
}

function requireInEveryFrame(predicate) {
  return ({ look, blink, turn }) => [look, blink, turn].every(predicate);
}

const isBrightEnough = requireInEveryFrame((frame) => frame.brightness >= MIN_BRIGHTNESS);
const hasFace = requireInEveryFrame((frame) => frame.hasFace);
const hasOneFace = requireInEveryFrame((frame) => frame.secondFaceRatio < MAX_SECOND_FACE_RATIO);
const isCloseEnough = requireInEveryFrame((frame) => frame.region.size >= MIN_FACE_PIXELS);

/** The first rule that is not met decides, so each rule can rely on those before it. */
const LIVENESS_RULES = [
  { isMet: isBrightEnough, result: 'fail', failureReason: 'too_dark' },
  { isMet: hasFace, result: 'fail', failureReason: 'no_face' },
  { isMet: hasOneFace, result: 'fail', failureReason: 'multiple_faces' },
  { isMet: isCloseEnough, result: 'fail', failureReason: 'too_far' },
  { isMet: isFacingCamera, result: 'fail', failureReason: 'not_facing' },
  { isMet: hasClosedEyes, result: 'spoof', failureReason: 'eyes_not_closed' },
  { isMet: hasTurnedHead, result: 'spoof', failureReason: 'head_not_turned' },
  { isMet: isSamePerson, result: 'fail', failureReason: 'face_changed' },
];

/** The score of a pass is the similarity of the `look` and `turn` frames; otherwise it is 0. */
export function decideLiveness(measurements) {
  const unmetRule = LIVENESS_RULES.find(({ isMet }) => !isMet(measurements));
  if (unmetRule) {
    return { result: unmetRule.result, score: 0, failureReason: unmetRule.failureReason };
  }
  const { look, turn } = measurements;
  return { result: 'pass', score: getSimilarity(look.embedding, turn.embedding) };
}

/** Liveness comes first, so that a photo never reveals its similarity to the template. */
export function decideVerification(measurements, enrolledEmbedding) {
  const liveness = decideLiveness(measurements);
  if (liveness.result !== 'pass') return liveness;

  const score = getSimilarity(measurements.look.identityEmbedding, enrolledEmbedding);
  if (score >= MIN_MATCH_SIMILARITY) return { result: 'pass', score };
  return { result: 'fail', score, failureReason: 'no_match' };
}
