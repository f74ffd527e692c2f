import { CHALLENGE_STEPS, FACE_FAILURE_REASONS } from '@tenlo/domain/face';
import { z } from 'zod';

const frameSchema = z
  .string()
  .meta({ contentEncoding: 'base64', contentMediaType: 'image/jpeg' })
  .transform((text) => Buffer.from(text, 'base64'));

export const framesSchema = z.object({
  frames: z
    .array(frameSchema)
    .length(CHALLENGE_STEPS.length)
    .describe('Facing, eyes closed, turned'),
});

export const faceResultSchema = z
  .object({
    result: z.enum(['pass', 'fail', 'spoof']),
    score: z.number(),
    failureReason: z.enum(FACE_FAILURE_REASONS).optional(),
    remainingAttempts: z.number(),
    retryAfter: z.number().optional(),
  })
  .meta({ id: 'FaceResult' });
