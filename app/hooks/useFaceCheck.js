import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { faceLockoutStarted, selectFaceLockoutDeadline } from '../redux/slices/session';
import { useAccessUpdate } from './useAccessUpdate';
import { useCameraPermission } from './useCameraPermission';
import { useCountdown } from './useCountdown';
import { useServices } from './useServices';
import { useSubmit } from './useSubmit';

const PASS_DISPLAY_MS = 700;

/** The fifth failure carries the lockout in its response, and later attempts in their error. */
function getLockoutSeconds({ response, error }) {
  return error?.reason === 'face_locked' ? error.details.retryAfter : response?.retryAfter;
}

/**
 * One face enrollment or check. `phase` is `introduction`, `challenge`, `checking`, `passed` or
 * `failed`. `failure` is `{ response }` for a refused face, or `{ error }` when nothing was decided.
 */
export function useFaceCheck(isEnrollment) {
  const dispatch = useDispatch();
  const lockoutSeconds = useCountdown(useSelector(selectFaceLockoutDeadline));
  const { accountService, faceService, haptics, timer } = useServices();
  const { status: permissionStatus, requestPermission } = useCameraPermission();
  const [{ phase, failure }, setState] = useState({ phase: 'introduction' });

  function reportFailure(nextFailure) {
    haptics.playError();
    const retryAfter = getLockoutSeconds(nextFailure);
    if (retryAfter) dispatch(faceLockoutStarted(retryAfter));
    setState(retryAfter ? { phase: 'introduction' } : { phase: 'failed', failure: nextFailure });
  }

  const accessUpdate = useAccessUpdate(async () => {
    await timer.waitMs(PASS_DISPLAY_MS);
    return accountService.getAccess();
  });

  const submission = useSubmit({
    mutationFn: isEnrollment ? faceService.enroll : faceService.verify,
    onMutate: () => setState({ phase: 'checking' }),
    onError: (error) => reportFailure({ error }),
    onSuccess(response) {
      if (response.result !== 'pass') return reportFailure({ response });
      haptics.playSuccess();
      setState({ phase: 'passed' });
      return accessUpdate.submit();
    },
  });

  async function startChallenge() {
    const isGranted = (await requestPermission()) === 'granted';
    setState({ phase: isGranted ? 'challenge' : 'introduction' });
  }

  return {
    phase,
    failure,
    lockoutSeconds,
    accessUpdate,
    isCameraDenied: permissionStatus === 'denied',
    startChallenge,
    cancelChallenge: () => setState({ phase: 'introduction' }),
    submitFrames: submission.submit,
    reportError: (error) => reportFailure({ error }),
  };
}
