import { randomUUID } from 'node:crypto';
import { LIFETIMES_MS, getExpiry, getSecondsUntil } from '@tenlo/domain/durations';
import {
  FACE_FAILURE_WINDOW_MS,
  assertCanEnrollFace,
  assertCanVerifyFace,
  assertFaceUnlocked,
  getFaceLockout,
} from '@tenlo/domain/face';
import { framesSchema } from '@tenlo/server/src/face/faceSchemas.js';
import { assertFrames } from '@tenlo/server/src/face/faceService.js';
import { parseInput } from '@tenlo/server/src/http/validation.js';
import { authorizeRequest } from './accounts.js';

export function registerFaceRoutes(routes, state) {
  async function runFaceCheck({ user, signIn }, body) {
    const { frames } = parseInput(framesSchema, body);
    await assertFrames(frames);
    const now = state.clock.now();
    assertFaceUnlocked(user.faceLockedUntil, now);

    const outcome = await state.faceVerifier.verify();
    if (outcome.result === 'pass') {
      signIn.faceCheckExpiresAt = getExpiry(now, LIFETIMES_MS.faceCheck);
    } else user.faceFailureTimes.push(now);

    const recentFailures = user.faceFailureTimes.filter(
      (time) => now - time < FACE_FAILURE_WINDOW_MS,
    );
    const { remainingAttempts, lockedUntil } = getFaceLockout(recentFailures.length, now);
    user.faceLockedUntil = lockedUntil;
    const retryAfter = lockedUntil ? getSecondsUntil(lockedUntil, now) : undefined;
    return { ...outcome, remainingAttempts, retryAfter };
  }

  routes.post('/face/enroll', async (request, response) => {
    const actor = authorizeRequest(state, request);
    assertCanEnrollFace(actor.accessStage);
    const outcome = await runFaceCheck(actor, request.body);
    if (outcome.result === 'pass') {
      Object.assign(actor.user, { faceTemplateRef: randomUUID(), trustedInstallationId: null });
    }
    response.json(outcome);
  });

  routes.post('/face/verify', async (request, response) => {
    const actor = authorizeRequest(state, request);
    assertCanVerifyFace(actor.accessStage);
    response.json(await runFaceCheck(actor, request.body));
  });
}
