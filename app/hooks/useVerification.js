import { useDispatch, useSelector } from 'react-redux';
import {
  selectHasTabs,
  selectIsVerificationDeferred,
  selectIsVerificationRequired,
  verificationDeferred,
  verificationResumed,
} from '../redux/slices/session';
import { useIsOnline } from './useIsOnline';

/** Decides whether a signed-in user sees the tabs or a verification step. */
export function useVerification() {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const hasTabs = useSelector(selectHasTabs);
  const isDeferred = useSelector(selectIsVerificationDeferred);
  const isRequired = useSelector((state) => selectIsVerificationRequired(state, isOnline));

  return {
    hasTabs,
    isVerificationRequired: isRequired,
    canResumeVerification: isDeferred && isOnline,
    deferVerification: () => dispatch(verificationDeferred()),
    resumeVerification: () => dispatch(verificationResumed()),
  };
}
