import { CHALLENGE_STEPS } from '@tenlo/domain/face';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useServices } from './useServices';

// Long enough to read or hear a prompt and take the pose. In the first step the user also has to
// frame their face, while the camera's exposure settles.
const STEP_DURATIONS_MS = { look: 3500, blink: 2500, turn: 2500 };

/**
 * Once the camera is ready, prompts each step and captures its frame. Leaving the screen or the app
 * discards the frames, and the challenge starts again with the camera.
 */
export function useFaceChallenge({ onFrames, onError }) {
  const { haptics, images, timer } = useServices();
  const isVisible = useIsScreenVisible();
  const cameraRef = useRef(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [stepIndex, setStepIndex] = useState(0);

  if (!isVisible && isCameraReady) setIsCameraReady(false);

  const runChallenge = useEffectEvent(async (signal) => {
    const frames = [];
    try {
      for (const step of CHALLENGE_STEPS) {
        setStepIndex(frames.length);
        await timer.waitMs(STEP_DURATIONS_MS[step]);
        if (signal.aborted) return;
        const picture = await cameraRef.current.takePicture();
        haptics.playCue();
        frames.push(await images.encodeFrame(picture));
        if (signal.aborted) return;
      }
      onFrames(frames);
    } catch (error) {
      if (!signal.aborted) onError(error);
    }
  });

  useEffect(() => {
    if (!isCameraReady) return undefined;
    const controller = new AbortController();
    runChallenge(controller.signal);
    return () => controller.abort();
  }, [isCameraReady]);

  return {
    cameraRef,
    stepIndex,
    /** The share of the challenge that is done when the current step ends, in `stepDurationMs`. */
    progress: isCameraReady ? (stepIndex + 1) / CHALLENGE_STEPS.length : 0,
    stepDurationMs: STEP_DURATIONS_MS[CHALLENGE_STEPS[stepIndex]],
    startCapture: () => setIsCameraReady(true),
  };
}
