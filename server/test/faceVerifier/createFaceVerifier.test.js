import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { createFaceVerifier } from '../../src/face/verifier/createFaceVerifier.js';
import { createFrameAnalyzer } from '../../src/face/verifier/createFrameAnalyzer.js';
import { encodeTemplate } from '../../src/face/verifier/template.js';
import {
  CHALLENGE_FRAMES,
  EYES_CLOSED_FRAME,
  FACING_FRAME,
  OTHER_PERSON_FRAME,
  TRUNCATED_FRAME,
  TURNED_FRAME,
  createBlankFrame,
  repeatFrame,
  transformChallengeFrames,
} from './fixtures/sampleFrames.js';

const verifier = createFaceVerifier({ workerCount: 1 });
const { template } = await verifier.enroll(CHALLENGE_FRAMES);
after(() => verifier.close());

async function createTemplateFromFrame(frame) {
  const analyzer = createFrameAnalyzer({ workerCount: 1 });
  const { look } = await analyzer.measure([frame], { isEnrollment: true });
  await analyzer.close();
  return encodeTemplate(look.identityEmbedding);
}

function assertOutcome(outcome, result, failureReason) {
  assert.deepEqual([outcome.result, outcome.failureReason], [result, failureReason]);
}

const VARIANTS = {
  mirrored: (image) => image.flop(),
  'EXIF-rotated': (image) => image.rotate(-90).withMetadata({ orientation: 6 }),
  dim: (image) => image.linear(0.5, 0),
  'high-resolution': (image) => image.resize(2400),
  CMYK: (image) => image.toColourspace('cmyk'),
  grayscale: (image) => image.toColourspace('b-w'),
};

for (const [name, transform] of Object.entries(VARIANTS)) {
  test(`verifies the enrolled person in ${name} frames`, async () => {
    const frames = await transformChallengeFrames(transform);

    assertOutcome(await verifier.verify(frames, template), 'pass');
  });
}

test('finds a face again after it moves across the frame', async () => {
  const movedFrame = await sharp(TURNED_FRAME)
    .resize(260)
    .extend({ left: 380, bottom: 140 })
    .toBuffer();

  const outcome = await verifier.verify([FACING_FRAME, EYES_CLOSED_FRAME, movedFrame], template);

  assertOutcome(outcome, 'pass');
});

test("fails a live face against another person's template", async () => {
  const otherTemplate = await createTemplateFromFrame(OTHER_PERSON_FRAME);

  assertOutcome(await verifier.verify(CHALLENGE_FRAMES, otherTemplate), 'fail', 'no_match');
});

test('treats one photo sent three times as a spoof and returns no template', async () => {
  const outcome = await verifier.enroll(repeatFrame(FACING_FRAME));

  assert.deepEqual(outcome, { result: 'spoof', score: 0, failureReason: 'eyes_not_closed' });
});

test('treats a photo that narrows instead of turning as a spoof', async () => {
  const narrowFrame = await sharp(FACING_FRAME).resize(280, 400, { fit: 'fill' }).toBuffer();

  const outcome = await verifier.enroll([FACING_FRAME, EYES_CLOSED_FRAME, narrowFrame]);

  assertOutcome(outcome, 'spoof', 'head_not_turned');
});

test('fails a blank frame with no_face', async () => {
  const frames = [FACING_FRAME, EYES_CLOSED_FRAME, await createBlankFrame()];

  assertOutcome(await verifier.enroll(frames), 'fail', 'no_face');
});

test('fails two people side by side with multiple_faces', async () => {
  const frame = await sharp([FACING_FRAME, OTHER_PERSON_FRAME], { join: { across: 2 } })
    .jpeg()
    .toBuffer();

  assertOutcome(await verifier.enroll(repeatFrame(frame)), 'fail', 'multiple_faces');
});

test('fails underexposed frames with too_dark', async () => {
  const frames = await transformChallengeFrames((image) => image.linear(0.1, 0));

  assertOutcome(await verifier.enroll(frames), 'fail', 'too_dark');
});

test('fails a distant face with too_far', async () => {
  const margins = { top: 260, bottom: 260, left: 180, right: 180, background: 'gray' };
  const frames = await transformChallengeFrames((image) => image.resize(120).extend(margins));

  assertOutcome(await verifier.enroll(frames), 'fail', 'too_far');
});

test('names the frame that cannot be decoded', async () => {
  await assert.rejects(verifier.enroll([FACING_FRAME, TRUNCATED_FRAME, TURNED_FRAME]), {
    reason: 'invalid_image',
    details: { field: 'frames.1' },
  });
});
