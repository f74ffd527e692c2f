import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CHALLENGE_STEPS } from '@tenlo/domain/face';
import { decideLiveness, decideVerification } from '../../src/face/verifier/decisionRules.js';

const REFERENCE_EMBEDDING = [1, 0];

/** An embedding with the given similarity to REFERENCE_EMBEDDING. */
function createEmbedding(similarity) {
  return [similarity, Math.sqrt(1 - similarity ** 2)];
}

/** The measurements of a correctly performed challenge, with overrides per step. */
function createMeasurements({ look, blink, turn } = {}) {
  const frame = {
    hasFace: true,
    brightness: 180,
    region: { size: 250 },
    secondFaceRatio: 0,
    yawDegrees: 0,
    widthRatio: 0.5,
    eyeOpenness: [0.3, 0.3],
    embedding: REFERENCE_EMBEDDING,
  };
  return {
    look: { ...frame, identityEmbedding: REFERENCE_EMBEDDING, ...look },
    blink: { ...frame, eyeOpenness: [0.1, 0.1], ...blink },
    turn: { ...frame, yawDegrees: 25, ...turn },
  };
}

const PASSING_CASES = {
  'a turn to the right': { turn: { yawDegrees: 18 } },
  'a turn to the left': { turn: { yawDegrees: -18 } },
  'a small face in the background': { look: { secondFaceRatio: 0.5 } },
  'narrow eyes that close': { look: { eyeOpenness: [0.18, 0.18] } },
};

for (const [title, overrides] of Object.entries(PASSING_CASES)) {
  test(`passes ${title}`, () => {
    assert.equal(decideLiveness(createMeasurements(overrides)).result, 'pass');
  });
}

const SPOOF_CASES = [
  ['eyes that stay open', 'eyes_not_closed', { blink: { eyeOpenness: [0.3, 0.3] } }],
  ['one closed eye', 'eyes_not_closed', { blink: { eyeOpenness: [0.1, 0.22] } }],
  ['eyes narrowed by tilting a photo', 'eyes_not_closed', { blink: { widthRatio: 0.6 } }],
  ['a turn of 17 degrees', 'head_not_turned', { turn: { yawDegrees: 17 } }],
  ['a face that narrows as it turns', 'head_not_turned', { turn: { widthRatio: 0.45 } }],
  ['a face that starts half turned', 'head_not_turned', { look: { yawDegrees: 10 } }],
  [
    'a photo turned from side to side',
    'head_not_turned',
    { look: { yawDegrees: -11 }, turn: { yawDegrees: 11 } },
  ],
];

for (const [title, failureReason, overrides] of SPOOF_CASES) {
  test(`treats ${title} as a spoof`, () => {
    const outcome = decideLiveness(createMeasurements(overrides));

    assert.deepEqual(outcome, { result: 'spoof', score: 0, failureReason });
  });
}

const FAILING_CASES = [
  ...CHALLENGE_STEPS.flatMap((step) => [
    [`a dark ${step} frame`, 'too_dark', { [step]: { brightness: 34 } }],
    [`a ${step} frame without a face`, 'no_face', { [step]: { hasFace: false } }],
    [`two faces in the ${step} frame`, 'multiple_faces', { [step]: { secondFaceRatio: 0.6 } }],
    [`a small face in the ${step} frame`, 'too_far', { [step]: { region: { size: 95 } } }],
  ]),
  ['a frame too dark to show a face', 'too_dark', { look: { hasFace: false, brightness: 5 } }],
  [
    'a face that starts turned',
    'not_facing',
    { look: { yawDegrees: -21 }, blink: { yawDegrees: -21 } },
  ],
  ['a turn during the blink', 'not_facing', { blink: { yawDegrees: 13 } }],
  ['another person blinking', 'face_changed', { blink: { embedding: createEmbedding(0.949) } }],
  ['another person turning', 'face_changed', { turn: { embedding: createEmbedding(0.929) } }],
];

for (const [title, failureReason, overrides] of FAILING_CASES) {
  test(`fails ${title} with ${failureReason}`, () => {
    const outcome = decideLiveness(createMeasurements(overrides));

    assert.deepEqual(outcome, { result: 'fail', score: 0, failureReason });
  });
}

test('verifies a live face just above the match threshold', () => {
  assert.equal(decideVerification(createMeasurements(), createEmbedding(0.921)).result, 'pass');
});

test('fails a live face just below the match threshold with no_match', () => {
  const { result, failureReason } = decideVerification(
    createMeasurements(),
    createEmbedding(0.919),
  );

  assert.deepEqual({ result, failureReason }, { result: 'fail', failureReason: 'no_match' });
});

test('withholds the similarity of a photo that matches the template', () => {
  const measurements = createMeasurements({ turn: { yawDegrees: 0 } });

  const outcome = decideVerification(measurements, REFERENCE_EMBEDDING);

  assert.deepEqual(outcome, { result: 'spoof', score: 0, failureReason: 'head_not_turned' });
});
